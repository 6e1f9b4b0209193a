// Reminds one worker, or all who have not finished. Nobody is reminded of a course twice in a day.
import { remindInput } from '../../domain/schemas/training.js';
import { isAwaited } from '../../domain/training/assignments.js';
import { readTeachableCourse } from './ownCourse.js';
import { reviseAssignments, reviseWholeCourse } from './reviseAssignments.js';

const reminder = ({ assignment, today }) =>
    assignment && isAwaited(assignment, today) && { remindedOn: today };

const run = async (call, server) => {
    const course = await readTeachableCourse(call, server);
    const count = call.input.workerId
        ? await reviseAssignments(course.id, [call.input], reminder, server)
        : await reviseWholeCourse({ courseId: course.id, status: 'due' }, reminder, server);
    return { count };
};

export const remindOfCourse = { who: 'employer', verified: true, input: remindInput, run };
