// The operator reads disputes with their evidence, asks the parties, and settles them.
import { refuse } from '../../domain/refusal.js';
import { disputeInput, disputeSettlement, disputeStatement } from '../../domain/schemas/disputes.js';
import { disputesRequest } from '../../domain/schemas/operator.js';
import { readDoc, rowsOf } from '../core/documents.js';
import { evidenceFor } from '../disputes/evidence.js';
import { addStatement, checkOpen, disputeRef, tellParties } from '../disputes/record.js';
import { actingCall, lookingCall } from './operatorCalls.js';

const ROW_FIELDS = ['subject', 'about', 'status', 'workerName', 'companyName', 'createdAt'];
const LATEST_DISPUTES = 20;

// Those that the account opened, and those about it.
export const latestDisputesOf = async ({ id, role }, db) => {
    const query = db.collection('disputes').where(`sides.${role}`, '==', id).orderBy('createdAt', 'desc');
    return rowsOf(
        await query
            .select(...ROW_FIELDS, 'outcome.verdict')
            .limit(LATEST_DISPUTES)
            .get(),
    );
};

const readDispute = async (reader, { disputeId }, { db }) =>
    (await readDoc(reader, disputeRef(db, disputeId))) ?? refuse('not-found');

// Logged under the worker, whose wages and positions the evidence shows.
const inLog = ({ id, sides }, details) => ({
    subjectId: sides.seeker,
    otherIds: [sides.employer],
    details: { disputeId: id, ...details },
});

// Open ones come oldest first, and the others newest first.
export const disputes = lookingCall('dispute-queue', disputesRequest, async ({ status, limit }, { db }) => {
    const query = db
        .collection('disputes')
        .where('status', '==', status)
        .orderBy('createdAt', status === 'open' ? 'asc' : 'desc')
        .select(...ROW_FIELDS);
    const shown = rowsOf(await query.limit(limit).get());
    return { shown, details: { disputeIds: shown.map(({ id }) => id) } };
});

export const dispute = lookingCall('dispute', disputeInput, async (input, server) => {
    const found = await readDispute(server.db, input, server);
    return { shown: { ...found, evidence: await evidenceFor(found, server) }, ...inLog(found) };
});

export const askParties = actingCall(disputeStatement, async (transaction, { input, newId }, server) => {
    const found = await readDispute(transaction, input, server);
    const added = addStatement(transaction, found, { id: newId, by: 'operator', text: input.text }, server);
    return added && { action: 'dispute-asked', ...inLog(found) };
});

export const settleDispute = actingCall(disputeSettlement, async (transaction, { input, newId }, server) => {
    const { verdict, text } = input;
    const found = await readDispute(transaction, input, server);
    if (found.outcome?.id === newId) {
        return null;
    }
    checkOpen(found);
    transaction.update(disputeRef(server.db, found.id), {
        status: 'settled',
        outcome: { id: newId, verdict, text },
        closedAt: server.clock.now(),
    });
    tellParties(transaction, found, { kind: 'dispute-settled', key: found.id, by: 'operator' }, server);
    return { action: 'dispute-settled', ...inLog(found, { verdict }) };
});
