// An assignment: where one worker stands in one course. Its status is 'due', 'completed' or 'withdrawn'.
import { addDays, laterOf } from '../dates.js';

const DAYS_TO_CATCH_UP = 7;

export const assignmentIdOf = (courseId, workerId) => `${courseId}_${workerId}`;

export const isAwaited = ({ status, archived, lessonIds, lastDate }, today) =>
    status === 'due' && !archived && lessonIds.length > 0 && lastDate >= today;

export const doneCountOf = ({ lessonIds, doneAt }, alsoDone = []) =>
    lessonIds.filter((id) => id in doneAt || alsoDone.includes(id)).length;

// What people are told: 'completed', 'withdrawn', 'left', 'overdue' or 'due'.
export const courseStandingOf = ({ status, lastDate, dueDate }, today) => {
    if (status !== 'due') {
        return status;
    }
    if (lastDate < today) {
        return 'left';
    }
    return dueDate < today ? 'overdue' : 'due';
};

// The status follows from the lessons done, unless the course was withdrawn from the worker.
const withStatus = (assignment) => {
    const { status, lessonIds, doneAt } = assignment;
    const done = lessonIds.length > 0 && doneCountOf(assignment) === lessonIds.length;
    const earned = done ? 'completed' : 'due';
    return {
        ...assignment,
        status: status === 'withdrawn' ? status : earned,
        completedAt: done ? Math.max(...lessonIds.map((id) => doneAt[id])) : null,
    };
};

// The ids are sorted, so that reordering lessons rewrites nobody's assignment.
export const courseFactsOf = ({ title, archived, lessonIds }) => ({
    courseTitle: title,
    archived,
    lessonIds: [...lessonIds].sort(),
});

export const inStepWith = (course, assignment) => withStatus({ ...assignment, ...courseFactsOf(course) });

// A course that is awaited again (restored, with a new lesson, or after a rehire) must not be overdue at once.
export const catchingUp = (assignment, changes, today) =>
    !isAwaited(assignment, today) && isAwaited(withStatus({ ...assignment, ...changes }), today)
        ? { ...changes, dueDate: laterOf(assignment.dueDate, addDays(today, DAYS_TO_CATCH_UP)) }
        : changes;

// What a change tells the worker, if anything.
export const alertKindFor = (before, after, today) => {
    if (!isAwaited(after, today)) {
        return null;
    }
    if (before.status === 'completed') {
        return 'course-extended';
    }
    if (!isAwaited(before, today) || before.dueDate !== after.dueDate) {
        return 'course-assigned';
    }
    return before.remindedOn === after.remindedOn ? null : 'course-reminder';
};
