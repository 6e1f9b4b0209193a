// Reads results from the server as the screens do: as that person, through the app's own sources.
import { LIMITS } from '../../../functions/domain/limits.js';
import { figuresOf } from '../../../functions/domain/pay/figures.js';
import { chinaDate } from '../../../functions/domain/dates.js';
import { advancesOf } from '../../../src/services/advances.service.js';
import { employersOf } from '../../../src/services/crew.service.js';
import { linesOf, payslipsIn, runById } from '../../../src/services/payroll.service.js';
import { ownCompany } from '../../../src/services/session.service.js';
import { liveQuery } from '../../../src/services/sources.service.js';
import { unpaidTimesheetsOf } from '../../../src/services/wallet.service.js';

const EVERY_ROW = { limit: LIMITS.workersPerRun };

export const readRun = async ({ employer, workers }, runId) => {
    const run = await employer.read(runById(runId));
    const { status, totalFen, count } = run;
    const rows = await employer.read(status === 'draft' ? linesOf(run) : payslipsIn(run), EVERY_ROW);
    const payslips = rows
        .filter(({ payable = true }) => payable)
        .map(({ workerId, grossFen, advanceDeductFen, otherDeductFen, netFen, payoutStatus }) => [
            Object.keys(workers).find((name) => workers[name].uid === workerId),
            { grossFen, advanceDeductFen, otherDeductFen, netFen, payoutStatus },
        ]);
    return { status, totalFen, count, payslips: Object.fromEntries(payslips) };
};

// Oldest first.
export const readAdvances = async ({ advanceIds }, worker) =>
    (await worker.read(advancesOf(worker.uid), EVERY_ROW)).sort(
        (one, other) => advanceIds.indexOf(one.id) - advanceIds.indexOf(other.id),
    );

const countOwnPunches = async (worker) => {
    const punches = liveQuery('attendance', { where: [['workerId', '==', worker.uid]] });
    return (await worker.read(punches, EVERY_ROW)).filter(({ byServer }) => !byServer).length;
};

const readWorker = async (stage, worker) => {
    const { clock, payouts } = stage.world;
    const [crew] = await worker.read(employersOf(worker.uid));
    const unpaid = unpaidTimesheetsOf([crew]);
    const [timesheets, punches, advances] = await Promise.all([
        unpaid ? worker.read(unpaid) : [],
        countOwnPunches(worker),
        readAdvances(stage, worker),
    ]);
    const { earnedFen, owedFen, capFen } = figuresOf(crew, timesheets, chinaDate(clock.now()));
    const receivedFen = payouts.receivedBy(worker.uid);
    return {
        earnedFen,
        owedFen,
        capFen,
        receivedFen,
        punches,
        advances: advances.map(({ status }) => status),
    };
};

export const readBooks = async (stage) => {
    const { employer, workers } = stage;
    const { walletBalanceFen, heldFen } = await employer.read(ownCompany(employer.uid));
    const named = Object.entries(workers).map(async ([name, worker]) => [
        name,
        await readWorker(stage, worker),
    ]);
    return { balanceFen: walletBalanceFen, heldFen, workers: Object.fromEntries(await Promise.all(named)) };
};
