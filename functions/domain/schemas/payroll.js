// The inputs of payroll's calls. docs/pay.md lists their replies and refusals.
import { daysBetween } from '../dates.js';
import { LIMITS } from '../limits.js';
import { ADDITION_KINDS, DEDUCTION_KINDS } from '../pay/net.js';
import { refuse } from '../refusal.js';
import { amountFen, date, documentId, readWith, reasonText, wholeNumber, z } from './fields.js';

const checkPeriod = (draft) => {
    const days = daysBetween(draft.periodStart, draft.periodEnd) + 1;
    if (days < 1) {
        refuse('period-backwards', { field: 'periodEnd' });
    }
    if (days > LIMITS.periodDays) {
        refuse('period-too-long', { field: 'periodEnd', max: LIMITS.periodDays });
    }
    return draft.siteId && draft.workerIds ? refuse('invalid', { field: 'siteId' }) : draft;
};

// With neither a site nor workers, the run selects everyone.
export const draftInput = readWith(
    z.object({
        periodStart: date,
        periodEnd: date,
        siteId: z.optional(documentId),
        workerIds: z.optional(z.array(documentId).check(z.minLength(1), z.maxLength(LIMITS.workersPerRun))),
    }),
    checkPeriod,
);

export const additionInput = readWith(
    z.object({ kind: z.enum(ADDITION_KINDS), amountFen, reason: reasonText, date: z.nullish(date) }),
    (addition) => {
        if (addition.kind !== 'mend') {
            return { ...addition, date: null };
        }
        return addition.date ? addition : refuse('required', { field: 'date' });
    },
);

export const deductionInput = z.object({ kind: z.enum(DEDUCTION_KINDS), amountFen, reason: reasonText });

const items = (item) => z.array(item).check(z.maxLength(LIMITS.itemsPerPayslip));

export const runInput = z.object({ runId: documentId });

export const lineInput = z.extend(runInput, { workerId: documentId });

export const editLineInput = z.extend(lineInput, {
    additions: items(additionInput),
    deductions: items(deductionInput),
});

// `revision` is that of the run on the screen, so that what is confirmed is what was shown.
export const confirmInput = z.extend(runInput, { revision: wholeNumber(1, Number.MAX_SAFE_INTEGER) });
