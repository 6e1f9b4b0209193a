import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { expect } from 'expect';
import { OFFICE_STRINGS } from '../../backoffice/i18n/strings.js';
import { newEmployer, newOperator, newSeeker, submitPerson } from '../../dev/actors/accounts.js';
import { offer, signContract } from '../../dev/actors/contracts.js';
import { apply, postJob } from '../../dev/actors/hiring.js';
import { settled } from '../../dev/actors/money.js';
import { callerIn, personWithToken } from '../../dev/actors/person.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/domain/dates.js';
import { createGateways } from '../../functions/src/gateways/index.js';
import { mailNews } from '../../functions/src/operator/mail/mailNews.js';
import { revokeOperator } from '../../functions/src/operator/role.js';
import { reconcileDaily } from '../../functions/src/wallet/reconciliation/daily.js';
import { jobById } from '../../src/services/jobs.service.js';
import { everyRecord } from '../support/everyRecord.js';
import { reasonOf, refusalOf } from '../support/outcomes.js';
import { storedDoc, storedRows } from '../support/stored.js';
import { testWorld } from '../support/testWorld.js';

test('a passcode works once and for ten minutes, a session for twelve hours, and revoking ends it at once', async (t) => {
    // The hour's codes are used up, which must not shut an operator out.
    const world = await testWorld(t, { triggers: false, settings: { CODES_PER_HOUR: 0 } });
    const email = 'li@example.com';
    const lasting = await newOperator(world, { email });
    const visitor = callerIn(world);
    const ask = (typed = email) => visitor.call('operator.sendPasscode', { email: typed });
    const signIn = (passcode = world.mail.lastPasscodeFor(email)) =>
        visitor.call('operator.signIn', { email, passcode });

    expect(await ask('nobody@example.com')).toEqual(await ask(' Ｌi@Example。com '));
    await ask();
    expect(world.mail.received.map(({ to }) => to)).toEqual([email]);
    world.clock.advance(10 * MINUTE_MS);
    expect(await reasonOf(signIn())).toBe('passcode-wrong');

    await ask();
    const passcode = world.mail.lastPasscodeFor(email);
    expect(JSON.stringify(await storedRows(world, 'operators'))).not.toMatch(
        new RegExp(passcode.replaceAll('-', '-?'), 'i'),
    );
    world.clock.advance(MINUTE_MS);
    await ask();
    expect(await reasonOf(signIn('0000-0000-0000-0000'))).toBe('passcode-wrong');
    const operator = await personWithToken(world, (await signIn(passcode.toLowerCase())).token);
    expect(await reasonOf(signIn())).toBe('passcode-wrong');
    expect(await operator.call('operator.waiting')).toMatchObject({ email });
    world.clock.advance(12 * HOUR_MS);
    expect(await reasonOf(operator.call('operator.waiting'))).toBe('signed-out');

    await lasting.call('operator.waiting');
    await revokeOperator(email, world.server);
    expect(await reasonOf(lasting.download('verificationPhoto', { uid: 'a', slot: 'front' }))).toBe(
        'signed-out',
    );
    await newOperator(world, { email });
    await expect(lasting.call('operator.waiting')).rejects.toThrow(/signed-out|Unauthenticated/);
});

test('a token is no use without its grant, though Auth still takes it', async (t) => {
    const world = await testWorld(t, { triggers: false });
    const operator = await newOperator(world);
    const grant = world.db.doc(`operators/${operator.uid}`);
    for (const change of [() => grant.update({ grantId: 'later' }), () => grant.delete()]) {
        await change();
        expect(await reasonOf(operator.call('operator.waiting'))).toBe('signed-out');
    }
});

test('the script grants, lists and revokes the role', async (t) => {
    const world = await testWorld(t, { triggers: false });
    const script = (...words) =>
        promisify(execFile)('node', ['scripts/operator.js', '--project', world.address.projectId, ...words]);
    await script('grant', 'Wang@Example.com', '--language', 'en');
    expect((await script('list')).stdout).toBe('wang@example.com\ten\n');
    await script('revoke', 'wang@example.com');
    expect(await storedRows(world, 'operators')).toEqual([]);
    await expect(script('grant', 'wang')).rejects.toThrow('not an e-mail address');
});

test('operators are mailed of waiting work and of books that differ, without being flooded', async (t) => {
    const world = await testWorld(t, { triggers: false });
    const { email } = await newOperator(world, { email: 'ann@example.com', language: 'en' });
    const subjectsAfter = async (ms) => {
        world.clock.advance(ms);
        world.mail.received.length = 0;
        await mailNews(world.server);
        return world.mail.sentTo(email).map(({ subject }) => subject);
    };
    const oneMoreWaits = async () => submitPerson(await newSeeker(world, { verified: false }));
    const employer = await newEmployer(world);
    expect(await subjectsAfter(0)).toEqual([]);

    await oneMoreWaits();
    world.mail.down = true;
    await expect(subjectsAfter(0)).rejects.toThrow();
    world.mail.down = false;
    expect(await subjectsAfter(0)).toEqual(['Gongdao: 1 waiting']);
    expect(world.mail.sentTo('operator@example.com')).toMatchObject([
        {
            subject: '工道：有 1 项待处理',
            text: expect.stringContaining(world.server.settings.BACK_OFFICE_URL),
        },
    ]);
    await oneMoreWaits();
    expect(await subjectsAfter(MINUTE_MS)).toEqual([]);
    expect(await subjectsAfter(HOUR_MS)).toEqual(['Gongdao: 2 waiting']);
    expect(await subjectsAfter(HOUR_MS)).toEqual([]);
    expect(await subjectsAfter(DAY_MS)).toEqual(['Gongdao: 2 waiting']);

    await world.db.doc(`employers/${employer.uid}`).update({ walletBalanceFen: 1 });
    await reconcileDaily(world.server);
    expect(await subjectsAfter(0)).toEqual(['Gongdao: the books of 2027-03-02 do not agree']);
    expect(await subjectsAfter(MINUTE_MS)).toEqual([]);

    const strict = createGateways({ ...world.server.settings, SMTP_SECURITY: 'starttls' }, world.clock);
    expect(await reasonOf(strict.mail.send({ to: email, subject: 'In the clear', text: '' }))).toBe(
        'mail-failed',
    );
});

test('the operator’s measures', async (t) => {
    const world = await testWorld(t);
    const { employer, worker, job, run, subjects } = await everyRecord(world);
    const [operator, seeker] = await Promise.all([
        newOperator(world),
        newSeeker(world, { name: '阿依努尔·买买提' }),
    ]);
    const call = (action, input) => operator.call(`operator.${action}`, input);

    await t.test(
        'a user is found however they are named, and the search leaves no ID number behind',
        async () => {
            for (const [typed, found] of [
                [worker.phone.slice(3).replace(/\d{4}/g, '$& '), [worker]],
                [worker.idNumber.toLowerCase(), [worker]],
                ['阿依努尔•买买提', [seeker]],
                ['深圳宏达', [employer]],
                [employer.creditCode.toLowerCase(), [employer]],
                ['查无/此人', []],
            ]) {
                expect((await call('findAccounts', { typed })).map(({ id }) => id)).toEqual(
                    found.map(({ uid }) => uid),
                );
            }
            const { idNumberHash } = await storedDoc(world, `profiles/${worker.uid}`);
            const seen = JSON.stringify([
                await call('account', { uid: worker.uid }),
                await storedRows(world, 'auditLog'),
            ]);
            expect(seen).not.toMatch(new RegExp(`${worker.idNumber}|${idNumberHash}`, 'i'));
            expect((await call('auditLog', { kind: 'look', uid: seeker.uid })).entries).toMatchObject([
                { action: 'account-search' },
            ]);
        },
    );

    await t.test(
        'a worker’s account shows the wages and advances sent to them, and no more of either',
        async () => {
            const payoutsOf = async ({ uid }) => (await call('account', { uid })).payouts;
            const facts = { companyName: employer.companyName, paidOutside: false };

            // The advance is only requested, so nothing has been sent for it.
            expect(await payoutsOf(worker)).toEqual([
                {
                    ...facts,
                    id: subjects.payslip.id,
                    amountFen: 30_000,
                    period: { periodStart: '2027-03-01', periodEnd: '2027-03-01' },
                    createdAt: expect.any(Number),
                    payoutStatus: 'failed',
                    payoutFailure: 'no-account',
                    payoutRef: null,
                    paidAt: null,
                    paidTo: { channel: 'alipay', ending: worker.phone.slice(-4) },
                },
            ]);
            expect(await payoutsOf(seeker)).toEqual([]);
        },
    );

    await t.test('a suspension and a takedown hold from the next request', async () => {
        const contractId = await offer(world, employer, seeker, { job });
        await call('setSuspension', { uid: employer.uid, suspended: true, reason: '欠薪' });
        expect(await reasonOf(employer.call('wallet.topUp', { amountFen: 1 }))).toBe('suspended');
        expect(await reasonOf(postJob(employer))).toBe('forbidden');
        expect(await reasonOf(signContract(world, seeker, contractId))).toBe('employer-suspended');
        await call('setSuspension', { uid: employer.uid, suspended: false, reason: '已补发' });
        await employer.call('wallet.topUp', { amountFen: 1 });

        await call('setTakedown', { jobId: job.id, takenDown: true, reason: '收押金' });
        expect(await reasonOf(apply(worker, job))).toBe('job-not-open');
        expect(await reasonOf(signContract(world, seeker, contractId))).toBe('job-removed');
        expect(await reasonOf(worker.read(jobById(job.id)))).toBe('forbidden');
        await call('setTakedown', { jobId: job.id, takenDown: false, reason: '已改正' });
        expect(await worker.read(jobById(job.id))).toMatchObject({ status: 'closed', takedownReason: null });
    });

    await t.test('money moves once, however often it is recorded', async () => {
        const twice = (action, input) => Promise.all([call(action, input), call(action, input)]);
        const transfer = (amountFen, reference) => ({ employerId: employer.uid, amountFen, reference });
        await twice('recordBankTopUp', transfer(50_000, 'ICBC-1'));
        expect(await refusalOf(call('recordReturn', transfer(120_001, 'ICBC-2')))).toEqual({
            reason: 'insufficient-balance',
            shortFen: 1,
        });
        await twice('recordReturn', transfer(20_000, 'ICBC-2'));
        expect(await call('stuckPayouts', { status: 'failed' })).toMatchObject([{ id: subjects.payslip.id }]);
        await twice('closePayout', { payoutId: subjects.payslip.id, proof: '现金收条' });
        await settled(world);
        expect(await storedDoc(world, `employers/${employer.uid}`)).toMatchObject({
            walletBalanceFen: 130_000,
            heldFen: 0,
        });
        expect((await storedDoc(world, `payrollRuns/${run.id}`)).status).toBe('paid');

        await world.db.doc('payouts/slow').set({ status: 'pending', createdAt: world.clock.now() });
        expect(await call('stuckPayouts', { status: 'pending' })).toEqual([]);
        world.clock.advance(30 * MINUTE_MS);
        expect((await call('waiting')).counts.payouts).toBe(1);
    });

    await t.test('the log has each action once, in words, and its pages miss nothing', async () => {
        const { entries } = await call('auditLog', { kind: 'action', uid: employer.uid });
        expect(
            entries
                .map(({ action }) => action)
                .sort()
                .join(' '),
        ).toBe(
            'account-restored account-suspended bank-top-up company-verified job-restored job-taken-down money-returned paid-outside person-verified',
        );
        await Promise.all(Array.from({ length: 40 }, () => call('reconciliations')));
        const logged = await storedRows(world, 'auditLog');
        const first = await call('auditLog');
        const second = await call('auditLog', { after: first.entries.at(-1).id });
        expect([first.hasMore, second.hasMore]).toEqual([true, false]);
        expect([...first.entries, ...second.entries].map(({ id }) => id).sort()).toEqual(
            logged.map(({ id }) => id).sort(),
        );
        expect(logged.filter(({ action }) => !OFFICE_STRINGS.zh.office.log.actions[action])).toEqual([]);
    });
});
