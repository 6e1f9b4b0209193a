// Holds the money for a run or an advance: out of its jobs' held wages first, and the rest from the balance.
import { fundingOf } from '../../../domain/pay/jobHolds.js';
import { moveMoney } from '../ledger.js';

export const fundPay = (transaction, wallet, { key, amountFen, draws, ...cause }, server) => {
    const { drawn, fromBalanceFen, jobHolds } = fundingOf(wallet, amountFen, draws);
    const entries = [
        ...drawn.map((draw) => ({ ...cause, ...draw, kind: 'job-draw', key: `${key} ${draw.jobId}` })),
        { ...cause, kind: 'hold', key, amountFen: fromBalanceFen },
    ];
    moveMoney(transaction, wallet, entries, server, drawn.length > 0 && { jobHolds });
};
