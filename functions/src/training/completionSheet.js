// Everyone who was ever assigned a course, leavers too, as a spreadsheet to show an inspector.
import { chinaDate, chinaTime } from '../../domain/dates.js';
import { completionSheetInput } from '../../domain/schemas/training.js';
import { courseStandingOf, doneCountOf } from '../../domain/training/assignments.js';
import { readDocs } from '../core/documents.js';
import { spreadsheetOf } from '../paper/spreadsheet.js';
import { readOwnCourse } from './ownCourse.js';
import { assignmentPagesOf } from './reviseAssignments.js';

const WORDS = {
    zh: {
        sheet: '培训记录',
        worker: '姓名',
        course: '课程',
        standing: '状态',
        assignedOn: '安排日期',
        dueDate: '截止日期',
        done: '已学节数',
        completedAt: '学完时间',
        standings: {
            completed: '已学完',
            due: '未学完',
            overdue: '已逾期',
            left: '已离职',
            withdrawn: '已取消安排',
        },
    },
    en: {
        sheet: 'Training record',
        worker: 'Name',
        course: 'Course',
        standing: 'Status',
        assignedOn: 'Assigned',
        dueDate: 'Due',
        done: 'Lessons done',
        completedAt: 'Finished at',
        standings: {
            completed: 'Finished',
            due: 'Not finished',
            overdue: 'Overdue',
            left: 'Job ended',
            withdrawn: 'Unassigned',
        },
    },
};

const momentColumn = (title, instantOf) => ({
    title,
    width: 20,
    value: (row) => instantOf(row) && `${chinaDate(instantOf(row))} ${chinaTime(instantOf(row))}`,
});

const columnsOf = (words, lessons, today) => [
    { title: words.worker, value: (row) => row.workerName },
    { title: words.course, value: (row) => row.courseTitle, width: 28 },
    { title: words.standing, value: (row) => words.standings[courseStandingOf(row, today)] },
    { title: words.assignedOn, value: (row) => row.assignedOn },
    { title: words.dueDate, value: (row) => row.dueDate },
    { title: words.done, value: (row) => doneCountOf(row), kind: 'number' },
    momentColumn(words.completedAt, (row) => row.completedAt),
    ...lessons.map(({ id, title }) => momentColumn(title, (row) => row.doneAt[id])),
];

const run = async (call, server) => {
    const { db, clock } = server;
    const words = WORDS[call.input.language];
    const course = await readOwnCourse(call, server);
    const lessons = await readDocs(
        db,
        course.lessonIds.map((id) => db.doc(`lessons/${id}`)),
    );
    const rows = [];
    for await (const page of assignmentPagesOf(db, course.id)) {
        rows.push(...page);
    }
    const { compare } = new Intl.Collator('zh');
    rows.sort((one, other) => compare(one.workerName, other.workerName));
    return spreadsheetOf({
        name: words.sheet,
        columns: columnsOf(words, lessons.filter(Boolean), chinaDate(clock.now())),
        rows,
    });
};

export const completionSheet = { who: 'employer', input: completionSheetInput, run };
