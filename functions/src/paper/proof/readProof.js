// Everything on record about one employment, as it stood at one moment.
import { timesheetIdOf } from '../../../domain/crew.js';
import { chinaDate, datesFrom, earlierOf, monthOf } from '../../../domain/dates.js';
import { earningsUnder } from '../../../domain/dayWork/stillOwed.js';
import { LIMITS } from '../../../domain/limits.js';
import { earningsIn } from '../../../domain/pay/trace.js';
import { termsReplacedFrom } from '../../../domain/contracts/terms.js';
import { refuse } from '../../../domain/refusal.js';
import { readDocs, rowsOf } from '../../core/documents.js';

const readIn = async (transaction, { id, crewId, employerId, workerId }, { db, clock }) => {
    const [employment, crew] = await readDocs(transaction, [
        db.doc(`employments/${id}`),
        db.doc(`crew/${crewId}`),
    ]);
    const { startDate, endDate } = employment;
    const ofPair = (name) =>
        db.collection(name).where('employerId', '==', employerId).where('workerId', '==', workerId);
    const inOrderOf = async (field, query) => {
        const rows = rowsOf(await transaction.get(query.limit(LIMITS.proofRecords + 1)));
        return rows.length > LIMITS.proofRecords
            ? refuse('proof-too-large', { max: LIMITS.proofRecords })
            : rows.sort((one, other) => one[field] - other[field]);
    };
    const months = new Set(datesFrom(startDate, earlierOf(endDate, chinaDate(clock.now()))).map(monthOf));
    const [timesheets, punches, allPayslips, allAdvances] = await Promise.all([
        readDocs(
            transaction,
            [...months].map((month) => db.doc(`timesheets/${timesheetIdOf(crewId, month)}`)),
        ),
        inOrderOf('at', ofPair('attendance').where('date', '>=', startDate).where('date', '<=', endDate)),
        inOrderOf('createdAt', ofPair('payslips')),
        inOrderOf('createdAt', ofPair('advances')),
    ]);

    // A payslip with no work on it, such as a bonus, goes with the last contract to have begun.
    const payslips = allPayslips.filter((payslip) =>
        earningsIn(payslip).length > 0
            ? earningsUnder(id, payslip).length > 0
            : termsReplacedFrom(crew, payslip.periodEnd).employmentId === id,
    );
    const deducted = payslips.flatMap(({ repayments }) => repayments.map(({ advanceId }) => advanceId));
    const advances = allAdvances.filter(
        (advance) => advance.employmentId === id || deducted.includes(advance.id),
    );
    return { employment, timesheets: timesheets.filter(Boolean), punches, payslips, advances };
};

export const readProof = (contract, server) =>
    server.db.runTransaction((transaction) => readIn(transaction, contract, server), { readOnly: true });
