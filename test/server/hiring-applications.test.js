import { test } from 'node:test';
import { expect } from 'expect';
import { newEmployer, newSeeker } from '../../dev/actors/accounts.js';
import { hire, offer, sendContracts } from '../../dev/actors/contracts.js';
import { apply, postJob, prefer } from '../../dev/actors/hiring.js';
import { applicants, newApplicantCount, ownApplications } from '../../src/services/applications.service.js';
import { closeJob, openJob } from '../../src/services/jobs.service.js';
import { eventually, refusalOf } from '../support/outcomes.js';
import { alertKindsOf, storedDoc, storedRows } from '../support/stored.js';
import { testWorld } from '../support/testWorld.js';

const setUp = async (t, seekerCount, fields) => {
    const world = await testWorld(t);
    const [employer, ...seekers] = await Promise.all([
        newEmployer(world),
        ...Array.from({ length: seekerCount }, () => newSeeker(world)),
    ]);
    const job = await postJob(employer, fields);
    const applicationOf = ({ uid }) => storedDoc(world, `applications/${job.id}_${uid}`);
    const timesTold = async (person, kind) =>
        (await alertKindsOf(world, person)).filter((each) => each === kind).length;
    return { world, employer, seekers, job, applicationOf, timesTold };
};

const refused = async (attempt, reason) => expect(await refusalOf(attempt)).toMatchObject({ reason });

test('Apply tapped five times makes one application, which can be withdrawn and renewed', async (t) => {
    const {
        world,
        employer,
        seekers: [seeker, other],
        job,
        applicationOf,
        timesTold,
    } = await setUp(t, 2);
    await prefer(seeker, { trades: ['welder'] });
    const [applicationId] = await Promise.all(Array.from({ length: 5 }, () => apply(seeker, job)));
    const applications = await storedRows(world, 'applications');
    expect(applications).toMatchObject([
        {
            id: applicationId,
            status: 'applied',
            seekerName: seeker.name,
            card: { city: job.city, trades: ['welder'] },
        },
    ]);
    expect(JSON.stringify(applications)).not.toContain(seeker.phone.slice(3));
    expect((await storedDoc(world, `profiles/${seeker.uid}`)).appliedPayTypes).toEqual(['daily']);

    await refused(other.call('hiring.withdraw', { applicationId }), 'not-found');
    await seeker.call('hiring.withdraw', { applicationId });
    await seeker.call('hiring.withdraw', { applicationId });
    expect((await applicationOf(seeker)).status).toBe('withdrawn');
    await apply(seeker, job);
    expect((await applicationOf(seeker)).status).toBe('applied');
    expect(await timesTold(employer, 'application-received')).toBe(1);
});

test('nobody applies unverified, or for a job that is a draft, closed, past or a suspended employer’s', async (t) => {
    const {
        world,
        employer,
        seekers: [seeker],
        job,
    } = await setUp(t, 1);
    await refused(apply(await newSeeker(world, { verified: false }), job), 'unverified');
    await refused(apply(seeker, await postJob(employer, { status: 'draft' })), 'not-found');

    await employer.act(closeJob, { jobId: job.id });
    await refused(apply(seeker, job), 'job-not-open');
    expect((await postJob(employer, { jobId: job.id, title: '改过的岗位' })).status).toBe('closed');
    await employer.act(openJob, { jobId: job.id });

    const statusOf = async ({ id }) => (await storedDoc(world, `jobs/${id}`)).status;
    const dated = await postJob(employer, {
        flexible: true,
        firstDate: '2027-03-01',
        lastDate: '2027-03-01',
    });
    world.clock.stopAt('2027-03-01T23:59');
    await world.upkeep();
    expect(await statusOf(dated)).toBe('open');
    world.clock.stopAt('2027-03-02T00:00');
    await refused(apply(seeker, dated), 'job-not-open');
    await world.upkeep();
    expect([await statusOf(dated), await statusOf(job)]).toEqual(['closed', 'open']);

    await world.db.doc(`profiles/${employer.uid}`).update({ suspended: true });
    await refused(apply(seeker, job), 'job-not-open');
    await eventually(async () => expect(await statusOf(job)).toBe('closed'));
    expect(await storedRows(world, 'applications')).toEqual([]);
});

test('withdrawing or rejecting voids an open offer and frees its place, but undoes no hire', async (t) => {
    const { world, employer, seekers, job, applicationOf, timesTold } = await setUp(t, 4, { headcount: 3 });
    const [hired, leaver, offered, waiting] = seekers;
    const applicationIds = await Promise.all(seekers.map((seeker) => apply(seeker, job)));
    await hire(world, employer, hired, { job });
    const contractIds = [
        await offer(world, employer, leaver, { job }),
        await offer(world, employer, offered, { job }),
    ];
    expect(await refusalOf(postJob(employer, { jobId: job.id, headcount: 2 }))).toEqual({
        reason: 'headcount-taken',
        field: 'headcount',
        min: 3,
    });

    await refused(hired.call('hiring.withdraw', { applicationId: applicationIds[0] }), 'application-hired');
    await leaver.call('hiring.withdraw', { applicationId: applicationIds[1] });
    await refused((await newEmployer(world)).call('hiring.reject', { applicationIds }), 'not-found');
    const rejectAll = () =>
        employer.call('hiring.reject', {
            applicationIds: [...applicationIds, ...applicationIds],
            reason: '需要焊工证',
        });
    expect([await rejectAll(), await rejectAll()]).toEqual([{ hiredCount: 1 }, { hiredCount: 1 }]);

    expect(await Promise.all(seekers.map(applicationOf))).toMatchObject([
        { status: 'hired' },
        { status: 'withdrawn', contractId: null },
        { status: 'rejected', contractId: null },
        { status: 'rejected', rejectReason: '需要焊工证' },
    ]);
    for (const id of contractIds) {
        expect((await storedDoc(world, `contracts/${id}`)).status).toBe('void');
    }
    expect([
        await timesTold(employer, 'application-withdrawn'),
        await timesTold(waiting, 'application-rejected'),
    ]).toEqual([1, 1]);
    await refused(apply(waiting, job), 'application-rejected');
    expect(await postJob(employer, { jobId: job.id, headcount: 1 })).toMatchObject({
        hiredCount: 1,
        offeredCount: 0,
        status: 'closed',
    });
});

test('those who wait are told when a job fills or is taken down, and count again if a place opens', async (t) => {
    const {
        world,
        employer,
        seekers: [hired, waiting],
        job,
        applicationOf,
        timesTold,
    } = await setUp(t, 2, { headcount: 1 });
    const becomes = (vacancy) =>
        eventually(async () =>
            expect(await applicationOf(waiting)).toMatchObject({ status: 'applied', vacancy }),
        );
    await apply(waiting, job);
    await hire(world, employer, hired, { job });
    await becomes('filled');
    expect([await timesTold(waiting, 'job-filled'), await timesTold(hired, 'job-filled')]).toEqual([1, 0]);
    expect(await employer.read(newApplicantCount(employer.uid))).toBe(0);
    await refused(employer.act(openJob, { jobId: job.id }), 'job-filled');

    await postJob(employer, { jobId: job.id, headcount: 2 });
    await employer.act(openJob, { jobId: job.id });
    await becomes('open');
    expect(await timesTold(waiting, 'job-filled')).toBe(0);
    expect(await employer.read(newApplicantCount(employer.uid))).toBe(1);

    await world.db.doc(`jobs/${job.id}`).update({ takenDown: true });
    await becomes('removed');
    expect(await timesTold(waiting, 'job-removed')).toBe(1);
    expect((await storedDoc(world, `jobs/${job.id}`)).status).toBe('closed');
    await refused(employer.act(openJob, { jobId: job.id }), 'job-removed');
});

test('nobody is left waiting for a job whose dates have passed, or announced after withdrawing', async (t) => {
    const dates = { flexible: true, firstDate: '2027-03-01', lastDate: '2027-03-01' };
    const { world, employer, seekers, job, applicationOf, timesTold } = await setUp(t, 3, dates);
    const [waiting, offered, gone] = seekers;
    await apply(waiting, job);
    await offer(world, employer, offered, { job, endDate: '2027-03-05' });
    await gone.call('hiring.withdraw', { applicationId: await apply(gone, job) });
    expect(await timesTold(employer, 'application-received')).toBe(2);

    world.clock.stopAt('2027-03-02T00:01');
    await world.upkeep();
    await eventually(async () => expect((await applicationOf(waiting)).vacancy).toBe('over'));
    expect(await Promise.all(seekers.map((seeker) => timesTold(seeker, 'job-over')))).toEqual([1, 0, 0]);
    expect(await employer.read(newApplicantCount(employer.uid))).toBe(0);

    await postJob(employer, { ...dates, jobId: job.id, lastDate: '2027-03-09' });
    await eventually(async () => expect((await applicationOf(waiting)).vacancy).toBe('closed'));
    expect(await timesTold(waiting, 'job-closed')).toBe(0);
});

test('closing a job by hand ends the wait of the unanswered, who can still be found and hired', async (t) => {
    const {
        world,
        employer,
        seekers: [offered],
        job,
        timesTold,
    } = await setUp(t, 1);
    const waiting = await newSeeker(world, { name: '李秀英' });
    const applicationId = await apply(waiting, job);
    await offer(world, employer, offered, { job });
    const stagesOf = async (seeker) => {
        const countIn = async (stage) => (await seeker.read(ownApplications(seeker.uid, stage))).length;
        return { going: await countIn('going'), ended: await countIn('ended') };
    };

    await employer.act(closeJob, { jobId: job.id });
    await eventually(async () => expect(await timesTold(waiting, 'job-closed')).toBe(1));
    expect(await timesTold(offered, 'job-closed')).toBe(0);
    expect(await stagesOf(waiting)).toEqual({ going: 0, ended: 1 });

    const search = { statuses: ['applied', 'offered'], nameFilter: ['nameTerms', 'array-contains', '秀英'] };
    expect(await employer.read(applicants(employer.uid, search))).toMatchObject([{ id: applicationId }]);
    await sendContracts(world, employer, job, [applicationId]);
    expect(await stagesOf(waiting)).toEqual({ going: 1, ended: 0 });
});
