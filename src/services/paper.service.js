// PDFs and spreadsheets, which the server makes and the share sheet passes on.
import { sharedDownload } from './files.service.js';

const PDF = { extension: 'pdf', type: 'application/pdf' };
const SPREADSHEET = {
    extension: 'xlsx',
    type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

const paper =
    (action, { extension, type }) =>
    ({ name, ...input }, context) =>
        sharedDownload(action, type)({ ...input, fileName: `${name}.${extension}` }, context);

export const shareContract = paper('contractPdf', PDF);

export const sharePayslip = paper('payslipPdf', PDF);

export const shareProofOfWork = paper('proofOfWork', PDF);

export const shareWageLedger = paper('wageLedger', SPREADSHEET);

export const shareAttendanceSheet = paper('attendanceSheet', SPREADSHEET);

export const shareCompletionSheet = paper('completionSheet', SPREADSHEET);
