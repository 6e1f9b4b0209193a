// A hired worker's phone, some metres north of a site with a radius of 100 m.
import { newEmployer, newSeeker } from '../../../dev/actors/accounts.js';
import { hire } from '../../../dev/actors/contracts.js';
import { metresNorthOf, SHENZHEN } from '../../../dev/actors/places.js';
import { addSite } from '../../../dev/actors/sites.js';
import { storedRows } from '../../support/stored.js';

export const standing = (metres, changes) => ({
    position: { ...metresNorthOf(SHENZHEN, metres), accuracyM: 10, mocked: false, ...changes },
});

export const atWork = async ({ world, newPhone }, metres) => {
    const [employer, worker] = await Promise.all([newEmployer(world), newSeeker(world)]);
    const site = await addSite(employer);
    const { crewId } = await hire(world, employer, worker, {
        payType: 'hourly',
        wageFen: 2500,
        startDate: '2027-03-01',
    });
    return {
        employer,
        worker,
        site,
        crewId,
        phone: await newPhone({ as: worker, handset: standing(metres) }),
    };
};

export const punchRecords = async (world) =>
    (await storedRows(world, 'attendance')).sort(
        (one, other) => one.at - other.at || one.byServer - other.byServer,
    );
