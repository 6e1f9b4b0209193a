// The verbs of attendance and contracts.
import { correct, punch, review, tally, work } from '../../../../dev/actors/attendance.js';
import { endEmployment, recontract } from '../../../../dev/actors/contracts.js';
import { crewIdOf } from '../../../../functions/domain/crew.js';
import { chinaInstant } from '../../../../functions/domain/dates.js';
import { idFrom } from '../../../../functions/src/core/documents.js';
import { moveClock } from '../stage.js';

export const WORK_VERBS = {
    async punch({ workers, site }, { worker, type, id, ...facts }) {
        const { status } = await punch(workers[worker], site, type, {
            ...facts,
            ...(id && { id: idFrom(id) }),
        });
        return () => ({ status });
    },

    async work({ world, workers, site }, { worker, dates, from, to }) {
        moveClock(world, chinaInstant(dates[0], from));
        await work(
            world,
            [worker].flat().map((name) => workers[name]),
            site,
            { dates, from, to },
        );
    },

    async review({ employer, workers }, { worker, date, verdict }) {
        await review(employer, workers[worker], { date, verdict });
    },

    async correct({ employer, workers }, { worker, date, out }) {
        const outAt = typeof out === 'string' ? chinaInstant(date, out) : out;
        await correct(employer, workers[worker], { date, outAt });
    },

    async pieces({ employer, workers }, { worker, date, count }) {
        await tally(employer, workers[worker], { date, count });
    },

    async recontract({ world, employer, workers }, { worker, ...terms }) {
        await recontract(world, employer, workers[worker], terms);
    },

    async end({ employer, workers }, { worker, lastDate }) {
        await endEmployment(employer, crewIdOf(employer.uid, workers[worker].uid), lastDate);
    },
};
