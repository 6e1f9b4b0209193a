// A party adds to an open dispute, or its opener withdraws it.
import { refuse } from '../../domain/refusal.js';
import { disputeInput, disputeStatement } from '../../domain/schemas/disputes.js';
import { readOwnDoc } from '../core/documents.js';
import { withoutLocks } from '../core/withoutLocks.js';
import { addStatement, checkOpen, disputeRef, tellParties } from './record.js';

const byParty = (schema, act) => ({
    who: 'member',
    whileSuspended: true,
    input: schema,
    run: (request, server) =>
        withoutLocks(server.db, async (transaction) => {
            const ref = disputeRef(server.db, request.input.disputeId);
            const dispute = await readOwnDoc(transaction, ref, request.caller.uid, 'employerId', 'workerId');
            act(transaction, dispute, request, server);
            return {};
        }),
});

export const addToDispute = byParty(
    disputeStatement,
    (transaction, dispute, { input, caller, newId }, server) =>
        addStatement(transaction, dispute, { id: newId, by: caller.role, text: input.text }, server),
);

export const withdrawDispute = byParty(disputeInput, (transaction, dispute, { caller: { role } }, server) => {
    if (dispute.openedBy !== role) {
        refuse('forbidden');
    }
    if (dispute.status !== 'withdrawn') {
        checkOpen(dispute);
        transaction.update(disputeRef(server.db, dispute.id), {
            status: 'withdrawn',
            closedAt: server.clock.now(),
        });
        tellParties(transaction, dispute, { kind: 'dispute-withdrawn', key: dispute.id, by: role }, server);
    }
});
