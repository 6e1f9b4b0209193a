// The inputs of the wallet's calls. docs/pay.md lists their replies and refusals.
import { LIMITS } from '../limits.js';
import { refuse } from '../refusal.js';
import { toHalfWidth } from '../text.js';
import { amountFen, documentId, line, paragraph, readWith, reasonText, z } from './fields.js';

export const topUpInput = z.object({ amountFen });

export const advanceRequestInput = z.object({ employerId: documentId, amountFen, reason: reasonText });

export const advanceInput = z.object({ advanceId: documentId });

const note = z.optional(paragraph(LIMITS.reasonChars, { min: 0 }));

export const decisionInput = z.extend(advanceInput, { verdict: z.enum(['approve', 'reject']), note });

export const writeOffInput = z.extend(advanceInput, { note });

// A transfer is credited once for each reference, so every way of typing one must read the same.
const bankReference = readWith(line(LIMITS.addressChars), (typed) => {
    const reference = toHalfWidth(typed).replace(/[\s-]/g, '').toUpperCase();
    return /^[A-Z\d]{4,}$/.test(reference) ? reference : refuse('invalid');
});

// The operator's: a bank top-up or a return, and closing a payout that was paid another way.
export const bankTransferInput = z.object({ employerId: documentId, amountFen, reference: bankReference });

export const paidOutsideInput = z.object({ payoutId: documentId, proof: reasonText });
