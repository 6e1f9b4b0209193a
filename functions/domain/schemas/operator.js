// What the operator sends.
import { compact } from '../identity/compact.js';
import { PHOTO_SLOTS } from '../identity/verification.js';
import { LIMITS } from '../limits.js';
import { refuse } from '../refusal.js';
import { toHalfWidth } from '../text.js';
import { idNumber, photoSlot, typedPhone } from './account.js';
import { date, documentId, line, readWith, reasonText, v, wholeNumber } from './fields.js';

export const MOST_LISTED = 1000;

export const DISPUTE_STATUSES = ['open', 'settled', 'withdrawn'];

export const STUCK_STATUSES = ['failed', 'pending'];

const limit = v.optional(wholeNumber(1, MOST_LISTED), 50);

export const mailAddress = readWith(line(LIMITS.addressChars), (typed) => {
    const address = toHalfWidth(typed).replaceAll('。', '.').toLowerCase();
    return v.is(v.pipe(v.string(), v.email()), address) ? address : refuse('email-unreadable');
});

export const passcodeRequest = v.object({ email: mailAddress });

export const passcodeAttempt = v.object({
    ...passcodeRequest.entries,
    passcode: readWith(line(LIMITS.nameChars), compact),
});

export const queueRequest = v.object({ kind: v.picklist(Object.keys(PHOTO_SLOTS)), limit });

export const disputesRequest = v.object({ status: v.picklist(DISPUTE_STATUSES), limit });

export const payoutsRequest = v.object({ status: v.picklist(STUCK_STATUSES), limit });

export const reconciliationsRequest = v.object({ limit });

export const findingsRequest = v.object({ date, limit });

// `after` is the last entry of the page before.
export const auditRequest = v.object({
    kind: v.optional(v.picklist(['action', 'look'])),
    uid: v.optional(documentId),
    after: v.optional(documentId),
});

export const accountSearch = v.object({ typed: line(LIMITS.nameChars, { min: 2 }) });

export const accountRequest = v.object({ uid: documentId });

export const suspension = v.object({ uid: documentId, suspended: v.boolean(), reason: reasonText });

export const takedown = v.object({ jobId: documentId, takenDown: v.boolean(), reason: reasonText });

export const photoRequest = v.object({ uid: documentId, slot: photoSlot });

// A decision names the submission that the operator looked at.
const decisionWith = (proof) => {
    const subject = { uid: documentId, submissionId: documentId };
    return v.variant('verdict', [
        v.object({ ...subject, verdict: v.literal('approve'), ...proof }),
        v.object({ ...subject, verdict: v.literal('reject'), reason: reasonText }),
    ]);
};

export const personDecision = decisionWith({ idNumber });

export const companyDecision = decisionWith({});

export const numberRebinding = v.object({ uid: documentId, phone: typedPhone, idNumber, reason: reasonText });
