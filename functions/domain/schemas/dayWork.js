// The inputs of bookings, crew codes and the work record.
import { readCrewCode } from '../dayWork/crewCode.js';
import { LIMITS } from '../limits.js';
import { date, documentId, language, paragraph, readWith, v } from './fields.js';

export const bookInput = v.object({ jobId: documentId, language, fromTomorrow: v.optional(v.boolean()) });

// Without `from`, every day that can still be cancelled.
export const cancelBookingInput = v.object({
    contractId: documentId,
    from: v.optional(date),
    reason: v.optional(paragraph(LIMITS.reasonChars, { min: 0 }), ''),
});

export const oneJobInput = v.object({ jobId: documentId });

export const crewCodeInput = v.object({
    code: readWith(v.pipe(v.string(), v.maxLength(LIMITS.messageChars)), readCrewCode),
});

export const showRecordInput = v.object({ shown: v.boolean() });
