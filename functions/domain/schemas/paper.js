// The inputs of PDFs and spreadsheets.
import { refuse } from '../refusal.js';
import { documentId, language, month, readWith, z } from './fields.js';

export const payslipPdfInput = z.object({ payslipId: documentId, language });

// One run, or every run whose period ends in a month.
export const wageLedgerInput = readWith(
    z.object({ runId: z.optional(documentId), month: z.optional(month), language }),
    (input) => (Boolean(input.runId) === Boolean(input.month) ? refuse('invalid') : input),
);

export const attendanceSheetInput = z.object({ month, language });

export const proofOfWorkInput = z.object({ contractId: documentId, language });
