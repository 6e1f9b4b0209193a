// Turns a confirmed run's lines into payslips and pending payouts, a part to a commit.
import { FieldValue } from 'firebase-admin/firestore';
import { crewIdOf } from '../../domain/crew.js';
import { monthOf } from '../../domain/dates.js';
import { packed } from '../../domain/packed.js';
import { waitingDaysPaidBy } from '../../domain/pay/claim.js';
import { earningsIn } from '../../domain/pay/trace.js';
import { searchTermsOf } from '../../domain/searchTerms.js';
import { addAlert } from '../alerts/addAlert.js';
import { readDoc, readDocs } from '../core/documents.js';
import { withoutLocks } from '../core/withoutLocks.js';
import { changeAdvance } from '../wallet/advances/record.js';
import { newPayout, PAYEE_FIELDS, storedPayoutOf } from '../wallet/payouts/attempts.js';
import { dropWaitAlerts } from './checkOut/waitAlerts.js';
import { payslipIdOf } from './confirming/claim.js';
import { payslipFieldsFor } from './followPayouts.js';
import { aheadInLanes } from './longWork.js';
import { partsOf, readLines, readParts, runRefOf } from './runRecords.js';

const storedPayslipOf = (run, line) => {
    const { id: runId, employerId, companyName, periodStart, periodEnd, confirmedAt } = run;
    const { workerId, workerName, grossFen, otherDeductFen, advanceDeductFen, netFen } = line;
    const { trace, workFen, additions, deductions, repayments } = line;
    return {
        runId,
        employerId,
        workerId,
        workerName,
        nameTerms: searchTermsOf(workerName),
        month: monthOf(periodEnd),
        createdAt: confirmedAt,
        grossFen,
        otherDeductFen,
        advanceDeductFen,
        netFen,
        trace,
        ...packed({ companyName, periodStart, periodEnd, workFen, additions, deductions, repayments }),
    };
};

// Returns the payslip's payout. A net of zero has none, and is paid as it stands.
const issuePayslip = (transaction, run, line, profile, server) => {
    const { db } = server;
    const id = payslipIdOf(run, line);
    const { id: runId, employerId, companyName, periodStart, periodEnd } = run;
    const { workerId, workerName } = line;
    const cause = { id, runId, employerId, companyName, periodStart, periodEnd, workerId, workerName };
    const payout = line.netFen > 0 && newPayout(cause, line.netFen, profile, run.confirmedAt);
    transaction.create(db.doc(`payslips/${id}`), {
        ...storedPayslipOf(run, line),
        ...payslipFieldsFor(payout || { status: 'paid', paidAt: run.confirmedAt }),
    });
    if (!payout) {
        const params = { payslipId: id, companyName };
        addAlert(transaction, { to: line.workerId, kind: 'payslip-zero', key: id, params }, server);
        return null;
    }
    transaction.create(db.doc(`payouts/${id}`), storedPayoutOf(payout));
    return { ...payout, id };
};

// A claim takes the days that it pays off their crew record, so only its undo note shows that they waited.
const endWaits = (transaction, { employerId }, { undo }, lines, server) =>
    JSON.parse(undo).forEach(({ waitingDays }, index) => {
        if (waitingDays) {
            const { workerId } = lines[index];
            const crew = { id: crewIdOf(employerId, workerId), workerId, waitingDays };
            dropWaitAlerts(transaction, crew, waitingDaysPaidBy(crew, earningsIn(lines[index])), server);
        }
    });

const issuePart = async (run, { id, workerIds }, server) => {
    const { db } = server;
    const ref = partsOf(run, server).doc(id);
    const profileRefs = workerIds.map((workerId) => db.doc(`profiles/${workerId}`));
    const [drafted, everyProfile] = await Promise.all([
        readLines(run, workerIds, server),
        readDocs(db, profileRefs, PAYEE_FIELDS),
    ]);
    const lines = drafted.filter(({ payable }) => payable);
    const profiles = everyProfile.filter((_, index) => drafted[index].payable);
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
        endWaits(transaction, run, part, drafted, server);
        transaction.update(ref, { stage: 'issued', undo: null });
        transaction.afterCommit((version) => payouts.forEach((payout) => (payout.justIssuedAt = version)));
        return payouts;
    });
};

// Yields the payouts of each part that this call issues. It does not wait for them to be taken.
export async function* issuePayslips(runId, server) {
    const run = await readDoc(server.db, runRefOf(runId, server));
    yield* aheadInLanes(await readParts(run, 'claimed', server), (part) => issuePart(run, part, server));
}
