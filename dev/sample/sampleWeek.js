// A working week up to the world's present moment, played through the real calls with the clock set back.
import { crewIdOf } from '../../functions/domain/crew.js';
import { addDays, chinaDate, chinaInstant, datesFrom, MINUTE_MS } from '../../functions/domain/dates.js';
import { submitPerson } from '../actors/accounts.js';
import { askCorrection, entriesOn, punch, review, tally } from '../actors/attendance.js';
import { offer } from '../actors/contracts.js';
import { apply } from '../actors/hiring.js';
import { decideAdvance, requestAdvance, runPayroll, settled } from '../actors/money.js';
import { addCourse, addLesson, assignCourse, watchLesson } from '../actors/training.js';
import { seededRandom } from '../seededRandom.js';
import { NEWCOMER } from './cast.js';
import { comingInterview } from './comingInterview.js';
import { hireEveryone } from './hireEveryone.js';

// What goes wrong, as "name, days ago, punch". False is a punch that never came.
const MISHAPS = {
    '李大勇 2 in': { accuracyM: 240 },
    '张永福 2 out': false,
    '赵铁柱 4 in': false,
    '赵铁柱 4 out': false,
    // Left for whoever tries the app.
    '王建国 0 in': false,
    '王建国 0 out': false,
};

// Each of these gives events: [instant, what happens].
const punches = ({ people, jobs, day }) => {
    const random = seededRandom(1);
    const shift = (job, name, date, daysAgo) => {
        const worker = people[name];
        const outAt = chinaInstant(date, job.shiftEnd) + random.between(1, 20) * MINUTE_MS;
        const times = {
            in: chinaInstant(date, job.shiftStart) - random.between(1, 14) * MINUTE_MS,
            out: outAt,
        };
        const punched = Object.entries(times).flatMap(([type, at]) => {
            const mishap = MISHAPS[`${name} ${daysAgo} ${type}`];
            return mishap === false
                ? []
                : [[at, () => punch(worker, job.site, type, { metres: random.between(5, 60), ...mishap })]];
        });
        const counted = [
            outAt + MINUTE_MS,
            () => tally(job.employer, worker, { date, count: random.between(820, 990) }),
        ];
        return job.payType === 'piece' ? [...punched, counted] : punched;
    };
    return datesFrom(day(7), day(0))
        .reverse()
        .flatMap((date, daysAgo) =>
            jobs.flatMap((job) => job.crew.flatMap((name) => shift(job, name, date, daysAgo))),
        );
};

const pay = ({ world, people, day, at }) => {
    const { 陈志远: builder, 林晓梅: warehouse, 王建国: carpenter, 刘桂芳: labourer } = people;
    const additions = [{ kind: 'overtime', reason: '浇筑加班2小时', amountFen: 12_000 }];
    const edits = [{ worker: carpenter, additions, deductions: [{ amountFen: 8000 }] }];
    const approvedAdvance = async () => {
        await decideAdvance(
            builder,
            await requestAdvance(carpenter, builder, 30_000, '给孩子交学费'),
            'approve',
        );
        await settled(world);
    };
    return [
        [at(6, '19:10'), approvedAdvance],
        [at(4, '19:30'), () => runPayroll(world, builder, { period: [day(7), day(4)], edits })],
        [at(3, '19:00'), () => runPayroll(world, warehouse, { period: [day(7), day(3)] })],
        [at(1, '20:05'), () => requestAdvance(labourer, builder, 30_000, '交房租')],
    ];
};

const safetyCourse = async (world, { 陈志远: builder, 李大勇: keen, 周海涛: busy }) => {
    const course = await addCourse(builder);
    const lesson = await addLesson(builder, course);
    await assignCourse(world, builder, course);
    await watchLesson(world, keen, lesson);
    await watchLesson(world, busy, lesson, { toS: 4 });
};

const officeWork = ({ world, people, jobs, day, at }) => [
    [at(5, '10:00'), () => safetyCourse(world, people)],
    ...jobs.flatMap((job) => job.applicants.map((name) => [at(1, '12:20'), () => apply(people[name], job)])),
    [
        at(1, '12:40'),
        () =>
            askCorrection(people.张永福, people.陈志远, {
                date: day(2),
                inAt: at(2, '08:00'),
                outAt: at(2, '17:00'),
                reason: '下班时手机没电了',
            }),
    ],
    [
        at(1, '15:00'),
        () =>
            offer(world, people.林晓梅, people.吴春花, {
                job: jobs.find(({ title }) => title === '快递分拣员'),
                startDate: day(-1),
            }),
    ],
    [at(1, '21:30'), () => submitPerson(people[NEWCOMER])],
];

// A rejected shift, which the worker takes to the operator and the employer answers.
const quarrel = ({ people: { 林晓梅: employer, 黄秀英: worker }, day, at }) => {
    const date = day(2);
    const say = (party, text) => async () => {
        const [{ id }] = await entriesOn(employer, worker, date);
        const subject = { kind: 'shift', id, crewId: crewIdOf(employer.uid, worker.uid), date };
        await party.call('disputes.open', { subject, text });
    };
    return [
        [
            at(1, '10:05'),
            () => review(employer, worker, { date, verdict: 'reject', reason: '组长说下午没在线上看到人' }),
        ],
        [
            at(1, '12:30'),
            say(
                worker,
                '那天下午主管把我调去3号门卸货了，一直干到六点，上下班都打了卡。请把这一天的工资算上。',
            ),
        ],
        [at(1, '16:10'), say(employer, '分拣线下午点名她不在，调岗也没有登记。上午的工时我们认。')],
    ];
};

export const makeSampleWeek = async (world) => {
    const now = world.clock.now();
    const setting = world.clock.setting();
    const day = (daysAgo) => addDays(chinaDate(now), -daysAgo);
    const at = (daysAgo, time) => chinaInstant(day(daysAgo), time);

    world.clock.stopAt(at(7, '06:00'));
    const stage = { world, day, at, ...(await hireEveryone(world, day(0))) };
    const events = [punches, pay, quarrel, officeWork]
        .flatMap((eventsOf) => eventsOf(stage))
        .filter(([when]) => when <= now);
    for (const [when, happen] of events.sort(([one], [other]) => one - other)) {
        world.clock.stopAt(when);
        await happen();
    }
    world.clock.restore(setting);
    await comingInterview(stage);
    return stage;
};
