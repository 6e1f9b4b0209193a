// Counts a completed lesson towards its course, once, at the server's time.
import { reviseAssignments } from './reviseAssignments.js';

const run = async ({ before, after: progress }, server) => {
    if (progress?.completed && !before?.completed) {
        const completion = ({ assignment }) =>
            assignment && { doneAt: { [progress.lessonId]: server.clock.now(), ...assignment.doneAt } };
        await reviseAssignments(progress.courseId, [progress], completion, server);
    }
};

export const followProgress = { on: 'written', document: 'progress/{progressId}', run };
