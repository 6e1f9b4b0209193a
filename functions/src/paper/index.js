// PDFs and spreadsheets.
import { attendanceSheet } from './attendanceSheet.js';
import { contractPdf } from './contractPdf.js';
import { payslipPdf } from './payslipPdf.js';
import { proofOfWork } from './proof/proofOfWork.js';
import { wageLedger } from './wageLedger.js';

export default { downloads: { contractPdf, payslipPdf, proofOfWork, wageLedger, attendanceSheet } };
