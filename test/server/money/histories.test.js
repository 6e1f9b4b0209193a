// Random histories through the real calls. HISTORIES sets how many, and PROPERTY_SEED draws others.
import { test } from 'node:test';
import { expect } from 'expect';
import { holdWages, paidAtCheckOut, returnHeldWages } from '../../../dev/actors/wages.js';
import { payWorld } from './payWorld.js';
import { entriesOn, review, tally, work } from '../../../dev/actors/attendance.js';
import {
    confirm,
    decideAdvance,
    draft,
    requestAdvance,
    retry,
    runPayroll,
    topUp,
} from '../../../dev/actors/money.js';
import { addDays, datesFrom } from '../../../functions/domain/dates.js';
import { sumOf } from '../../../functions/domain/numbers.js';
import { workIn } from '../../../functions/domain/pay/lines.js';
import { earningsIn } from '../../../functions/domain/pay/trace.js';
import { refusalOf } from '../../support/outcomes.js';
import { fc } from '../../support/property.js';
import { storedRows } from '../../support/stored.js';

const FIRST_DAY = '2027-03-29';
const LAST_DAY = '2027-05-31';

// Wages are held for the first days of these jobs, and a long history works on past them.
const onHeldJob = (payType, wageFen, options) => ({
    payType,
    wageFen,
    endDate: LAST_DAY,
    job: {
        payType,
        payFen: wageFen,
        headcount: 1,
        flexible: true,
        firstDate: FIRST_DAY,
        lastDate: '2027-04-03',
        ...options,
    },
});

const TERMS = [
    onHeldJob('hourly', 2350, { payAtCheckOut: true, shiftEnd: '13:00' }),
    onHeldJob('daily', 28000),
    { payType: 'piece', wageFen: 35 },
    { payType: 'monthly', wageFen: 500001 },
];

const step = (verb, fields = {}) => fc.record({ verb: fc.constant(verb), ...fields });
const who = fc.nat(TERMS.length - 1);
const fen = fc.integer({ min: 1, max: 20000 });
const answers = fc.array(fc.constantFrom('fail', 'lose-reply', 'lose-request', 'linger'), { maxLength: 2 });
const order = {
    ago: fc.nat(4),
    days: fc.nat(4),
    chosen: fc.subarray([0, 1, 2, 3], { minLength: 1 }),
    addFen: fen,
    deductFen: fen,
};

const steps = fc.oneof(
    {
        weight: 2,
        arbitrary: step('workDay', {
            hours: fc.integer({ min: 2, max: 9 }),
            mocked: fc.boolean(),
            count: fc.integer({ min: 1, max: 900 }),
        }),
    },
    step('review', { who: fc.nat(1), ago: fc.nat(2), verdict: fc.constantFrom('approve', 'reject') }),
    { weight: 2, arbitrary: step('advance', { who, fen, answers }) },
    step('draft', order),
    step('confirmDrafts'),
    { weight: 2, arbitrary: step('run', { ...order, answers }) },
    step('retry'),
    step('returnHeld', { who: fc.nat(1) }),
    step('topUp', { fen }),
);

// `earned` keeps, in the test's own arithmetic, what each worker has earned if all their work is approved.
const verbsFor = ({ world, employer, site, workers, jobs }, story) => {
    const drafts = [];
    const drafted = ({ ago, days, chosen, addFen, deductFen }) =>
        draft(employer, {
            period: [addDays(story.today, -ago), addDays(story.today, days - ago)],
            workers: chosen.map((index) => workers[index]),
            edits: [
                {
                    worker: workers[chosen[0]],
                    additions: [{ amountFen: addFen }],
                    deductions: [{ amountFen: deductFen }],
                },
            ],
        });
    return {
        async workDay({ hours, mocked, count }) {
            story.today = addDays(story.today, 1);
            await work(world, workers.slice(0, 2), site, {
                dates: [story.today],
                from: '08:00',
                to: `${8 + hours}:00`,
                mocked,
            });
            await tally(employer, workers[2], { date: story.today, count });
            [hours, 1, count].forEach(
                (quantity, index) => (story.earned[index] += quantity * TERMS[index].wageFen),
            );
        },
        async review({ who: index, ago, date = addDays(story.today, -ago), verdict }) {
            if ((await entriesOn(employer, workers[index], date)).length > 0) {
                await review(employer, workers[index], { date, verdict });
            }
        },
        async advance({ who: index, ...asked }) {
            world.payouts.script(workers[index].uid, asked.answers);
            const advance = await requestAdvance(workers[index], employer, asked.fen);
            if (await refusalOf(decideAdvance(employer, advance, 'approve'))) {
                await decideAdvance(employer, advance, 'reject');
            }
        },
        draft: async (asked) => drafts.push(await drafted(asked)),
        confirmDrafts: () =>
            Promise.all(
                drafts
                    .splice(0)
                    .flatMap((run) => [run, run])
                    .map((run) => refusalOf(confirm(employer, run))),
            ),
        async run(asked) {
            world.payouts.script(workers[asked.chosen[0]].uid, asked.answers);
            await confirm(employer, await drafted(asked));
        },
        returnHeld: (asked) => returnHeldWages(employer, jobs[asked.who]),
        retry: () => retry(world, employer),
        topUp: (asked) => topUp(world, employer, 50 * asked.fen),
    };
};

const USUAL_REFUSALS = [
    undefined,
    'already-paid',
    'over-cap',
    'open-request',
    'deduction-too-large',
    'insufficient-balance',
    'hold-stays',
];

const play = async (t, history) => {
    const pay = await payWorld(t, { terms: TERMS, balanceFen: 600000 });
    const { world, employer, workers } = pay;
    const story = { today: FIRST_DAY, earned: [0, 0, 0, 3 * TERMS[3].wageFen] };
    const verbs = verbsFor(pay, story);
    const heldJobs = pay.jobs.filter(Boolean);
    await Promise.all(heldJobs.map((job) => holdWages(employer, job)));
    world.clock.stopAt(`${FIRST_DAY}T08:00`);
    for (const { verb, ...asked } of history) {
        expect(USUAL_REFUSALS).toContain((await refusalOf(verbs[verb](asked)))?.reason);
        await world.triggersDone();
        await paidAtCheckOut(world);
    }
    await pay.expectSoundBooks();

    // In the end everything is approved and paid.
    for (const date of datesFrom(FIRST_DAY, story.today)) {
        await Promise.all(
            [0, 1].map((index) => refusalOf(verbs.review({ who: index, date, verdict: 'approve' }))),
        );
    }
    world.clock.stopAt(`${LAST_DAY}T20:00`);
    await topUp(world, employer, 100_000_000);
    await world.triggersDone();
    await paidAtCheckOut(world);
    for (const period of [
        ['2027-03-01', '2027-04-30'],
        ['2027-05-01', LAST_DAY],
    ]) {
        await runPayroll(world, employer, { period });
    }
    workers.forEach(({ uid }) => world.payouts.script(uid, []));
    await retry(world, employer);
    await Promise.all(heldJobs.map((job) => returnHeldWages(employer, job)));
    expect(await pay.wallet()).toMatchObject({ heldFen: 0, jobHolds: [] });

    const payslips = await storedRows(world, 'payslips');
    for (const [index, worker] of workers.entries()) {
        const theirs = payslips.filter(({ workerId }) => workerId === worker.uid);
        const total = (field) => sumOf(theirs, (payslip) => payslip[field]);
        const ids = workIn(theirs.flatMap(earningsIn)).flatMap((item) => item.ids);
        const { owedAdvances, unpaidMonths } = await pay.crewOf(worker);
        expect(new Set(ids).size).toBe(ids.length);
        expect({ workFen: total('workFen'), unpaidMonths }).toEqual({
            workFen: story.earned[index],
            unpaidMonths: [],
        });
        expect(pay.received()[index]).toBe(
            total('grossFen') - total('otherDeductFen') + sumOf(owedAdvances, ({ amountFen }) => amountFen),
        );
    }
    await pay.expectSoundBooks();
};

test('over any history of work, advances, held wages, runs and failures, money is conserved and work is paid once', (t) =>
    fc.assert(
        fc.asyncProperty(fc.array(steps, { minLength: 30, maxLength: 30 }), (history) => play(t, history)),
        { numRuns: Number(process.env.HISTORIES ?? 3), endOnFailure: true, unbiased: true },
    ));
