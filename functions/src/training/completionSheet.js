// Everyone who was ever assigned a course, leavers too, as a spreadsheet to show an inspector.
import { chinaDate, chinaTime } from '../../domain/dates.js';
import { completionSheetInput } from '../../domain/schemas/training.js';
import { courseStandingOf, doneCountOf } from '../../domain/training/assignments.js';
import { readDocs } from '../core/documents.js';
import { rowsToExport, spreadsheetOf } from '../paper/spreadsheet.js';
import { readOwnCourse } from './ownCourse.js';
import { assignmentsIn } from './reviseAssignments.js';

const MOST_ROWS = 20_000;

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

const momentColumn = (header, instantOf) => ({
    header,
    width: 20,
    of: (row) => instantOf(row) && `${chinaDate(instantOf(row))} ${chinaTime(instantOf(row))}`,
});

const columnsOf = (words, lessons, today) => [
    { header: words.worker, of: (row) => row.workerName },
    { header: words.course, of: (row) => row.courseTitle, width: 28 },
    { header: words.standing, of: (row) => words.standings[courseStandingOf(row, today)] },
    { header: words.assignedOn, of: (row) => row.assignedOn },
    { header: words.dueDate, of: (row) => row.dueDate },
    { header: words.done, of: (row) => doneCountOf(row), kind: 'count' },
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
    const rows = await rowsToExport(assignmentsIn(db, course.id), {
        max: MOST_ROWS,
        slim: ({ nameTerms, ...row }) => row,
    });
    const columns = columnsOf(words, lessons.filter(Boolean), chinaDate(clock.now()));
    return spreadsheetOf([{ name: words.sheet, columns, rows }]);
};

export const completionSheet = { who: 'employer', input: completionSheetInput, run };
