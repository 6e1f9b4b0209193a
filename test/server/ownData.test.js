import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { expect } from 'expect';
import { strFromU8, unzipSync } from 'fflate';
import { newEmployer, newSeeker, signIn } from '../../dev/actors/accounts.js';
import { tally } from '../../dev/actors/attendance.js';
import { endEmployment, offer, signContract } from '../../dev/actors/contracts.js';
import { apply, postJob, prefer } from '../../dev/actors/hiring.js';
import { decideAdvance, requestAdvance, retry, runPayroll, topUp } from '../../dev/actors/money.js';
import { addSite } from '../../dev/actors/sites.js';
import { say } from '../../dev/actors/talk.js';
import { addCourse, addLesson } from '../../dev/actors/training.js';
import { DAY_MS, MINUTE_MS } from '../../functions/domain/dates.js';
import { refuse } from '../../functions/domain/refusal.js';
import { clearOldExports } from '../../functions/src/accounts/data/exportParts.js';
import { openDispute } from '../support/everyRecord.js';
import { eventually, refusalOf } from '../support/outcomes.js';
import { everythingStored, storedRows } from '../support/stored.js';
import { testWorld } from '../support/testWorld.js';

const DAY = '2027-03-01';

const deleting = async (world, person) => {
    await person.call('accounts.sendOwnCode');
    return refusalOf(person.call('accounts.deleteAccount', { code: world.sms.lastCodeFor(person.phone) }));
};

// The top collections in which some document's path or content has this text.
const placesOf = async (world, text) => {
    const documents = Object.entries(await everythingStored(world));
    const paths = documents.filter((entry) => JSON.stringify(entry).includes(text)).map(([path]) => path);
    return [...new Set(paths.map((path) => path.split('/')[0]))].sort();
};

test('a worker can leave only once paid, takes their data along, and the employer keeps the records', async (t) => {
    const world = await testWorld(t);
    const [employer, worker, other] = await Promise.all([
        newEmployer(world),
        newSeeker(world),
        newSeeker(world),
    ]);
    const obstacles = (person = worker) => person.call('accounts.deletionObstacles');
    const job = await postJob(employer, { payType: 'piece', payFen: 200 });
    await apply(other, job);
    const contractId = await offer(world, employer, worker, { job });
    expect(await obstacles()).toEqual(['offer']);

    const { crewId } = await signContract(world, worker, contractId);
    await tally(employer, worker, { date: DAY, count: 100 });
    await topUp(world, employer, 20_000);
    const advance = await requestAdvance(worker, employer, 5000);
    expect(await obstacles(employer)).toEqual(['employment', 'wages', 'advance', 'wallet']);
    await decideAdvance(employer, advance, 'reject', '明天就发工资');
    await endEmployment(worker, crewId, DAY);
    world.clock.stopAt('2027-03-02T08:00');
    expect(await deleting(world, worker)).toEqual({ reason: 'account-unsettled', obstacles: ['wages'] });

    world.payouts.failNext();
    await runPayroll(world, employer, { period: [DAY] });
    expect([await obstacles(), await obstacles(employer)]).toEqual([['wages'], ['wages', 'wallet']]);
    await retry(world, employer);
    const raised = [
        [{ kind: 'contract', id: contractId }, ['dispute']],
        [{ kind: 'job', id: job.id }, ['review']],
    ];
    for (const [subject, ofEmployer] of raised) {
        const disputeId = await openDispute(worker, subject);
        expect([await obstacles(), await obstacles(employer)]).toEqual([['dispute'], ofEmployer]);
        await worker.call('disputes.withdraw', { disputeId });
    }
    expect([await obstacles(), await obstacles(employer)]).toEqual([[], []]);

    const zip = unzipSync(await worker.download('myData'));
    const text = Object.values(zip)
        .map((bytes) => strFromU8(bytes))
        .join('');
    expect(JSON.parse(strFromU8(zip['payslips-1.json']))).toMatchObject([{ netFen: 20_000 }]);
    expect(Object.keys(zip)).toEqual(
        expect.arrayContaining(['contracts-1.json', 'alerts-1.json', 'id-photos/front.jpg']),
    );
    expect([worker.phone, other.uid, 'idNumberHash'].map((part) => text.includes(part))).toEqual([
        true,
        false,
        false,
    ]);

    expect(await deleting(world, worker)).toBe(null);
    expect(await placesOf(world, worker.phone)).toEqual(['payouts']);
    expect(await storedRows(world, 'applications')).toMatchObject([{ seekerId: other.uid }]);
    expect(await storedRows(world, `profiles/${worker.uid}/alerts`)).toEqual([]);
    expect(await placesOf(world, worker.uid)).toEqual(
        expect.arrayContaining(['advances', 'contracts', 'payslips', 'timesheets']),
    );
    expect(await world.server.files.list(`id-photos/${worker.uid}`)).toEqual([]);
    expect(await world.server.files.list(`signatures/${worker.uid}`)).toHaveLength(1);

    const returned = await newSeeker(world, { phone: worker.phone, idNumber: worker.idNumber });
    expect(returned.uid).not.toBe(worker.uid);
});

test("an employer's deletion needs a code, and the scheduled job finishes one that died", async (t) => {
    const world = await testWorld(t);
    const employer = await newEmployer(world);
    await apply(await newSeeker(world), await postJob(employer));
    await addSite(employer);
    await addLesson(employer, await addCourse(employer));
    const signInCode = { code: world.sms.lastCodeFor(employer.phone) };
    expect(await refusalOf(employer.call('accounts.deleteAccount', signInCode))).toMatchObject({
        field: 'code',
    });

    const { files } = world.server;
    t.mock.method(files, 'remove', async () => refuse('storage-unavailable'), { times: 1 });
    expect(await deleting(world, employer)).toEqual({ reason: 'storage-unavailable' });
    expect(await files.list('lessons')).toEqual([employer.uid]);
    expect(await refusalOf(employer.call('accounts.sendOwnCode'))).toEqual({ reason: 'signed-out' });
    world.clock.advance(2 * MINUTE_MS);
    await world.upkeep();

    expect([...(await files.list('lessons')), ...(await files.list('id-photos'))]).not.toContain(
        employer.uid,
    );
    const kept = ['auditLog', 'employers', 'profiles', 'reconciliations', 'sites'];
    expect((await placesOf(world, employer.uid)).filter((place) => !kept.includes(place))).toEqual([]);
    await expect(world.server.auth.getUser(employer.uid)).rejects.toMatchObject({
        code: 'auth/user-not-found',
    });
    expect((await signIn(world, employer.phone)).uid).not.toBe(employer.uid);
});

test('a seeker who was never hired leaves their name nowhere', async (t) => {
    const world = await testWorld(t);
    const [employer, seeker] = await Promise.all([
        newEmployer(world),
        newSeeker(world, { name: '欧阳小满' }),
    ]);
    const applicationId = await apply(seeker, await postJob(employer));
    await prefer(seeker, { findable: true });
    await say(seeker, applicationId, '我家住在幸福路');
    await eventually(async () =>
        expect((await storedRows(world, `profiles/${employer.uid}/alerts`)).map(({ kind }) => kind)).toEqual(
            expect.arrayContaining(['application-received', 'seeker-match', 'message-received']),
        ),
    );

    expect(await deleting(world, seeker)).toBe(null);
    expect([await placesOf(world, seeker.name), await placesOf(world, '幸福路')]).toEqual([[], []]);
});

test('an export too large for one reply comes in parts, which are not kept', async (t) => {
    const world = await testWorld(t, { triggers: false });
    const { files } = world.server;
    const seeker = await newSeeker(world, { verified: false });
    for (const name of ['a', 'b', 'c']) {
        await files.write(`signatures/${seeker.uid}/${name}.png`, randomBytes(11_000_000));
    }
    expect(await refusalOf(seeker.download('myData'))).toEqual({ reason: 'data-in-parts', parts: 2 });
    const namesIn = async (part) => Object.keys(unzipSync(await seeker.download('myData', { part })));
    expect([await namesIn(1), await namesIn(2)]).toEqual([
        ['account.json', 'signatures/a.png', 'signatures/b.png'],
        ['signatures/c.png'],
    ]);

    const keptAfterADay = async () => {
        world.clock.advance(DAY_MS);
        await clearOldExports(world.server);
        return files.list('exports');
    };
    expect([await keptAfterADay(), await keptAfterADay()]).toEqual([[seeker.uid], []]);
});

test('a suspended account can export its data but not delete itself', async (t) => {
    const world = await testWorld(t);
    const seeker = await newSeeker(world, { verified: false });
    await world.db.doc(`profiles/${seeker.uid}`).update({ suspended: true });
    expect(Object.keys(unzipSync(await seeker.download('myData')))).toEqual(['account.json']);
    expect(await refusalOf(seeker.call('accounts.deleteAccount', { code: '042917' }))).toEqual({
        reason: 'suspended',
    });
});
