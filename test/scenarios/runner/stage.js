// The people and the site of a scenario, made through the real calls, and the clock that it moves.
import pMap from 'p-map';
import { newEmployer, newSeeker } from '../../../dev/actors/accounts.js';
import { hire } from '../../../dev/actors/contracts.js';
import { topUp } from '../../../dev/actors/money.js';
import { addSite } from '../../../dev/actors/sites.js';
import { chinaDate, chinaInstant, chinaTime } from '../../../functions/domain/dates.js';

const HIRES_AT_ONCE = 8;

export const setStage = async (world, { start, balanceFen, radiusM, workers }) => {
    // A contract that began before the story is signed by its own first day.
    const firstDays = Object.values(workers).flatMap(({ startDate }) => startDate ?? []);
    world.clock.stopAt(Math.min(start, ...firstDays.map((date) => chinaInstant(date))));

    const employer = await newEmployer(world);
    const hired = async ([name, terms]) => {
        const worker = await newSeeker(world, { name });
        await hire(world, employer, worker, { startDate: chinaDate(start), ...terms });
        return [name, worker];
    };
    const site = await addSite(employer, { radiusM });
    const crew = await pMap(Object.entries(workers), hired, {
        concurrency: HIRES_AT_ONCE,
        stopOnError: false,
    });
    world.clock.stopAt(start);
    if (balanceFen > 0) {
        await topUp(world, employer, balanceFen);
    }
    return {
        world,
        employer,
        site,
        workers: Object.fromEntries(crew),
        drafts: new Map(),
        // While the clock stands still, only the order of the replies tells which came first.
        confirmedIds: new Set(),
        advanceIds: [],
    };
};

const written = (instant) => `${chinaDate(instant)}T${chinaTime(instant)}`;

export const moveClock = ({ clock }, instant) => {
    if (instant < clock.now()) {
        throw new Error(
            `the clock stands at ${written(clock.now())}, and cannot go back to ${written(instant)}`,
        );
    }
    clock.stopAt(instant);
};
