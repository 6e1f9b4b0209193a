// From gross to net: other deductions come off first, then advances, oldest first, as far as the rest allows.
import { totalOf } from './earnings.js';

// A `mend` makes good the wage of a date that is paid already.
export const ADDITION_KINDS = ['overtime', 'allowance', 'bonus', 'mend'];

export const DEDUCTION_KINDS = ['tax', 'insurance', 'board', 'absence', 'overpaid', 'other'];

// What many workers can be given at once. A day's wage is mended for one.
export const SHARED_KINDS = {
    additions: ADDITION_KINDS.filter((kind) => kind !== 'mend'),
    deductions: DEDUCTION_KINDS,
};

export const netOf = ({ workFen, additions, deductions }, owedAdvances) => {
    const grossFen = workFen + totalOf(additions);
    const otherDeductFen = totalOf(deductions);
    let netFen = Math.max(0, grossFen - otherDeductFen);
    const repayments = [];
    for (const owed of owedAdvances) {
        const amountFen = Math.min(owed.amountFen, netFen);
        if (amountFen > 0) {
            repayments.push({ ...owed, amountFen });
            netFen -= amountFen;
        }
    }
    return { grossFen, otherDeductFen, advanceDeductFen: totalOf(repayments), netFen, repayments };
};

export const owedAfter = (owedAdvances, repayments) =>
    owedAdvances
        .map((owed) => ({
            ...owed,
            amountFen:
                owed.amountFen - totalOf(repayments.filter(({ advanceId }) => advanceId === owed.advanceId)),
        }))
        .filter(({ amountFen }) => amountFen > 0);
