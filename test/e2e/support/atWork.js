// A hired worker's phone, some metres north of a site with a radius of 100 m.
import { metresNorthOf, SHENZHEN } from '../../../dev/actors/places.js';
import { storedRows } from '../../support/stored.js';
import { workplace } from '../../support/workplace.js';

export const standing = (metres, changes) => ({
    position: { ...metresNorthOf(SHENZHEN, metres), accuracyM: 10, mocked: false, ...changes },
});

export const atWork = async ({ world, newPhone }, metres) => {
    const work = await workplace(world, {});
    return { ...work, phone: await newPhone({ as: work.worker, handset: standing(metres) }) };
};

export const punchRecords = async (world) =>
    (await storedRows(world, 'attendance')).sort(
        (one, other) => one.at - other.at || one.byServer - other.byServer,
    );
