import { test } from 'node:test';
import { expect } from 'expect';
import { readSheet } from 'read-excel-file/node';
import { newEmployer } from '../../dev/actors/accounts.js';
import { punch } from '../../dev/actors/attendance.js';
import { endEmployment } from '../../dev/actors/contracts.js';
import { addSite } from '../../dev/actors/sites.js';
import { addLesson, assignCourse, watchLesson } from '../../dev/actors/training.js';
import { audiencesOf, removeLesson, saveCourse, traineesOf } from '../../src/services/training.service.js';
import { eventually, refusalOf } from '../support/outcomes.js';
import { alertKindsOf, storedDoc, storedRows } from '../support/stored.js';
import { trainingWorld } from './support/trainingWorld.js';

const classroom = async (t) => {
    const setting = await trainingWorld(t);
    const { world, boss, course } = setting;
    const assignmentOf = ({ uid }) => storedDoc(world, `courseAssignments/${course.id}_${uid}`);
    return {
        ...setting,
        assign: (whom, employer = boss) => assignCourse(world, employer, course, whom),
        comesTo: (worker, facts) =>
            eventually(async () => expect(await assignmentOf(worker)).toMatchObject(facts)),
        alertsOf: async (worker) =>
            (await alertKindsOf(world, worker)).filter((kind) => kind.startsWith('course-')),
        awaitedOn: async (today) =>
            (await boss.read(traineesOf(course, { status: 'due', today })))
                .map(({ workerName }) => workerName)
                .sort(),
    };
};

test('assigning a course', async (t) => {
    const { world, boss, course, newWorker, assign, comesTo, alertsOf, awaitedOn } = await classroom(t);
    const rival = await newEmployer(world, { companyName: '东莞顺发物流有限公司' });
    const [site, theirSite] = [await addSite(boss), await addSite(rival)];
    const [posted, roaming, elsewhere] = [
        await newWorker('丁一'),
        await newWorker('丁三'),
        await newWorker('丁二'),
    ];
    const putOnSite = ({ uid }) => boss.call('attendance.assignSites', { workerId: uid, siteIds: [site.id] });

    await t.test('is refused with no lessons, a past date, or what is another company’s', async () => {
        expect(await refusalOf(assign())).toEqual({ reason: 'course-empty' });
        await addLesson(boss, course);
        expect(await refusalOf(assign({ dueDate: '2027-02-28' }))).toEqual({
            reason: 'due-date-past',
            field: 'dueDate',
        });
        const ids = { courseId: course.id, workerId: posted.uid, language: 'zh' };
        for (const attempt of [
            () => assign({}, rival),
            () => assign({ site: theirSite }),
            () => assign({ workers: [posted, rival] }),
            () => rival.call('training.remind', ids),
            () => rival.call('training.withdraw', ids),
            () => rival.download('completionSheet', ids),
        ]) {
            expect(await refusalOf(attempt())).toEqual({ reason: 'not-found' });
        }
        expect(await awaitedOn('2027-03-01')).toEqual([]);
    });

    await t.test(
        'to a site reaches those posted there and those who work there, with one alert each',
        async () => {
            await putOnSite(posted);
            await punch(roaming, site, 'in');
            expect(await assign({ site })).toEqual({ count: 2 });
            await assign({ site });
            expect(await awaitedOn('2027-03-01')).toEqual(['丁一', '丁三']);
            expect([await alertsOf(posted), await alertsOf(elsewhere)]).toEqual([['course-assigned'], []]);
        },
    );

    await t.test('follows a worker who is moved to that site, who gets as many days', async () => {
        world.clock.stopAt('2027-03-05T09:00');
        await putOnSite(elsewhere);
        await comesTo(elsewhere, { dueDate: '2027-03-12' });
        await comesTo(posted, { dueDate: '2027-03-08' });
    });

    await t.test('to everyone includes a later hire, from their first day', async () => {
        await assign({ dueDate: '2027-03-08' });
        const hired = await newWorker('丁四', { startDate: '2027-03-20' });
        await comesTo(hired, { status: 'due', dueDate: '2027-03-23' });
        expect(await alertsOf(hired)).toEqual(['course-assigned']);
    });

    await t.test('can be undone for one worker, and stopped for newcomers', async () => {
        await boss.call('training.withdraw', { courseId: course.id, workerId: posted.uid });
        await putOnSite(posted);
        expect(await awaitedOn('2027-03-05')).not.toContain('丁一');
        const [{ id: audienceId }] = await boss.read(audiencesOf(course));
        for (const [employer, left] of [
            [rival, 2],
            [boss, 1],
        ]) {
            await employer.call('training.closeAudience', { audienceId });
            expect(await boss.read(audiencesOf(course))).toHaveLength(left);
        }
    });
});

test('completing a course', async (t) => {
    const { world, boss, course, newWorker, assign, comesTo, alertsOf, awaitedOn } = await classroom(t);
    const [keen, slow, leaver] = [
        await newWorker('张𠮷安'),
        await newWorker('李秀英'),
        await newWorker('王建国'),
    ];
    const lesson = await addLesson(boss, course);
    const remind = (input) => boss.call('training.remind', { courseId: course.id, ...input });
    await assign();

    await t.test('stretches sent apart add up, and the start with the end is not complete', async () => {
        await watchLesson(world, slow, lesson, { toS: 1 });
        await watchLesson(world, slow, lesson, { fromS: 9 });
        expect(await storedRows(world, 'progress')).toMatchObject([{ playedMs: 2000, completed: false }]);
    });

    await t.test('three times at once, and a replay, leave one record that is still complete', async () => {
        await Promise.all([1, 2, 3].map(() => watchLesson(world, keen, lesson)));
        await comesTo(keen, { status: 'completed', completedAt: world.clock.now() });
        world.clock.stopAt('2027-03-02T10:00');
        await watchLesson(world, keen, lesson, { toS: 2 });
        const records = (await storedRows(world, 'progress')).filter(({ workerId }) => workerId === keen.uid);
        expect(records).toMatchObject([{ completed: true, positionS: 2 }]);
    });

    await t.test('a reminder goes once a day to those still awaited, and not to a leaver', async () => {
        await endEmployment(boss, leaver.crewId, '2027-03-02');
        await comesTo(leaver, { lastDate: '2027-03-02' });
        world.clock.stopAt('2027-03-09T09:00');
        expect(await awaitedOn('2027-03-09')).toEqual(['李秀英']);
        expect([await remind(), await remind()]).toEqual([{ count: 1 }, { count: 0 }]);
        expect(await alertsOf(slow)).toEqual(['course-assigned', 'course-reminder']);
        world.clock.stopAt('2027-03-10T09:00');
        expect(await remind({ workerId: slow.uid })).toEqual({ count: 1 });
    });

    await t.test('the spreadsheet has everyone, with names whole and text as text', async () => {
        await boss.act(saveCourse, { courseId: course.id, title: '=1+1', description: '' });
        await comesTo(keen, { courseTitle: '=1+1' });
        const dates = ['2027-03-01', '2027-03-08'];
        expect(
            await readSheet(await boss.download('completionSheet', { courseId: course.id, language: 'zh' })),
        ).toEqual([
            ['姓名', '课程', '状态', '安排日期', '截止日期', '已学节数', '学完时间', lesson.title],
            ['李秀英', '=1+1', '已逾期', ...dates, 0, null, null],
            ['王建国', '=1+1', '已离职', ...dates, 0, null, null],
            ['张𠮷安', '=1+1', '已学完', ...dates, 1, '2027-03-01 08:00', '2027-03-01 08:00'],
        ]);
    });

    await t.test(
        'a new lesson reopens the course with time to watch it, and removing it closes it again',
        async () => {
            const added = await addLesson(boss, course, { title: '高处作业' });
            await comesTo(keen, { status: 'due', dueDate: '2027-03-17', completedAt: null });
            await comesTo(slow, { dueDate: '2027-03-08' });
            expect(await alertsOf(keen)).toEqual(['course-assigned', 'course-extended']);
            await boss.act(removeLesson, { courseId: course.id, lessonId: added.id });
            await comesTo(keen, { status: 'completed' });
        },
    );
});
