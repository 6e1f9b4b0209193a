// An employer with money and a site, and hired workers: name → the terms of their contract.
import { newEmployer, newSeeker } from '../../../dev/actors/accounts.js';
import { hire } from '../../../dev/actors/contracts.js';
import { topUp } from '../../../dev/actors/money.js';
import { addSite } from '../../../dev/actors/sites.js';

export const payCrew = async (world, terms, { balanceFen = 1_000_000 } = {}) => {
    const [employer, ...workers] = await Promise.all([
        newEmployer(world),
        ...Object.keys(terms).map((name) => newSeeker(world, { name })),
    ]);
    await Promise.all(workers.map((worker) => hire(world, employer, worker, terms[worker.name])));
    if (balanceFen > 0) {
        await topUp(world, employer, balanceFen);
    }
    return { employer, workers, site: await addSite(employer) };
};
