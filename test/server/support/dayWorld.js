// An employer with a site, a verified seeker, and a way to post jobs that can be booked.
import { addCrew, signInAll } from '../../../bench/support/bulk.js';
import { newEmployer, newSeeker } from '../../../dev/actors/accounts.js';
import { postDayJob } from '../../../dev/actors/dayWork.js';
import { addSite } from '../../../dev/actors/sites.js';
import { seededRandom } from '../../../dev/seededRandom.js';
import { testWorld } from '../../support/testWorld.js';

export const day = (number) => `2027-03-0${number}`;

// Signing so many up takes long, so they are written as another employer's crew.
export const manySeekers = async (world, count) =>
    signInAll(
        world,
        await addCrew(world, { uid: 'another', companyName: '别家' }, { count, random: seededRandom(1) }),
    );

export const dayWorld = async (test, options) => {
    const world = await testWorld(test, { at: `${day(1)}T07:00`, ...options });
    const [employer, worker] = await Promise.all([newEmployer(world), newSeeker(world)]);
    const site = await addSite(employer);
    const post = (days, fields) => postDayJob(employer, site, { dates: days.map(day), ...fields });
    return { world, employer, worker, site, post };
};
