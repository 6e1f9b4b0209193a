// The inputs of the wallet's calls. docs/pay.md lists their replies and refusals.
import { LIMITS } from '../limits.js';
import { refuse } from '../refusal.js';
import { toHalfWidth } from '../text.js';
import { amountFen, documentId, line, paragraph, readWith, reasonText, v } from './fields.js';

export const topUpInput = v.object({ amountFen });

export const advanceRequestInput = v.object({ employerId: documentId, amountFen, reason: reasonText });

export const advanceInput = v.object({ advanceId: documentId });

const note = v.optional(paragraph(LIMITS.reasonChars, { min: 0 }));

export const decisionInput = v.object({
    ...advanceInput.entries,
    verdict: v.picklist(['approve', 'reject']),
    note,
});

export const writeOffInput = v.object({ ...advanceInput.entries, note });

// A transfer is credited once for each reference, so every way of typing one must read the same.
const bankReference = readWith(line(LIMITS.addressChars), (typed) => {
    const reference = toHalfWidth(typed).replace(/[\s-]/g, '').toUpperCase();
    return /^[A-Z\d]{4,}$/.test(reference) ? reference : refuse('invalid');
});

export const payoutInput = v.object({ payoutId: documentId });

// The operator's: a bank top-up or a return, and closing or resuming a payout.
export const bankTransferInput = v.object({ employerId: documentId, amountFen, reference: bankReference });

export const paidOutsideInput = v.object({ ...payoutInput.entries, proof: reasonText });

export const resumePayoutInput = v.object({ ...payoutInput.entries, reason: reasonText });
