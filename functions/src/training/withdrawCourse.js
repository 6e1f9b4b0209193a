// Takes a worker off a course that they have not finished. Their progress is kept, should it be assigned again.
import { traineeInput } from '../../domain/schemas/training.js';
import { readOwnCourse } from './ownCourse.js';
import { reviseAssignments } from './reviseAssignments.js';

const withdrawal = ({ assignment }) => assignment?.status === 'due' && { status: 'withdrawn' };

const run = async (call, server) => {
    const course = await readOwnCourse(call, server);
    await reviseAssignments(course.id, [call.input], withdrawal, server);
};

export const withdrawCourse = { who: 'employer', input: traineeInput, run };
