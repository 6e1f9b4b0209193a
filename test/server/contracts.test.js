import { test } from 'node:test';
import { expect } from 'expect';
import { newEmployer, newSeeker } from '../../dev/actors/accounts.js';
import {
    endEmployment,
    hire,
    offer,
    offerNewTerms,
    recontract,
    sendContracts,
    signContract,
} from '../../dev/actors/contracts.js';
import { work } from '../../dev/actors/attendance.js';
import { apply, postJob } from '../../dev/actors/hiring.js';
import { drawing } from '../../dev/actors/signatures.js';
import { addSite } from '../../dev/actors/sites.js';
import { valuesForJob } from '../../functions/domain/contracts/prefill.js';
import { applicationIdOf } from '../../functions/domain/jobs/applications.js';
import { contractsToSign } from '../../src/services/contracts.service.js';
import { reasonOf, refusalOf } from '../support/outcomes.js';
import { alertKindsOf, storedDoc, storedRows } from '../support/stored.js';
import { testWorld } from '../support/testWorld.js';

const begin = async (t, headcount = 1) => {
    const world = await testWorld(t);
    const employer = await newEmployer(world);
    const worker = await newSeeker(world, { name: '刘䶮' });
    const job = await postJob(employer, { headcount });
    const stored = (path) => storedDoc(world, path);
    return {
        world,
        employer,
        worker,
        job,
        stored,
        jobNow: () => stored(`jobs/${job.id}`),
        application: () => stored(`applications/${applicationIdOf(job.id, worker.uid)}`),
    };
};

test('hiring makes an offer, and signing it once or many times makes one employment and closes a full job', async (t) => {
    const { world, employer, worker, job, stored, jobNow, application } = await begin(t);
    const contractId = await offer(world, employer, worker, { job });
    expect(await application()).toMatchObject({ status: 'offered', contractId });
    expect(await jobNow()).toMatchObject({ status: 'open', offeredCount: 1, hiredCount: 0 });
    expect(await worker.read(contractsToSign(worker.uid))).toMatchObject([{ id: contractId }]);
    expect(await alertKindsOf(world, worker)).toContain('contract-sent');

    const sign = (changes, who = worker) => signContract(world, who, contractId, changes);
    expect(await reasonOf(sign({ signature: drawing(() => false) }))).toBe('signature-blank');
    expect(await reasonOf(sign({ docHash: '0'.repeat(64) }))).toBe('text-differs');
    expect(await reasonOf(sign({}, await newSeeker(world)))).toBe('not-found');
    expect(await reasonOf(sign({}, await newSeeker(world, { verified: false })))).toBe('unverified');
    expect(await reasonOf(sign({}, employer))).toBe('forbidden');
    expect(await storedRows(world, 'employments')).toEqual([]);

    const [{ crewId }] = await Promise.all([sign(), sign()]);
    const signed = await stored(`contracts/${contractId}`);
    expect(signed).toMatchObject({ status: 'signed', signedAt: world.clock.now() });
    expect(await storedRows(world, 'employments')).toMatchObject([
        { contractId, wageFen: 20_000, payType: 'daily', active: true },
    ]);
    expect(await stored(`crew/${crewId}`)).toMatchObject({
        workerName: '刘䶮',
        lastDate: '2029-02-28',
        terms: [{ employmentId: contractId }],
    });
    expect(await application()).toMatchObject({ status: 'hired' });
    expect(await jobNow()).toMatchObject({ status: 'closed', offeredCount: 0, hiredCount: 1 });
    expect(await alertKindsOf(world, worker)).not.toContain('contract-sent');
    expect(await alertKindsOf(world, employer)).toContain('contract-signed');

    world.clock.stopAt('2027-03-20T08:00');
    await sign({ signature: drawing((x, y) => Math.abs(x - y) < 2) });
    await world.upkeep();
    expect(await reasonOf(employer.call('contracts.void', { contractId }))).toBe('already-signed');
    expect(await reasonOf(worker.call('contracts.decline', { contractId, reason: '不去了' }))).toBe(
        'already-signed',
    );
    expect(await stored(`contracts/${contractId}`)).toEqual(signed);
    expect(await world.server.files.list(`signatures/${worker.uid}`)).toEqual([
        signed.workerSignatureUrl.split('/').at(-1),
    ]);
});

test('offers go to all or none, once, and never past the headcount', async (t) => {
    const { world, employer, worker, job, jobNow } = await begin(t, 3);
    const ids = [await apply(worker, job)];
    for (const name of ['李秀英', '张伟', '赵敏']) {
        ids.push(await apply(await newSeeker(world, { name }), job));
    }
    const send = (applicationIds, who = employer, forJob = job) =>
        sendContracts(world, who, forJob, applicationIds);
    expect(await refusalOf(send(ids))).toEqual({ reason: 'too-few-places', places: 3 });
    const rival = await newEmployer(world);
    expect(await reasonOf(send([ids[0]], rival))).toBe('not-found');
    expect(await reasonOf(send([ids[0]], rival, await postJob(rival)))).toBe('not-found');
    expect(await storedRows(world, 'contracts')).toEqual([]);

    const input = {
        ...valuesForJob(job, '2027-03-01'),
        language: 'zh',
        jobId: job.id,
        applicationIds: [ids[0], ids[1], ids[0]],
    };
    const sendOnce = () => employer.call('contracts.send', input, { requestId: 'same' });
    expect(await sendOnce()).toEqual(await sendOnce());
    expect(await reasonOf(send([ids[1]]))).toBe('not-hireable');

    const forLastPlace = await Promise.all([ids[2], ids[3]].map((id) => reasonOf(send([id]))));
    expect(forLastPlace.sort()).toEqual(['no-places', undefined]);
    expect(await jobNow()).toMatchObject({ offeredCount: 3 });
    const contracts = await storedRows(world, 'contracts');
    expect(contracts.filter(({ text, workerName }) => text.includes(`：${workerName}（`))).toHaveLength(3);
});

test('an offer that is declined, voided or left to lapse frees its place and cannot be signed', async (t) => {
    const { world, employer, worker, job, stored, jobNow, application } = await begin(t);
    const lapse = async (contractId) => {
        world.clock.stopAt('2027-03-08T07:59');
        await world.upkeep();
        expect(await application()).toMatchObject({ status: 'offered' });
        world.clock.stopAt('2027-03-08T08:00');
        expect(await reasonOf(signContract(world, worker, contractId))).toBe('offer-closed');
        await world.upkeep();
    };
    const twice = (party, call, input) => async (contractId) => {
        await party.call(call, { contractId, ...input });
        await party.call(call, { contractId, ...input });
    };
    for (const [close, outcome] of [
        [
            twice(worker, 'contracts.decline', { reason: '太远' }),
            { status: 'declined', declineReason: '太远' },
        ],
        [twice(employer, 'contracts.void'), { status: 'void', voidCause: 'employer' }],
        [lapse, { status: 'void', voidCause: 'lapsed' }],
    ]) {
        const contractId = await offer(world, employer, worker, { job });
        await close(contractId);
        expect(await stored(`contracts/${contractId}`)).toMatchObject(outcome);
        expect(await application()).toMatchObject({ status: 'applied', contractId: null });
        expect(await jobNow()).toMatchObject({ offeredCount: 0 });
        expect(await reasonOf(signContract(world, worker, contractId))).toBe('offer-closed');
    }
    expect(await alertKindsOf(world, employer)).toEqual(
        expect.arrayContaining(['contract-declined', 'contract-lapsed']),
    );

    const contractId = await offer(world, employer, worker, { job });
    await worker.call('hiring.withdraw', { applicationId: (await application()).id });
    expect(await stored(`contracts/${contractId}`)).toMatchObject({ status: 'void', voidCause: 'withdrawn' });
    expect(await jobNow()).toMatchObject({ offeredCount: 0 });
});

test('the worker signs the text that was sent, though the template has changed', async (t) => {
    const { world, employer, worker, job, stored } = await begin(t);
    const contractId = await offer(world, employer, worker, { job });
    const { text, docHash, templateId } = await stored(`contracts/${contractId}`);
    await world.db.doc(`contractTemplates/${templateId}`).update({ bodyWithVars: '新版 {{wage}}' });
    await signContract(world, worker, contractId, { docHash });
    expect(await stored(`contracts/${contractId}`)).toMatchObject({ status: 'signed', text, docHash });
    expect(await stored(`contracts/${await offerNewTerms(world, employer, worker)}`)).toMatchObject({
        text: '新版 ¥200.00',
    });
});

test('new terms end the old employment the day before, and no other contract may overlap', async (t) => {
    const { world, employer, worker, job, stored, jobNow } = await begin(t);
    const second = await offer(world, employer, worker);
    const old = await hire(world, employer, worker, { job });
    expect(await reasonOf(signContract(world, worker, second))).toBe('terms-overlap');
    expect(await reasonOf(offer(world, employer, worker))).toBe('terms-overlap');
    const rival = await newEmployer(world);
    const { values } = await stored(`contracts/${(await hire(world, rival, worker)).contractId}`);
    expect(await reasonOf(rival.call('contracts.sendNewTerms', { ...values, crewId: old.crewId }))).toBe(
        'not-found',
    );
    expect(await reasonOf(endEmployment(rival, old.crewId, '2027-03-05'))).toBe('not-found');

    const overtaken = await offerNewTerms(world, employer, worker, { startDate: '2027-03-02' });
    expect(await reasonOf(offerNewTerms(world, employer, worker))).toBe('new-terms-waiting');
    await work(world, worker, await addSite(employer), { dates: ['2027-03-02'] });
    expect(await refusalOf(signContract(world, worker, overtaken))).toMatchObject({
        reason: 'start-too-early',
        earliest: '2027-03-03',
    });
    await employer.call('contracts.void', { contractId: overtaken });

    const { contractId } = await recontract(world, employer, worker, {
        wageFen: 25_000,
        startDate: '2027-03-16',
    });
    expect(await stored(`contracts/${contractId}`)).toMatchObject({
        replaces: old.contractId,
        text: expect.stringContaining('取代双方自2027年3月1日起的原合同'),
    });
    expect((await stored(`crew/${old.crewId}`)).terms).toMatchObject([
        { wageFen: 20_000, endDate: '2027-03-15' },
        { wageFen: 25_000, startDate: '2027-03-16' },
    ]);
    expect(await jobNow()).toMatchObject({ hiredCount: 1, offeredCount: 0 });
    for (const [when, active] of [
        ['2027-03-15T23:59', true],
        ['2027-03-16T00:00', false],
    ]) {
        world.clock.stopAt(when);
        await world.upkeep();
        expect(await stored(`employments/${old.employmentId}`)).toMatchObject({
            endDate: '2027-03-15',
            active,
        });
    }
});

test('either side ends an employment, which voids unsigned new terms, and the worker can be hired again', async (t) => {
    const { world, employer, worker, job, stored } = await begin(t);
    const { crewId, employmentId } = await hire(world, employer, worker, { job });
    const raise = await recontract(world, employer, worker, { startDate: '2027-04-01' });
    const unsigned = await offerNewTerms(world, employer, worker, { startDate: '2027-05-01' });
    expect(await reasonOf(endEmployment(employer, crewId, '2027-02-28'))).toBe('end-too-early');

    await endEmployment(employer, crewId, '2027-03-20');
    expect(await stored(`employments/${raise.employmentId}`)).toMatchObject({ active: false });
    expect(await reasonOf(signContract(world, worker, unsigned))).toBe('offer-closed');
    expect(await alertKindsOf(world, worker)).toContain('employment-ending');

    await endEmployment(worker, crewId, '2027-03-10');
    await endEmployment(employer, crewId, '2027-03-10');
    expect(await stored(`employments/${employmentId}`)).toMatchObject({
        endDate: '2027-03-10',
        active: true,
        ending: { by: 'seeker' },
    });
    expect(await alertKindsOf(world, employer)).toContain('worker-leaving');

    await hire(world, employer, worker, { startDate: '2027-03-11', endDate: '2027-03-12' });
    expect(await stored(`crew/${crewId}`)).toMatchObject({
        lastDate: '2027-03-12',
        terms: [{ endDate: '2027-03-10' }, { startDate: '2027-03-11' }],
    });
});
