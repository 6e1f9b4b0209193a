// The sample week, with enough added that one worker and one employer have something on every screen.
import { newEmployer, newSeeker, signIn } from '../../../dev/actors/accounts.js';
import { entriesOn, punch, work } from '../../../dev/actors/attendance.js';
import { hire, offer } from '../../../dev/actors/contracts.js';
import { postDayJob } from '../../../dev/actors/dayWork.js';
import { apply } from '../../../dev/actors/hiring.js';
import { draft, runPayroll } from '../../../dev/actors/money.js';
import { invite, say } from '../../../dev/actors/talk.js';
import { holdWages, paidAtCheckOut } from '../../../dev/actors/wages.js';
import { makeSampleWeek } from '../../../dev/sample/sampleWeek.js';
import { crewIdOf } from '../../../functions/domain/crew.js';
import { addDays, MINUTE_MS } from '../../../functions/domain/dates.js';
import { applicationIdOf } from '../../../functions/domain/jobs/applications.js';
import { payslipIdOf } from '../../../functions/src/payroll/confirming/claim.js';
import { saveLocationConsent } from '../../../src/services/position.service.js';
import { storedRows } from '../../support/stored.js';

export const TODAY = '2027-03-18';
export const YESTERDAY = addDays(TODAY, -1);

// He leaves early, so his pay waits for the employer.
const shortDay = async (world, employer, site) => {
    const job = await postDayJob(employer, site, {
        title: '卸水泥',
        description: '两车袋装水泥，卸到库房码好。管午饭。',
        trade: 'general',
        dates: [TODAY, addDays(TODAY, 1)],
        payAtCheckOut: true,
    });
    await holdWages(employer, job);
    const labourer = await newSeeker(world, { name: '艾力江·吐尔逊' });
    await hire(world, employer, labourer, { job });
    await work(world, labourer, site, { dates: [TODAY], from: '08:00', to: '11:20' });
    await paidAtCheckOut(world);
    return job.id;
};

// A bonus reaches neither of two workers, and the second is to be paid by hand.
const failedBonuses = async (world, employer, workers) => {
    workers.forEach(({ uid }) => world.payouts.script(uid, ['account-limit']));
    const run = await runPayroll(world, employer, {
        period: [addDays(TODAY, -4)],
        workers,
        edits: workers.map((worker) => ({ worker, additions: [{ amountFen: 20_000 }] })),
    });
    const [failedId, stoppedId] = workers.map(({ uid }) => payslipIdOf(run, { workerId: uid }));
    await employer.call('wallet.stopPayout', { payoutId: stoppedId });
    return { failedRunId: run.id, failedId, stoppedId };
};

const interviewSoon = async (world, seeker, job) => {
    const applicationId = await apply(seeker, job);
    await say(seeker, applicationId, '你好，我有叉车证，下个月可以到岗。');
    const interview = await invite(job.employer, applicationId, world.clock.now() + 5 * MINUTE_MS);
    await seeker.call('talk.accept', interview);
    await say(job.employer, applicationId, '好的，一会儿视频里把证给我看一下。');
    return { ownApplicationId: applicationId, ownInterviewId: interview.interviewId };
};

const disputeShift = async (worker, employer, crewId) => {
    const [{ id }] = await entriesOn(employer, worker, YESTERDAY);
    await worker.call('disputes.open', {
        subject: { kind: 'shift', id, crewId, date: YESTERDAY },
        text: '昨天打完下班卡又加了两个小时班，没有算进去。',
    });
};

export const setStage = async (world) => {
    world.clock.stopAt(`${TODAY}T08:00`);
    const { people, jobs } = await makeSampleWeek(world);
    const { 王建国: worker, 陈志远: employer, 林晓梅: warehouse } = people;
    const jobCalled = (title) => jobs.find((job) => job.title === title);
    const { id: jobId, site } = jobCalled('工地木工');
    const crewId = crewIdOf(employer.uid, worker.uid);

    await worker.act(saveLocationConsent, { at: world.clock.now() });
    await punch(worker, site, 'in', { metres: 18 });
    const dayJobId = await shortDay(world, employer, site);
    const failures = await failedBonuses(world, employer, [worker, people.李大勇]);
    const [offerId, interview, run, newcomer, newWorker, newBoss] = await Promise.all([
        offer(world, warehouse, worker, { job: jobCalled('快递分拣员'), startDate: addDays(TODAY, 14) }),
        interviewSoon(world, worker, jobCalled('叉车司机')),
        draft(employer, { period: [addDays(TODAY, -3), YESTERDAY] }),
        signIn(world),
        newSeeker(world, { verified: false }),
        newEmployer(world, { verified: false }),
        disputeShift(worker, employer, crewId),
    ]);
    await world.upkeep();

    const stored = async (collection, facts = {}) =>
        (await storedRows(world, collection)).find((row) =>
            Object.entries(facts).every(([field, value]) => row[field] === value),
        );
    const his = { workerId: worker.uid, employerId: employer.uid };
    const payslip = await stored('payslips', { ...his, payoutStatus: 'paid' });
    const lesson = await stored('lessons');
    return {
        regulars: { visitor: null, newcomer, worker, employer },
        beginners: { worker: newWorker, employer: newBoss },
        site,
        ids: {
            ...interview,
            ...failures,
            jobId,
            dayJobId,
            otherJobId: jobCalled('临时装卸工').id,
            applicationId: applicationIdOf(jobId, people.孙小军.uid),
            interviewId: (await stored('interviews', { employerId: employer.uid })).id,
            crewId,
            workerId: worker.uid,
            offerId,
            contractId: (await stored('contracts', his)).id,
            draftId: run.id,
            runId: payslip.runId,
            payslipId: payslip.id,
            advanceId: (await stored('advances', his)).id,
            requestId: (await stored('advances', { workerId: people.刘桂芳.uid })).id,
            disputeId: (await stored('disputes', his)).id,
            courseId: lesson.courseId,
            lessonId: lesson.id,
        },
    };
};
