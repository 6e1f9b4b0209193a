import { test } from 'node:test';
import { expect } from 'expect';
import { Timestamp } from 'firebase-admin/firestore';
import { newOperator } from '../../dev/actors/accounts.js';
import { postJob } from '../../dev/actors/hiring.js';
import { DAY_MS } from '../../functions/domain/dates.js';
import { LIMITS } from '../../functions/domain/limits.js';
import { disputesOf } from '../../src/services/disputes.service.js';
import { everyRecord, openDispute } from '../support/everyRecord.js';
import { refusalOf } from '../support/outcomes.js';
import { storedDoc, storedRows } from '../support/stored.js';
import { testWorld } from '../support/testWorld.js';

test('disputes', async (t) => {
    const world = await testWorld(t);
    const { employer, worker, job, subjects } = await everyRecord(world);
    const operator = await newOperator(world);
    const told = async ({ uid }, disputeId) =>
        (await storedRows(world, `profiles/${uid}/alerts`))
            .filter(({ params }) => params.disputeId === disputeId)
            .map(({ kind }) => kind)
            .sort();

    await t.test(
        'two openings at once make one dispute, which is settled once, and both sides hear',
        async () => {
            const again = { requestId: 'same' };
            const [disputeId, ...others] = await Promise.all(
                [worker, worker, employer].map((party) =>
                    openDispute(party, subjects.shift, party.name, again),
                ),
            );
            expect(others).toEqual([disputeId, disputeId]);
            const { statements, evidence } = await operator.call('operator.dispute', { disputeId });
            expect(statements.map(({ by }) => by).sort()).toEqual(['employer', 'seeker']);
            expect(evidence.punches.map(({ type }) => type).sort()).toEqual(['in', 'out']);

            const settle = (verdict, options) =>
                operator.call('operator.settleDispute', { disputeId, verdict, text: '照发' }, options);
            await settle('upheld', again);
            await settle('upheld', again);
            expect(await refusalOf(settle('dismissed'))).toEqual({ reason: 'dispute-closed' });
            expect(await refusalOf(worker.call('disputes.add', { disputeId, text: '还有' }))).toEqual({
                reason: 'dispute-closed',
            });
            for (const party of [worker, employer]) {
                expect(await told(party, disputeId)).toContain('dispute-settled');
                const { entries } = await operator.call('operator.auditLog', { uid: party.uid });
                expect(entries.map(({ action }) => action)).toEqual(
                    expect.arrayContaining(['dispute', 'dispute-settled']),
                );
                expect(await party.read(disputesOf(party))).toMatchObject([
                    { outcome: { verdict: 'upheld' } },
                ]);
            }
            expect(await openDispute(worker, subjects.shift, worker.name, again)).toBe(disputeId);
            expect(await openDispute(worker, subjects.shift)).not.toBe(disputeId);
        },
    );

    await t.test('only its opener withdraws a dispute, and one side cannot crowd out the other', async () => {
        const disputeId = await openDispute(worker, subjects.payslip);
        expect(await refusalOf(employer.call('disputes.withdraw', { disputeId }))).toEqual({
            reason: 'forbidden',
        });
        const add = (party) => party.call('disputes.add', { disputeId, text: '补充' });
        for (let count = 0; count < LIMITS.statementsPerSide; count += 1) {
            await add(employer);
        }
        expect(await refusalOf(add(employer))).toMatchObject({ reason: 'dispute-full' });
        await add(worker);
        await worker.call('disputes.withdraw', { disputeId });
        expect((await storedDoc(world, `disputes/${disputeId}`)).status).toBe('withdrawn');
        expect(await told(employer, disputeId)).toEqual([
            'dispute-added-to',
            'dispute-opened',
            'dispute-withdrawn',
        ]);
    });

    await t.test('a report keeps what was reported, and the other side never learns of it', async () => {
        const message = {
            senderId: employer.uid,
            kind: 'text',
            body: '先转300',
            sentAt: Timestamp.fromMillis(5000),
        };
        await world.db.doc(`conversations/${subjects.conversation.id}/messages/a`).set(message);
        const ids = [
            await openDispute(worker, subjects.job),
            await openDispute(worker, subjects.conversation),
        ];
        await postJob(employer, { jobId: job.id, description: '不收任何费用' });
        const [ofJob, ofChat] = await Promise.all(
            ids.map((disputeId) => operator.call('operator.dispute', { disputeId })),
        );
        expect(ofJob.evidence.job.description).toBe(job.description);
        expect(ofChat.evidence.messages).toEqual([
            { by: 'employer', kind: 'text', text: '先转300', at: 5000 },
        ]);
        expect(await openDispute(employer, subjects.conversation)).not.toBe(ids[1]);

        for (const disputeId of ids) {
            expect(await refusalOf(employer.call('disputes.add', { disputeId, text: '谁' }))).toEqual({
                reason: 'not-found',
            });
            await operator.call('operator.settleDispute', { disputeId, verdict: 'upheld', text: '已处理' });
            expect([await told(worker, disputeId), await told(employer, disputeId)]).toEqual([
                ['dispute-settled'],
                [],
            ]);
            expect((await employer.read(disputesOf(employer))).map(({ id }) => id)).not.toContain(disputeId);
        }
        const { disputes } = await operator.call('operator.account', { uid: employer.uid });
        expect(disputes.map(({ id }) => id)).toEqual(expect.arrayContaining(ids));
    });

    await t.test('a day has room for so many, and a suspended worker can still claim wages', async () => {
        await world.db
            .doc(`profiles/${worker.uid}/counters/disputes`)
            .update({ count: LIMITS.disputesPerDay });
        expect(await refusalOf(openDispute(worker, subjects.advance))).toMatchObject({
            reason: 'disputes-used-up',
        });
        world.clock.advance(DAY_MS);
        await operator.call('operator.setSuspension', { uid: worker.uid, suspended: true, reason: '核查' });
        expect(await refusalOf(openDispute(worker, subjects.payslip))).toBeNull();
    });
});
