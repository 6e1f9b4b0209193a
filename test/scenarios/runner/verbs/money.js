// The verbs of the wallet, advances and payroll.
import * as money from '../../../../dev/actors/money.js';
import { refuse } from '../../../../functions/domain/refusal.js';
import { advanceById } from '../../../../src/services/advances.service.js';
import { readAdvances, readBooks, readRun } from '../readBack.js';

const LATEST = Symbol('the latest draft');

const statusOf = (person, advance) => async () => ({
    status: (await person.read(advanceById(advance.id))).status,
});

// Adding or deducting nothing is no item at all.
const itemsOf = (amountFen = 0) => (amountFen === 0 ? [] : [{ amountFen }]);

const draft = async (stage, { name = LATEST, period, workers: chosen, add, deduct }) => {
    const { employer, workers, drafts } = stage;
    const edits = Object.keys({ ...add, ...deduct }).map((worker) => ({
        worker: workers[worker],
        additions: itemsOf(add[worker]),
        deductions: itemsOf(deduct[worker]),
    }));
    const run = await money.draft(employer, {
        period,
        workers: chosen?.map((worker) => workers[worker]),
        edits,
    });
    drafts.set(name, run).set(LATEST, run);
    return run;
};

const confirm = async (stage, run) => {
    await money.confirm(stage.employer, run);
    stage.confirmedIds.add(run.id);
    return () => readRun(stage, run.id);
};

export const MONEY_VERBS = {
    async topUp({ world, employer }, { amountFen }) {
        await money.topUp(world, employer, amountFen);
    },

    provider({ world, workers }, { worker, answers }) {
        world.payouts.script(workers[worker].uid, answers);
    },

    async advance({ employer, workers, advanceIds }, { worker, amountFen }) {
        const advance = await money.requestAdvance(workers[worker], employer, amountFen);
        advanceIds.push(advance.id);
        return statusOf(workers[worker], advance);
    },

    async decide(stage, { worker, verdict }) {
        const advance = (await readAdvances(stage, stage.workers[worker])).at(-1);
        // A refusal, since inside `together` a decision may come before its request.
        if (!advance) {
            refuse('not-found', { cause: `${worker} has asked for no advance` });
        }
        await money.decideAdvance(stage.employer, advance, verdict);
        return statusOf(stage.employer, advance);
    },

    async draft(stage, keys) {
        const { id } = await draft(stage, keys);
        return () => readRun(stage, id);
    },

    confirm(stage, { name }) {
        const run = stage.drafts.get(name ?? LATEST);
        if (!run) {
            throw new Error(name ? `no draft is named "${name}"` : 'there is no draft');
        }
        return confirm(stage, run);
    },

    run: async (stage, keys) => confirm(stage, await draft(stage, keys)),

    async retry(stage) {
        await money.retry(stage.world, stage.employer);
        const runId = [...stage.confirmedIds].at(-1);
        return () => runId && readRun(stage, runId);
    },

    check: (stage) => () => readBooks(stage),
};
