// The inputs of bookings, crew codes and the work record.
import { readCrewCode } from '../dayWork/crewCode.js';
import { LIMITS } from '../limits.js';
import { documentId, language, paragraph, readWith, z } from './fields.js';

export const bookInput = z.object({ jobId: documentId, language, fromTomorrow: z.optional(z.boolean()) });

export const cancelBookingInput = z.object({
    contractId: documentId,
    reason: z._default(paragraph(LIMITS.reasonChars, { min: 0 }), ''),
});

export const oneJobInput = z.object({ jobId: documentId });

export const crewCodeInput = z.object({
    code: readWith(z.string().check(z.maxLength(LIMITS.messageChars)), readCrewCode),
});

export const showRecordInput = z.object({ shown: z.boolean() });
