// What the operator sends.
import { compact } from '../identity/compact.js';
import { PHOTO_SLOTS } from '../identity/verification.js';
import { LIMITS } from '../limits.js';
import { refuse } from '../refusal.js';
import { toHalfWidth } from '../text.js';
import { idNumber, photoSlot, typedPhone } from './account.js';
import { date, documentId, line, readWith, reasonText, wholeNumber, z } from './fields.js';

export const MOST_LISTED = 1000;

export const DISPUTE_STATUSES = ['open', 'settled', 'withdrawn'];

export const STUCK_STATUSES = ['failed', 'pending'];

const limit = z._default(wholeNumber(1, MOST_LISTED), 50);

export const mailAddress = readWith(line(LIMITS.addressChars), (typed) => {
    const address = toHalfWidth(typed).replaceAll('。', '.').toLowerCase();
    return z.email().safeParse(address).success ? address : refuse('email-unreadable');
});

export const passcodeRequest = z.object({ email: mailAddress });

export const passcodeAttempt = z.extend(passcodeRequest, {
    passcode: readWith(line(LIMITS.nameChars), compact),
});

export const queueRequest = z.object({ kind: z.enum(Object.keys(PHOTO_SLOTS)), limit });

export const disputesRequest = z.object({ status: z.enum(DISPUTE_STATUSES), limit });

export const payoutsRequest = z.object({ status: z.enum(STUCK_STATUSES), limit });

export const reconciliationsRequest = z.object({ limit });

export const findingsRequest = z.object({ date, limit });

// `after` is the last entry of the page before.
export const auditRequest = z.object({
    kind: z.optional(z.enum(['action', 'look'])),
    uid: z.optional(documentId),
    after: z.optional(documentId),
});

export const accountSearch = z.object({ typed: line(LIMITS.nameChars, { min: 2 }) });

export const accountRequest = z.object({ uid: documentId });

export const suspension = z.object({ uid: documentId, suspended: z.boolean(), reason: reasonText });

export const takedown = z.object({ jobId: documentId, takenDown: z.boolean(), reason: reasonText });

export const photoRequest = z.object({ uid: documentId, slot: photoSlot });

// A decision names the submission that the operator looked at.
const decisionWith = (proof) => {
    const subject = { uid: documentId, submissionId: documentId };
    return z.discriminatedUnion('verdict', [
        z.object({ ...subject, verdict: z.literal('approve'), ...proof }),
        z.object({ ...subject, verdict: z.literal('reject'), reason: reasonText }),
    ]);
};

export const personDecision = decisionWith({ idNumber });

export const companyDecision = decisionWith({});

export const numberRebinding = z.object({ uid: documentId, phone: typedPhone, idNumber, reason: reasonText });
