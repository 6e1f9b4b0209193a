// Turns a confirmed run's lines into payslips and pending payouts, a part to a commit.
import { FieldValue } from 'firebase-admin/firestore';
import { monthOf } from '../../domain/dates.js';
import { addAlert } from '../alerts/addAlert.js';
import { readDoc, readDocs } from '../core/documents.js';
import { withoutLocks } from '../core/withoutLocks.js';
import { changeAdvance } from '../wallet/advances/record.js';
import { newPayout, PAYEE_FIELDS } from '../wallet/payouts/attempts.js';
import { payoutFieldsOf } from '../wallet/payouts/shown.js';
import { payslipIdOf } from './confirming/claim.js';
import { inLanes } from './longWork.js';
import { partsOf, readLines, readParts, runRefOf } from './runRecords.js';

const PAY_FIELDS = [
    'workerId',
    'workerName',
    'nameTerms',
    'trace',
    'workFen',
    'additions',
    'deductions',
    'repayments',
    'grossFen',
    'otherDeductFen',
    'advanceDeductFen',
    'netFen',
];

const payslipOf = ({ id: runId, employerId, companyName, periodStart, periodEnd, confirmedAt }, line) => ({
    ...Object.fromEntries(PAY_FIELDS.map((field) => [field, line[field]])),
    runId,
    employerId,
    companyName,
    periodStart,
    periodEnd,
    month: monthOf(periodEnd),
    createdAt: confirmedAt,
});

// Returns the payslip's payout. A net of zero has none, and is paid as it stands.
const issuePayslip = (transaction, run, line, profile, server) => {
    const { db } = server;
    const id = payslipIdOf(run, line);
    const payslip = payslipOf(run, line);
    const payout = line.netFen > 0 && newPayout({ ...payslip, id }, line.netFen, profile, run.confirmedAt);
    transaction.create(db.doc(`payslips/${id}`), {
        ...payslip,
        ...payoutFieldsOf(payout || { status: 'paid', paidAt: run.confirmedAt }),
    });
    if (!payout) {
        const params = { payslipId: id, companyName: run.companyName };
        addAlert(transaction, { to: line.workerId, kind: 'payslip-zero', key: id, params }, server);
        return null;
    }
    transaction.create(db.doc(`payouts/${id}`), payout);
    return { ...payout, id, neverSent: true };
};

const issuePart = async (run, { id, workerIds }, server) => {
    const { db } = server;
    const ref = partsOf(run, server).doc(id);
    const lines = (await readLines(run, workerIds, server, ['packed', 'nameTerms'])).filter(
        ({ payable }) => payable,
    );
    const profiles = await readDocs(
        db,
        lines.map(({ workerId }) => db.doc(`profiles/${workerId}`)),
        PAYEE_FIELDS,
    );
    const repayments = lines.flatMap((line) =>
        line.repayments.map((repayment) => ({ ...repayment, payslipId: payslipIdOf(run, line) })),
    );

    return withoutLocks(db, async (transaction) => {
        const advanceRefs = repayments.map(({ advanceId }) => db.doc(`advances/${advanceId}`));
        const [part, ...advances] = await readDocs(transaction, [ref, ...advanceRefs]);
        if (part.stage !== 'claimed') {
            return [];
        }
        repayments.forEach(({ amountFen, payslipId }, index) => {
            const advance = advances[index];
            const entry = { event: 'deducted', by: 'employer', amountFen, payslipId };
            changeAdvance(
                transaction,
                advance,
                { deductedFen: advance.deductedFen + amountFen },
                entry,
                server,
            );
        });
        const payouts = lines
            .map((line, index) => issuePayslip(transaction, run, line, profiles[index], server))
            .filter(Boolean);
        if (payouts.length < lines.length) {
            transaction.update(runRefOf(run.id, server), {
                paidCount: FieldValue.increment(lines.length - payouts.length),
            });
        }
        transaction.update(ref, { stage: 'issued', undo: null });
        return payouts;
    });
};

// Resolves to the payouts that this call made.
export const issuePayslips = async (runId, server) => {
    const run = await readDoc(server.db, runRefOf(runId, server));
    return (
        await inLanes(await readParts(run, 'claimed', server), (part) => issuePart(run, part, server))
    ).flat();
};
