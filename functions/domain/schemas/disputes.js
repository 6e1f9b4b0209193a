// Opening a dispute, adding to it and ending it.
import { RECORD_KINDS, REPORT_KINDS, VERDICTS } from '../disputes.js';
import { LIMITS } from '../limits.js';
import { date, documentId, paragraph, z } from './fields.js';

const text = paragraph(LIMITS.messageChars);

const subject = z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('shift'), id: documentId, crewId: documentId, date }),
    z.object({
        kind: z.enum([...RECORD_KINDS, ...REPORT_KINDS].filter((kind) => kind !== 'shift')),
        id: documentId,
    }),
]);

export const disputeOpening = z.object({ subject, text });

export const disputeInput = z.object({ disputeId: documentId });

export const disputeStatement = z.extend(disputeInput, { text });

export const disputeSettlement = z.extend(disputeStatement, { verdict: z.enum(VERDICTS) });
