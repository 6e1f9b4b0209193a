// The commit that makes a claimed run final: it holds the total, queues the payouts and ends the turn.
import { chinaDate } from '../../../domain/dates.js';
import { sumOf, sumsOf } from '../../../domain/numbers.js';
import { fundPay } from '../../wallet/jobHolds/fundPay.js';
import { readWallet } from '../../wallet/ledger.js';
import { queuePayoutJob } from '../../wallet/payouts/queueJob.js';
import { askForRecount } from '../record/dueRecord.js';
import { readParts, runRefOf } from '../runRecords.js';
import { inTurn, turnRefOf } from './turns.js';

export const holdTotal = async (turn, run, server) => {
    const { id: runId, periodStart, periodEnd, count, totalFen: amountFen, automatic } = run;
    const parts = await readParts(run, 'claimed', server);
    const [draws, paydays] = ['draws', 'paydays'].map((name) =>
        sumsOf(parts.flatMap(({ sums }) => Object.entries(sums[name]))),
    );

    return inTurn(turn, server, async (transaction) => {
        const [wallet] = await Promise.all([
            readWallet(transaction, run.employerId, server),
            askForRecount(transaction, turn, { automatic, paydays }, server),
        ]);
        if (amountFen > 0) {
            const cause = { runId, periodStart, periodEnd, count };
            fundPay(transaction, wallet, { ...cause, key: runId, amountFen, draws }, server);
        }
        const confirmedAt = server.clock.now();
        const lateFen = sumOf(Object.entries(paydays), ([payday, fen]) =>
            payday < chinaDate(confirmedAt) ? fen : 0,
        );
        const changes = {
            status: 'paying',
            confirmedAt,
            companyName: wallet.companyName,
            lateFen,
            onTimeFen: Math.max(0, sumOf(parts, ({ sums }) => sums.wagesFen) - lateFen),
        };
        transaction.update(runRefOf(runId, server), changes);
        queuePayoutJob(transaction, { runId }, server);
        transaction.delete(turnRefOf(turn, server));
        return { ...run, ...changes };
    });
};
