// Opening a dispute, adding to it and ending it.
import { RECORD_KINDS, REPORT_KINDS, VERDICTS } from '../disputes.js';
import { LIMITS } from '../limits.js';
import { date, documentId, paragraph, v } from './fields.js';

const text = paragraph(LIMITS.messageChars);

const subject = v.variant('kind', [
    v.object({ kind: v.literal('shift'), id: documentId, crewId: documentId, date }),
    v.object({
        kind: v.picklist([...RECORD_KINDS, ...REPORT_KINDS].filter((kind) => kind !== 'shift')),
        id: documentId,
    }),
]);

export const disputeOpening = v.object({ subject, text });

export const disputeInput = v.object({ disputeId: documentId });

export const disputeStatement = v.object({ ...disputeInput.entries, text });

export const disputeSettlement = v.object({ ...disputeStatement.entries, verdict: v.picklist(VERDICTS) });
