// Opens a dispute or makes a report. A subject has one open dispute, which a second opening adds to.
import { partyFieldOf } from '../../domain/crew.js';
import { natureOf, subjectKeyOf } from '../../domain/disputes.js';
import { LIMITS } from '../../domain/limits.js';
import { disputeOpening } from '../../domain/schemas/disputes.js';
import { takeOneOfToday } from '../core/dailyCounters.js';
import { idFrom, readDoc } from '../core/documents.js';
import { withoutLocks } from '../core/withoutLocks.js';
import { addStatement, copyRef, disputeRef, tellParties } from './record.js';
import { findSubject } from './subjects.js';

// A subject's disputes are numbered, so that two openings at once meet at one document.
const currentPlaceOf = async (transaction, { series, statementId, round = 1 }, db) => {
    const ref = disputeRef(db, idFrom(series, round));
    const dispute = await readDoc(transaction, ref);
    const isPast =
        dispute && dispute.status !== 'open' && !dispute.statements.some(({ id }) => id === statementId);
    return isPast
        ? currentPlaceOf(transaction, { series, statementId, round: round + 1 }, db)
        : { ref, dispute };
};

const OPENINGS = { name: 'disputes', max: LIMITS.disputesPerDay, reason: 'disputes-used-up' };

export const openDispute = {
    who: 'member',
    // Wages are owed to a suspended worker too.
    whileSuspended: true,
    input: disputeOpening,
    async run({ input: { subject, text }, caller, newId }, server) {
        const { db, clock } = server;
        const { uid, role } = caller;
        const { parties, about, copy } = await findSubject(subject, caller, server);
        const { employerId, workerId, companyName, workerName } = parties;
        const readers =
            natureOf(subject) === 'report'
                ? { employerId: null, workerId: null, [partyFieldOf(role)]: uid }
                : { employerId, workerId };
        const subjectKey = subjectKeyOf(subject);
        const statement = { id: newId, by: role, text, at: clock.now() };

        return withoutLocks(db, async (transaction) => {
            const sought = { series: [subjectKey, readers], statementId: newId };
            const { ref, dispute } = await currentPlaceOf(transaction, sought, db);
            if (dispute) {
                addStatement(transaction, dispute, statement, server);
                return { disputeId: ref.id };
            }
            await takeOneOfToday(transaction, { uid, ...OPENINGS }, server);
            const opened = {
                ...readers,
                companyName,
                workerName,
                sides: { employer: employerId, seeker: workerId },
                openedBy: role,
                subject,
                subjectKey,
                about,
                status: 'open',
                statements: [statement],
                outcome: null,
                createdAt: statement.at,
                closedAt: null,
            };
            transaction.create(ref, opened);
            if (copy) {
                transaction.create(copyRef(db, ref.id), copy);
            }
            tellParties(
                transaction,
                { ...opened, id: ref.id },
                { kind: 'dispute-opened', key: ref.id, by: role },
                server,
            );
            return { disputeId: ref.id };
        });
    },
};
