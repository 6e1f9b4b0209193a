// The inputs of contracts and employments.
import { CONTRACT_KINDS, PAY_CYCLES } from '../contracts/kinds.js';
import { endOfTerm } from '../contracts/prefill.js';
import { PAY_TYPES } from '../crew.js';
import { optionsOf } from '../jobs/options.js';
import { LIMITS } from '../limits.js';
import { refuse } from '../refusal.js';
import {
    date,
    documentId,
    language,
    line,
    paragraph,
    readWith,
    reasonText,
    time,
    v,
    wageFen,
    wholeNumber,
} from './fields.js';

export const LAST_PAYDAYS = { month: 28, week: 7 };

const LONGEST_TERM_YEARS = 10;
const EXTRA_TERMS_CHARS = 1000;

const VALUES = {
    kind: v.picklist(Object.keys(CONTRACT_KINDS)),
    language,
    jobTitle: line(LIMITS.nameChars),
    workplace: line(LIMITS.addressChars),
    shiftStart: time,
    shiftEnd: time,
    payType: v.picklist(PAY_TYPES),
    wageFen,
    monthStartDay: wholeNumber(1, 28),
    payCycle: v.picklist(PAY_CYCLES),
    payday: v.nullish(wholeNumber(1, LAST_PAYDAYS.month)),
    payAtCheckOut: v.optional(v.boolean()),
    startDate: date,
    endDate: date,
    extraTerms: v.optional(paragraph(EXTRA_TERMS_CHARS, { min: 0 })),
};

const paySuitsKind = ({ kind, payType, payCycle }) => {
    const { payTypes, payCycles } = CONTRACT_KINDS[kind];
    if (!payTypes.includes(payType)) {
        refuse('not-for-template', { field: 'payType' });
    }
    if (!payCycles.includes(payCycle)) {
        refuse('not-for-template', { field: 'payCycle' });
    }
};

const paydayIsInCycle = ({ payCycle, payday }) => {
    if (payCycle !== 'day' && !(payday && payday <= LAST_PAYDAYS[payCycle])) {
        refuse('required', { field: 'payday' });
    }
};

const termIsSound = ({ startDate, endDate }) => {
    if (endDate < startDate) {
        refuse('term-backwards', { field: 'endDate' });
    }
    if (endDate > endOfTerm(startDate, 12 * LONGEST_TERM_YEARS)) {
        refuse('term-too-long', { field: 'endDate', years: LONGEST_TERM_YEARS });
    }
};

const contractTo = (recipients) =>
    readWith(v.object({ ...recipients, ...VALUES }), (input) => {
        [paySuitsKind, paydayIsInCycle, termIsSound].forEach((check) => check(input));
        const payday = input.payCycle === 'day' ? null : input.payday;
        const { payAtCheckOut } = optionsOf(input);
        return { ...input, payday, payAtCheckOut, extraTerms: input.extraTerms ?? '' };
    });

export const offerInput = contractTo({
    jobId: documentId,
    applicationIds: v.pipe(v.array(documentId), v.minLength(1), v.maxLength(LIMITS.applicantsAtOnce)),
});

export const newTermsInput = contractTo({ crewId: documentId });

export const contractInput = v.object({ contractId: documentId });

export const signInput = v.object({
    contractId: documentId,
    docHash: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
    // A PNG, as a data address.
    signature: v.string(),
});

export const declineInput = v.object({ contractId: documentId, reason: reasonText });

export const endEmploymentInput = v.object({
    crewId: documentId,
    lastDate: date,
    reason: v.optional(paragraph(LIMITS.reasonChars, { min: 0 })),
});
