// The inputs of payroll's calls. docs/pay.md lists their replies and refusals.
import { daysBetween } from '../dates.js';
import { LIMITS } from '../limits.js';
import { ADDITION_KINDS, DEDUCTION_KINDS, SHARED_KINDS } from '../pay/net.js';
import { refuse } from '../refusal.js';
import { amountFen, date, documentId, readWith, reasonText, v, wholeNumber } from './fields.js';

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

const workerIds = v.pipe(v.array(documentId), v.minLength(1), v.maxLength(LIMITS.workersPerRun));

// With neither a site nor workers, the run selects everyone.
export const draftInput = readWith(
    v.object({
        periodStart: date,
        periodEnd: date,
        siteId: v.optional(documentId),
        workerIds: v.optional(workerIds),
    }),
    checkPeriod,
);

export const additionInput = readWith(
    v.object({ kind: v.picklist(ADDITION_KINDS), amountFen, reason: reasonText, date: v.nullish(date) }),
    (addition) => {
        if (addition.kind !== 'mend') {
            return { ...addition, date: null };
        }
        return addition.date ? addition : refuse('required', { field: 'date' });
    },
);

const itemOf = (kinds) => v.object({ kind: v.picklist(kinds), amountFen, reason: reasonText });

export const deductionInput = itemOf(DEDUCTION_KINDS);

const items = (item) => v.pipe(v.array(item), v.maxLength(LIMITS.itemsPerPayslip));

export const runInput = v.object({ runId: documentId });

export const lineInput = v.object({ ...runInput.entries, workerId: documentId });

const lineItems = v.object({ additions: items(additionInput), deductions: items(deductionInput) });

// `shown` holds the items that the edit started from.
export const editLineInput = v.object({
    ...lineInput.entries,
    ...lineItems.entries,
    shown: v.optional(lineItems),
});

// One item for many of a draft's lines.
export const sharedItemInput = v.variant(
    'list',
    Object.entries(SHARED_KINDS).map(([list, kinds]) =>
        v.object({ ...runInput.entries, list: v.literal(list), item: itemOf(kinds), workerIds }),
    ),
);

// `revision` is that of the run on the screen, so that what is confirmed is what was shown.
export const confirmInput = v.object({
    ...runInput.entries,
    revision: wholeNumber(1, Number.MAX_SAFE_INTEGER),
});
