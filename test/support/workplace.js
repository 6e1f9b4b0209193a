// A verified employer with one site, and a hired worker for each of `terms`.
import { newEmployer, newSeeker } from '../../dev/actors/accounts.js';
import { hire } from '../../dev/actors/contracts.js';
import { addSite } from '../../dev/actors/sites.js';
import { figuresOf } from '../../functions/domain/pay/figures.js';
import { storedDoc } from './stored.js';

export const workplace = async (world, ...terms) => {
    const employer = await newEmployer(world);
    const site = await addSite(employer);
    const workers = [];
    for (const { name, ...own } of terms) {
        const worker = await newSeeker(world, { name });
        const { crewId } = await hire(world, employer, worker, {
            payType: 'hourly',
            wageFen: 2500,
            startDate: '2027-03-01',
            ...own,
        });
        workers.push({ ...worker, crewId });
    }
    return { employer, site, workers, worker: workers[0] };
};

// All that payroll would find unpaid.
export const unpaidFenOf = async (world, { crewId }) => {
    const crew = await storedDoc(world, `crew/${crewId}`);
    const sheets = crew.unpaidMonths.map((month) => storedDoc(world, `timesheets/${crewId}_${month}`));
    return figuresOf(crew, await Promise.all(sheets), crew.lastDate).earnedFen;
};
