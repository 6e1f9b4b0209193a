// What the operator sends.
import { PHOTO_SLOTS } from '../identity/verification.js';
import { idNumber, photoSlot, typedPhone } from './account.js';
import { documentId, reasonText, wholeNumber, z } from './fields.js';

export const queueRequest = z.object({
    kind: z.enum(Object.keys(PHOTO_SLOTS)),
    limit: z._default(wholeNumber(1, 1000), 50),
});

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
