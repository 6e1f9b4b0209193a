// A world with an employer, their course and, on request, workers.
import { newEmployer, newSeeker } from '../../../dev/actors/accounts.js';
import { hire } from '../../../dev/actors/contracts.js';
import { addCourse } from '../../../dev/actors/training.js';
import { testWorld } from '../../support/testWorld.js';

export const trainingWorld = async (test) => {
    const world = await testWorld(test);
    const boss = await newEmployer(world);
    const newWorker = async (name, terms) => {
        const worker = await newSeeker(world, { name });
        return { ...worker, ...(await hire(world, boss, worker, terms)) };
    };
    return { world, boss, course: await addCourse(boss), newWorker };
};
