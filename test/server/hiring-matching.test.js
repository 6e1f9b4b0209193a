import { test } from 'node:test';
import { expect } from 'expect';
import { writeAll } from '../../bench/support/bulk.js';
import { newEmployer, newSeeker } from '../../dev/actors/accounts.js';
import { apply, CITY, postJob, prefer } from '../../dev/actors/hiring.js';
import { MINUTE_MS } from '../../functions/domain/dates.js';
import { hiringProfileWritten } from '../../functions/src/hiring/hiringProfileWritten.js';
import { jobWritten } from '../../functions/src/hiring/jobWritten.js';
import { DIRECTIONS } from '../../functions/src/hiring/matchDirections.js';
import { MATCH_PAGE } from '../../functions/src/hiring/matchRuns.js';
import { jobFeed } from '../../src/services/feed.service.js';
import { openJob } from '../../src/services/jobs.service.js';
import { suggestedPeople } from '../../src/services/matching.service.js';
import { eventually, refusalOf } from '../support/outcomes.js';
import { storedDoc, storedRows } from '../support/stored.js';
import { testWorld } from '../support/testWorld.js';

const SEEKER = {
    role: 'seeker',
    city: CITY.shenzhen,
    trades: [],
    jobAlerts: true,
    findable: true,
    verifyStatus: 'verified',
    suspended: false,
};

const alertsOf = async (world, uid, kind) =>
    (await storedRows(world, `profiles/${uid}/alerts`))
        .filter((alert) => alert.kind === kind)
        .map(({ params }) => params);

// The test runs the triggers itself, to repeat and race them and to know when they are done.
// `people` gives, by id, how each seeker differs from the usual one.
const setUp = async (t, people) => {
    const world = await testWorld(t, { triggers: false });
    await writeAll(
        world.db,
        Object.entries(people).map(([id, differences], index) => [
            `profiles/${id}`,
            { ...SEEKER, legalName: id, createdAt: index, ...differences },
        ]),
    );
    return {
        world,
        employer: await newEmployer(world),
        published: (job, before = null) => jobWritten.run({ before, after: job }, world.server),
        appeared: async (id) =>
            hiringProfileWritten.run(
                { before: null, after: await storedDoc(world, `profiles/${id}`) },
                world.server,
            ),
    };
};

test('a job alerts the seekers it matches once it is published: 3 a day, whatever races or repeats', async (t) => {
    const told = {
        anyTrade: {},
        trade: { trades: ['warehouse'] },
        score: { trades: ['care'], appliedPayTypes: ['daily'] },
    };
    const untold = {
        otherTrade: { trades: ['care'] },
        away: { city: CITY.dongguan },
        muted: { jobAlerts: false },
        suspended: { suspended: true },
    };
    const { world, employer, published } = await setUp(t, { ...told, ...untold });
    const counts = (people) =>
        Promise.all(Object.keys(people).map(async (id) => (await alertsOf(world, id, 'job-match')).length));

    const draft = await postJob(employer, { status: 'draft' });
    await published(draft);
    expect(await counts(told)).toEqual([0, 0, 0]);
    const job = await postJob(employer, { jobId: draft.id });
    await published(job, draft);
    await published(job, draft);
    expect(await alertsOf(world, 'trade', 'job-match')).toMatchObject([
        { jobId: job.id, jobTitle: job.title },
    ]);

    const rivals = await Promise.all([1, 2, 3, 4].map(() => postJob(employer)));
    await Promise.all([...rivals, ...rivals].map((rival) => published(rival)));
    expect(await counts(told)).toEqual([3, 3, 3]);

    world.clock.stopAt('2027-03-02T00:00');
    const unlisted = await postJob(employer, { unlisted: true });
    await published(unlisted);
    await published(await postJob(employer, { jobId: unlisted.id }), unlisted);
    expect([await counts(told), await counts(untold)]).toEqual([
        [4, 4, 4],
        [0, 0, 0, 0],
    ]);
});

test('matching that dies half-way is taken up where it stopped', async (t) => {
    const ids = Array.from({ length: MATCH_PAGE + 5 }, (_, index) => `seeker${1000 + index}`);
    const { world, employer, published } = await setUp(t, Object.fromEntries(ids.map((id) => [id, {}])));
    const toldSoFar = async () =>
        (await world.db.collectionGroup('alerts').get()).docs.filter(
            (alert) => alert.get('kind') === 'job-match',
        ).length;
    const judged = t.mock.method(DIRECTIONS.job, 'alertOf').mock;
    judged.mockImplementationOnce(() => {
        throw new Error('died');
    }, MATCH_PAGE);

    await expect(published(await postJob(employer))).rejects.toThrow('died');
    await world.upkeep();
    expect(await toldSoFar()).toBe(MATCH_PAGE);
    judged.resetCalls();
    world.clock.advance(2 * MINUTE_MS);
    await world.upkeep();
    expect([await toldSoFar(), judged.callCount()]).toEqual([ids.length, 5]);
    expect(await storedRows(world, 'matchRuns')).toEqual([]);
});

test('a newly findable seeker alerts an employer once, however many jobs they suit, and 3 a day', async (t) => {
    const unseen = {
        hidden: { findable: false },
        unverified: { verifyStatus: 'none' },
        away: { city: CITY.dongguan },
        otherTrade: { trades: ['care'] },
    };
    const { world, employer, appeared } = await setUp(t, { ...unseen, a: {}, b: {}, c: {}, d: {} });
    const names = async () =>
        (await alertsOf(world, employer.uid, 'seeker-match')).map(({ seekerName }) => seekerName);
    await Promise.all([postJob(employer), postJob(employer)]);
    await Promise.all([...Object.keys(unseen), 'a', 'a'].map(appeared));
    expect(await names()).toEqual(['a']);
    await Promise.all(['a', 'b', 'c', 'd'].map(appeared));
    expect(new Set(await names()).size).toBe(3);
});

test('findable, verified people are suggested by score, show only their card, and are invited once', async (t) => {
    const { world, employer } = await setUp(t, {
        six: { appliedPayTypes: ['daily'], prefersFlexible: true, phone: '+8613800138000' },
        five: { appliedPayTypes: ['daily'] },
        four: { prefersFlexible: true },
        trade: { trades: ['warehouse'] },
        three: { appliedPayTypes: ['piece'] },
        hidden: { findable: null },
        unverified: { verifyStatus: 'pending' },
        suspended: { suspended: true },
        away: { city: CITY.dongguan },
    });
    const { id: jobId } = await postJob(employer, {
        flexible: true,
        firstDate: '2027-03-01',
        lastDate: '2027-03-09',
    });
    const invite = (seekerId, by = employer) => by.call('hiring.inviteToApply', { jobId, seekerId });
    await Promise.all([invite('six'), invite('six')]);
    const people = await employer.read(suggestedPeople(jobId));
    expect(people.map(({ id }) => id)).toEqual(['six', 'five', 'four', 'trade', 'three']);
    expect(people[0]).toEqual({
        id: 'six',
        name: 'six',
        card: { city: CITY.shenzhen, trades: [] },
        applied: false,
        invited: true,
    });
    expect(await employer.read(suggestedPeople(jobId), { limit: 3 })).toEqual(people.slice(0, 3));
    expect(await alertsOf(world, 'six', 'job-invitation')).toMatchObject([{ jobId }]);

    const ledBy = async (id) =>
        (await employer.read(suggestedPeople(jobId, id), { limit: 2 })).map(({ name }) => name);
    expect(await Promise.all(['three', 'five', 'hidden', 'away'].map(ledBy))).toEqual([
        ['three', 'six'],
        ['five', 'six'],
        ['six', 'five'],
        ['six', 'five'],
    ]);

    await world.db.doc(`blocks/${employer.uid}_trade`).set({ by: ['trade'] });
    for (const id of ['hidden', 'unverified', 'suspended', 'away', 'nobody', 'trade']) {
        expect(await refusalOf(invite(id))).toEqual({ reason: 'seeker-not-findable' });
    }
    const rival = await newEmployer(world);
    expect(await refusalOf(invite('five', rival))).toEqual({ reason: 'not-found' });
    expect(await refusalOf(rival.read(suggestedPeople(jobId)))).toEqual({ reason: 'not-found' });

    await world.db.doc(`profiles/${employer.uid}/counters/jobInvitations`).update({ count: 99 });
    await invite('five');
    expect(await refusalOf(invite('four'))).toEqual({ reason: 'invitations-used-up', max: 100 });
});

test('the feed is ranked by score and then age, filtered, searched and marked', async (t) => {
    const world = await testWorld(t);
    const [employer, seeker] = await Promise.all([newEmployer(world), newSeeker(world)]);
    const dates = { flexible: true, firstDate: '2027-03-02', lastDate: '2027-03-03' };
    const jobs = [];
    for (const fields of [
        { title: '日结焊工', trade: 'welder', ...dates },
        { title: '新的日薪', status: 'draft' },
        { title: '旧的日薪' },
        { title: '小时零工', payType: 'hourly', ...dates },
        { title: '月薪电焊工', payType: 'monthly', trade: 'welder' },
        { title: '东莞焊工', city: CITY.dongguan },
        { title: '草稿焊工', status: 'draft' },
    ]) {
        jobs.push(await postJob(employer, fields));
    }
    await prefer(seeker, { prefersFlexible: true, findable: true });
    await employer.act(openJob, { jobId: jobs[1].id });
    await apply(seeker, jobs[2]);
    const profile = await storedDoc(world, `profiles/${seeker.uid}`);
    const feed = (filters, page) => seeker.read(jobFeed(profile, { city: CITY.shenzhen, ...filters }), page);
    const titles = async (...asked) => (await feed(...asked)).map(({ title }) => title);

    expect(await feed()).toMatchObject([
        { title: '日结焊工', reasons: ['payType', 'flexible', 'city'], application: null },
        { title: '新的日薪' },
        { title: '旧的日薪', application: { status: 'applied' } },
        { title: '小时零工' },
        { title: '月薪电焊工', reasons: ['city'] },
    ]);
    expect(await titles({}, { limit: 2 })).toEqual(['日结焊工', '新的日薪']);
    expect(await titles({ flexible: true })).toEqual(['日结焊工', '小时零工']);
    expect(await titles({ trade: 'welder', payType: 'monthly' })).toEqual(['月薪电焊工']);
    expect(await titles({ city: CITY.dongguan })).toEqual(['东莞焊工']);
    await eventually(async () =>
        expect(await titles({ search: '焊工' })).toEqual(['日结焊工', '月薪电焊工']),
    );
    expect(await titles({ search: '电焊工' })).toEqual(['月薪电焊工']);
    await postJob(employer, { jobId: jobs[1].id, title: 'CNC 学徒' });
    await eventually(async () => expect(await titles({ search: 'ｃｎｃ' })).toEqual(['CNC 学徒']));
    await eventually(async () => expect(await alertsOf(world, employer.uid, 'seeker-match')).toHaveLength(1));
});
