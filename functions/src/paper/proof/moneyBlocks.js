// The money in a proof: what is still owed, each payslip, and each advance with its history.
import { formatYuan } from '../../../domain/money.js';
import { earningsIn } from '../../../domain/pay/trace.js';
import { amountLine, payslipBlocks, workLines } from '../payslipPdf.js';
import { momentOf } from '../words/index.js';
import { dotted, part } from './part.js';

export const owedBlocks = ({ parts, totalFen, earnings, waitingShifts, rejectedShifts }, words) => {
    const { owed } = words.proof;
    return part(
        'owed',
        [
            ...Object.entries(parts).map(([name, fen]) => fen !== 0 && amountLine(owed[name], fen)),
            amountLine(totalFen < 0 ? owed.byWorker : owed.byEmployer, Math.abs(totalFen), true),
            { note: owed.beforeDeductions },
            waitingShifts.length > 0 && { note: owed.waiting(waitingShifts.length) },
            rejectedShifts.length > 0 && { note: owed.rejected(rejectedShifts.length) },
            earnings.length > 0 && { heading: owed.unpaidWork },
            ...workLines(earnings, words),
        ],
        words,
    );
};

const advanceBlocks = ({ createdAt, reason, amountFen, history }, { proof }) => [
    amountLine(dotted(momentOf(createdAt), reason), amountFen),
    ...history.map((entry) => ({
        note: dotted(
            momentOf(entry.at),
            proof.events[entry.event],
            entry.amountFen && formatYuan(entry.amountFen),
            entry.note,
        ),
    })),
];

export const paymentBlocks = ({ payslips, advances }, words) => [
    ...(payslips.length === 0 ? part('payslips', [], words) : []),
    ...payslips.flatMap((payslip, index) => [
        { chapter: `${words.payslip} ${index + 1} / ${payslips.length}` },
        earningsIn(payslip).length > 1 && { note: words.proof.sharedPayslip },
        ...payslipBlocks(payslip, words),
    ]),
    ...part(
        'advances',
        advances.flatMap((advance) => advanceBlocks(advance, words)),
        words,
    ),
];
