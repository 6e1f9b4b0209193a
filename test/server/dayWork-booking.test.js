import { test } from 'node:test';
import { expect } from 'expect';
import { newSeeker } from '../../dev/actors/accounts.js';
import { punch, work } from '../../dev/actors/attendance.js';
import { endEmployment, signContract } from '../../dev/actors/contracts.js';
import { book, bookAndSign, joinByCode } from '../../dev/actors/dayWork.js';
import { postJob, prefer } from '../../dev/actors/hiring.js';
import { addSite, retireSite } from '../../dev/actors/sites.js';
import { HOUR_MS } from '../../functions/domain/dates.js';
import { book as bookCall } from '../../functions/src/dayWork/book.js';
import { jobWritten } from '../../functions/src/hiring/jobWritten.js';
import { jobsOn } from '../../src/services/dayWork.service.js';
import { reasonOf } from '../support/outcomes.js';
import { alertKindsOf, storedDoc, storedRows } from '../support/stored.js';
import { day, dayWorld, manySeekers } from './support/dayWorld.js';

const latest = (world, job) => storedDoc(world, `jobs/${job.id}`);
const cancel = (party, { contractId }, from) => party.call('dayWork.cancelBooking', { contractId, from });
const bookOn = (instance, job, profile) =>
    bookCall.run(
        { input: { jobId: job.id, language: 'zh' }, caller: { uid: profile.id, profile }, newId: profile.id },
        instance,
    );

test('30 seekers booking 10 places at once make 10 offers, and all 30 can join by one code', async (t) => {
    const { world, employer, post } = await dayWorld(t, { triggers: false });
    const job = await post([1], { headcount: 10 });
    const seekers = await manySeekers(world, 30);
    const profiles = await Promise.all(seekers.map(({ uid }) => storedDoc(world, `profiles/${uid}`)));
    // Each as if on an instance of its own, so that they meet only in the database.
    const reasons = await Promise.all(
        profiles.map((profile) => reasonOf(bookOn({ ...world.server }, job, profile))),
    );
    expect(reasons.filter(Boolean)).toEqual(Array(20).fill('places-held'));
    expect(await storedRows(world, 'contracts')).toHaveLength(10);
    expect((await storedRows(world, 'applications')).map(({ status }) => status)).toEqual(
        Array(10).fill('offered'),
    );
    expect(await latest(world, job)).toMatchObject({ offeredCount: 10, hiredCount: 0 });

    // On one instance they share rounds, and each taps twice.
    const popular = await post([2], { headcount: 10 });
    const taps = await Promise.all(
        seekers.flatMap((seeker) => [1, 2].map(() => reasonOf(book(seeker, popular)))),
    );
    expect(taps.filter(Boolean)).toEqual(Array(40).fill('places-held'));
    expect(await storedRows(world, 'contracts')).toHaveLength(20);
    expect(await latest(world, popular)).toMatchObject({ offeredCount: 10 });

    const steady = await postJob(employer, { headcount: 30, unlisted: true });
    const { code } = await employer.call('dayWork.makeCode', { jobId: steady.id });
    await Promise.all(seekers.map((seeker) => joinByCode(world, seeker, code)));
    expect(await latest(world, steady)).toMatchObject({ offeredCount: 0, hiredCount: 30, status: 'closed' });
    expect(await storedRows(world, 'employments')).toHaveLength(30);
});

test('seekers who book at once each start when their own place is free', async (t) => {
    const { world, post } = await dayWorld(t, { triggers: false });
    const job = await post([1, 5], { headcount: 3 });
    await world.db.doc(`jobs/${job.id}`).update({ freedFrom: [day(2), day(4)] });
    const seekers = await manySeekers(world, 3);
    const profiles = await Promise.all(seekers.map(({ uid }) => storedDoc(world, `profiles/${uid}`)));
    await Promise.all(profiles.map((profile) => bookOn(world.server, job, profile)));
    const contracts = await storedRows(world, 'contracts');
    expect(contracts.map(({ values }) => values.startDate).sort()).toEqual([1, 2, 4].map(day));
});

test('a booking holds its place for 30 minutes, and carries the job’s pay terms', async (t) => {
    const { world, worker, post } = await dayWorld(t);
    const rival = await newSeeker(world);
    const job = await post([1], { headcount: 1, payAtCheckOut: true, shiftEnd: '17:30' });
    const [lapsing, again] = await Promise.all([book(rival, job), book(rival, job)]);
    expect(again).toBe(lapsing);

    world.clock.stopAt(`${day(1)}T07:29`);
    await world.upkeep();
    expect(await reasonOf(book(worker, job))).toBe('places-held');
    world.clock.stopAt(`${day(1)}T07:30`);
    expect(await reasonOf(signContract(world, rival, lapsing))).toBe('offer-closed');
    await world.upkeep();

    const { contractId, crewId } = await bookAndSign(world, worker, job);
    expect((await storedDoc(world, `contracts/${contractId}`)).text).toMatch(
        /^短期用工合同.*下班即结：每班时长为9小时30分钟/s,
    );
    expect((await storedDoc(world, `crew/${crewId}`)).terms).toMatchObject([
        { startDate: day(1), endDate: day(1), payAtCheckOut: true, shiftMs: 9.5 * HOUR_MS },
    ]);
});

test('no contract goes out where the employer has not allowed it', async (t) => {
    const { world, employer, worker, site, post } = await dayWorld(t);
    const [job, other] = [await post([1]), await post([2])];
    expect(await reasonOf(book(await newSeeker(world, { verified: false }), job))).toBe('unverified');
    for (const fields of [{ instantBooking: false }, { unlisted: true }]) {
        expect(await reasonOf(book(worker, await post([1], fields)))).toBe('booking-closed');
    }
    await book(worker, job);
    await employer.call('hiring.reject', { applicationIds: [`${job.id}_${worker.uid}`] });
    expect(await reasonOf(book(worker, job))).toBe('application-rejected');
    await retireSite(employer, site);
    expect(await reasonOf(book(worker, other))).toBe('booking-closed');
});

test('a worker books several days, cancels one, and is reminded of the others', async (t) => {
    const { world, employer, worker, site, post } = await dayWorld(t);
    const elsewhere = await addSite(employer, { name: '二号仓', lat: 22.7 });
    const middle = await post([2], { headcount: 1 });
    const second = await bookAndSign(world, worker, middle);
    const first = await bookAndSign(world, worker, await post([1]));
    await employer.call('attendance.assignWorkers', {
        siteId: site.id,
        workerIds: [worker.uid],
        assigned: true,
    });
    const longest = await post([3, 5], { siteId: elsewhere.id });
    const last = await bookAndSign(world, worker, longest);
    const lastDays = async () =>
        (await storedDoc(world, `crew/${first.crewId}`)).terms.map(({ endDate }) => endDate);
    const remindersAt = async (when) => {
        world.clock.stopAt(when);
        await world.upkeep();
        return (await alertKindsOf(world, worker)).filter((kind) => kind === 'shift-soon').length;
    };

    await work(world, worker, site, { dates: [day(1)] });
    expect(await reasonOf(cancel(worker, first))).toBe('nothing-to-cancel');
    expect(await reasonOf(cancel(await newSeeker(world), second))).toBe('not-found');
    await Promise.all([cancel(worker, second), cancel(worker, second)]);
    expect(await lastDays()).toEqual([day(1), day(5)]);
    expect(await latest(world, middle)).toMatchObject({ status: 'open', hiredCount: 0 });
    expect(await alertKindsOf(world, employer)).toContain('booking-given-up');

    expect(await remindersAt(`${day(2)}T06:00`)).toBe(0);
    expect(await reasonOf(punch(worker, site, 'in'))).toBe('not-employed');
    await bookAndSign(world, worker, middle);
    expect(await remindersAt(`${day(3)}T05:59`)).toBe(0);
    expect(await remindersAt(`${day(3)}T06:00`)).toBe(1);
    await cancel(worker, last, day(5));
    expect(await lastDays()).toEqual([day(1), day(2), day(4)]);
    await cancel(employer, last);
    expect(await lastDays()).toEqual([day(1), day(2), day(3)]);
    expect(await latest(world, longest)).toMatchObject({ hiredCount: 0, freedFrom: [day(4)] });
    await work(world, worker, elsewhere, { dates: [day(3)] });
    expect(await remindersAt(`${day(4)}T06:00`)).toBe(1);
});

test('an unlisted job is found only by its code, which can be stopped and not guessed', async (t) => {
    const { world, employer, worker, post } = await dayWorld(t, { triggers: false });
    await prefer(worker, {});
    const job = await post([1, 2], { unlisted: true });
    const listed = await post([2, 3]);
    await jobWritten.run({ before: null, after: job }, world.server);
    expect(await alertKindsOf(world, worker)).not.toContain('job-match');
    const idsOn = async (number) =>
        (await worker.read(jobsOn({ id: worker.uid }, job.city, day(number)))).map(({ id }) => id);
    expect(await Promise.all([1, 2, 3, 4].map(idsOn))).toEqual([[], [listed.id], [listed.id], []]);
    expect(await worker.read(jobsOn({ id: worker.uid }, job.city, day(2), '09:00'))).toEqual([]);

    const input = { jobId: job.id };
    const enter = (code) => reasonOf(worker.call('dayWork.enterCode', { code }));
    const { code } = await employer.call('dayWork.makeCode', input);
    expect(await employer.call('dayWork.makeCode', input)).toEqual({ code });
    expect(await enter(code)).toBeUndefined();
    await employer.call('dayWork.stopCode', input);
    expect(await reasonOf(book(worker, job))).toBe('booking-closed');

    const renewed = await employer.call('dayWork.makeCode', input);
    const guesses = await Promise.all(Array.from({ length: 12 }, () => enter(code)));
    expect(guesses.filter((reason) => reason === 'crew-code-unknown')).toHaveLength(10);
    expect(await enter(renewed.code)).toBe('crew-codes-used-up');
    world.clock.stopAt(`${day(2)}T09:00`);
    await joinByCode(world, worker, renewed.code);
});

test('past workers are invited back once, except those let go and those who never came', async (t) => {
    const { world, employer, worker, site, post } = await dayWorld(t);
    const [dismissed, absent] = await manySeekers(world, 2);
    const past = await post([1]);
    await Promise.all([worker, absent].map((one) => bookAndSign(world, one, past)));
    const { crewId } = await bookAndSign(world, dismissed, await post([1, 5]));
    await work(world, [worker, dismissed], site, { dates: [day(1)] });
    await endEmployment(employer, crewId, day(1));

    const job = await post([2], { instantBooking: false, unlisted: true });
    const invite = () => employer.call('dayWork.inviteBack', { jobId: job.id });
    expect([await invite(), await invite()]).toEqual([{ count: 1 }, { count: 0 }]);
    expect(await alertKindsOf(world, worker)).toContain('invited-back');
    expect(await reasonOf(book(dismissed, job))).toBe('booking-closed');
    await bookAndSign(world, worker, job);
});
