// The inputs of PDFs and spreadsheets.
import { refuse } from '../refusal.js';
import { documentId, language, month, readWith, v } from './fields.js';

export const payslipPdfInput = v.object({ payslipId: documentId, language });

// One run, or every run whose period ends in a month.
export const wageLedgerInput = readWith(
    v.object({ runId: v.optional(documentId), month: v.optional(month), language }),
    (input) => (Boolean(input.runId) === Boolean(input.month) ? refuse('invalid') : input),
);

export const attendanceSheetInput = v.object({ month, language });

export const proofOfWorkInput = v.object({ contractId: documentId, language });
