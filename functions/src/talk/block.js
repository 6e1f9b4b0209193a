// Blocks or unblocks the other side of an application. Each lifts only their own block.
import { blockSchema } from '../../domain/schemas/talk.js';
import { isOpen, OPEN } from '../../domain/talk/interviews.js';
import { blockIdOf, otherRole } from '../../domain/talk/parties.js';
import { pagesOf, readDoc } from '../core/documents.js';
import { withoutLocks } from '../core/withoutLocks.js';
import { closeInterview } from './closeInterview.js';
import { tell } from './interviewAlerts.js';
import { applicationRef, changeInterview, readAsParty } from './records.js';

const PAGE_ROWS = 20;

const endInterviewsBetween = async ({ employerId, seekerId }, blocker, server) => {
    const open = server.db
        .collection('interviews')
        .where('employerId', '==', employerId)
        .where('seekerId', '==', seekerId)
        .where('status', 'in', OPEN);
    const end = async (transaction, interview) => {
        if (isOpen(interview)) {
            await closeInterview(transaction, interview, 'cancelled', server);
            tell(transaction, interview, otherRole(blocker.role), 'interview-cancelled', server);
        }
    };
    for await (const interviews of pagesOf(open, PAGE_ROWS)) {
        await Promise.all(interviews.map(({ id }) => changeInterview(id, server, end)));
    }
};

export const block = {
    who: 'member',
    input: blockSchema,
    async run({ input: { applicationId, blocked }, caller }, server) {
        const { db } = server;
        const { employerId, seekerId } = await readAsParty(db, applicationRef(applicationId, server), caller);
        const pair = { employerId, seekerId };
        const ref = db.doc(`blocks/${blockIdOf(pair)}`);
        await withoutLocks(db, async (transaction) => {
            const others = (await readDoc(transaction, ref))?.by.filter((uid) => uid !== caller.uid) ?? [];
            const by = blocked ? [...others, caller.uid] : others;
            return by.length > 0 ? transaction.set(ref, { ...pair, by }) : transaction.delete(ref);
        });
        if (blocked) {
            await endInterviewsBetween(pair, caller, server);
        }
        return {};
    },
};
