// Invites an applicant to a video interview. A second invitation moves the first, and needs a new answer.
import { FieldValue } from 'firebase-admin/firestore';
import { chinaInstant } from '../../domain/dates.js';
import { refuse } from '../../domain/refusal.js';
import { inviteSchema } from '../../domain/schemas/talk.js';
import { isCandidate } from '../../domain/jobs/applications.js';
import { checkInterviewTime, INTERVIEW } from '../../domain/talk/interviews.js';
import { blockIdOf, subjectOf } from '../../domain/talk/parties.js';
import { readDocs } from '../core/documents.js';
import { withoutLocks } from '../core/withoutLocks.js';
import { markClosed } from './closeInterview.js';
import { tell } from './interviewAlerts.js';
import { applicationRef, interviewRef, readAsParty } from './records.js';

const checkInvitable = ({ application, block, earlier }) => {
    if (block) {
        refuse('talk-blocked');
    }
    if (!isCandidate(application)) {
        refuse('interview-not-wanted');
    }
    if (earlier?.status === 'live') {
        refuse('interview-under-way');
    }
};

const newInterview = ({ id, application, scheduledAt, now }) => {
    const remindAt = scheduledAt - INTERVIEW.remindBeforeMs;
    return {
        ...subjectOf(application),
        applicationId: application.id,
        roomId: id,
        scheduledAt,
        status: 'scheduled',
        accepted: false,
        calledOff: null,
        presence: {},
        dueAt: scheduledAt + INTERVIEW.missedAfterMs,
        ...(remindAt > now && { remindAt }),
    };
};

export const invite = {
    who: 'employer',
    verified: true,
    input: inviteSchema,
    run: ({ input: { applicationId, date, time, note }, caller, newId: id }, server) =>
        withoutLocks(server.db, async (transaction) => {
            const { db, clock } = server;
            const application = await readAsParty(transaction, applicationRef(applicationId, server), caller);
            const [block, repeated, earlier] = await readDocs(transaction, [
                db.doc(`blocks/${blockIdOf(application)}`),
                ...[id, application.interviewId].filter(Boolean).map((each) => interviewRef(each, server)),
            ]);
            if (repeated) {
                return { interviewId: id };
            }
            const [now, scheduledAt] = [clock.now(), chinaInstant(date, time)];
            checkInvitable({ application, block, earlier });
            checkInterviewTime(scheduledAt, now);

            const moves = earlier?.status === 'scheduled';
            if (moves) {
                markClosed(transaction, earlier, 'moved', server);
            }
            const interview = newInterview({ id, application, scheduledAt, now });
            transaction.create(interviewRef(id, server), interview);
            transaction.update(applicationRef(applicationId, server), {
                status: 'interviewing',
                interviewId: id,
                updatedAt: now,
            });
            transaction.create(db.doc(`conversations/${applicationId}/messages/${id}`), {
                conversationId: applicationId,
                senderId: caller.uid,
                kind: 'invite',
                body: note,
                interviewId: id,
                sentAt: FieldValue.serverTimestamp(),
            });
            tell(
                transaction,
                { ...interview, id },
                'seeker',
                moves ? 'interview-moved' : 'interview-invited',
                server,
            );
            return { interviewId: id };
        }),
};
