// Claims a part of a draft, or releases it. A claim marks the work as paid and takes the advance
// deductions, in one commit with a note of how to undo that.
import { isDeepStrictEqual } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';
import { storedEntriesOf } from '../../../domain/attendance/timesheet.js';
import { crewIdOf } from '../../../domain/crew.js';
import { chinaDate } from '../../../domain/dates.js';
import { sumOf, sumsOf } from '../../../domain/numbers.js';
import { crewChangesForPayslip, crewChangesForSelection, markPaid } from '../../../domain/pay/claim.js';
import { crewChangesForDraws, drawsFor, holdsOf } from '../../../domain/pay/jobHolds.js';
import { recheckLine } from '../../../domain/pay/lines.js';
import { duesOf } from '../../../domain/pay/paydays.js';
import { earningsIn, traceOf } from '../../../domain/pay/trace.js';
import { idFrom, readDoc } from '../../core/documents.js';
import { readWallet } from '../../wallet/ledger.js';
import { partsOf, readLines, writeLine } from '../runRecords.js';
import { readCrews, readUnpaidTimesheets, timesheetRefOf } from '../workRecords.js';
import { inTurn } from './turns.js';

export const payslipIdOf = (run, { workerId }) => idFrom(run.id, workerId);

const markWork = (transaction, { crew, timesheets }, earnings, payslipId, server) => {
    for (const timesheet of timesheets) {
        if (markPaid(timesheet, earnings, payslipId)) {
            transaction.update(timesheetRefOf(crew, timesheet.month, server), storedEntriesOf(timesheet));
        }
    }
};

// The records may have changed without changing the figures, and the payslip traces them as they are.
const retrace = (transaction, run, { crew, line, pay }, server) => {
    const traced = { trace: traceOf(pay.earnings), repayments: pay.repayments };
    if (!isDeepStrictEqual(traced, { trace: line.trace, repayments: line.repayments })) {
        writeLine(transaction, run, { ...line, ...traced, nameTerms: crew.nameTerms }, server);
    }
};

// Returns the crew record's changes.
const claimPay = (transaction, run, worker, server) => {
    const { crew, timesheets, line, pay } = worker;
    retrace(transaction, run, worker, server);
    markWork(transaction, worker, pay.earnings, payslipIdOf(run, line), server);
    return crewChangesForPayslip(crew, timesheets, pay);
};

// Each line's { crew, line } and, if it is payable, its `timesheets` and its `pay` as they stand: null if stale.
const readWorkers = async (transaction, crews, lines, server) => {
    const workers = lines.map((line, index) => ({ line, crew: crews[index] }));
    const payable = workers.filter(({ line }) => line.payable);
    const unpaid = await readUnpaidTimesheets(
        transaction,
        payable.map(({ crew }) => crew),
        server,
    );
    payable.forEach((worker, index) => {
        worker.timesheets = unpaid[index];
        worker.pay = recheckLine(worker.line, worker.crew, worker.timesheets);
    });
    return workers;
};

// What a line draws on held wages, and when its wages were due.
const reckon = ({ crew, line, pay: { earnings } }, holds, today) => ({
    draws: drawsFor({ crew, earnings, amountFen: line.netFen }, holds, today),
    dues: duesOf(crew, earnings, line.advanceDeductFen),
});

// What the hold step needs to know of a part.
const sumsFor = (paid) => ({
    // Less deductions, or a huge wage that is wholly deducted would buy a good pay record for nothing.
    wagesFen: sumOf(paid, ({ line }) => Math.min(line.workFen, line.netFen + line.advanceDeductFen)),
    draws: sumsOf(paid.flatMap(({ draws }) => Object.entries(draws))),
    paydays: sumsOf(paid.flatMap(({ dues }) => dues.map(({ payday, amountFen }) => [payday, amountFen]))),
});

// Resolves to false, with nothing claimed, if any of the part's lines is stale.
export const claimPart = async (turn, run, { id, workerIds }, server) => {
    const ref = partsOf(run, server).doc(id);
    // During a turn no line is edited and no hold shrinks, so they are read outside the transaction.
    const [lines, wallet] = await Promise.all([
        readLines(run, workerIds, server),
        readWallet(server.db, run.employerId, server),
    ]);
    return inTurn(turn, server, async (transaction) => {
        const [part, crews] = await Promise.all([
            readDoc(transaction, ref),
            readCrews(transaction, run.employerId, workerIds, server),
        ]);
        if (part.stage !== 'drafted') {
            return true;
        }
        const workers = await readWorkers(transaction, crews, lines, server);
        if (workers.some(({ line, pay }) => line.payable && !pay)) {
            return false;
        }
        const today = chinaDate(server.clock.now());
        const paid = workers.filter(({ pay }) => pay);
        paid.forEach((worker) => Object.assign(worker, reckon(worker, holdsOf(wallet), today)));
        const undo = workers.map((worker) => {
            const { crew, pay, draws = {} } = worker;
            const changes = {
                ...crewChangesForSelection(crew, run),
                ...(pay && claimPay(transaction, run, worker, server)),
                ...crewChangesForDraws(crew, draws),
            };
            transaction.update(server.db.doc(`crew/${crew.id}`), changes);
            return Object.fromEntries(Object.keys(changes).map((field) => [field, crew[field] ?? null]));
        });
        transaction.update(ref, { stage: 'claimed', undo: JSON.stringify(undo), sums: sumsFor(paid) });
        return true;
    });
};

export const releasePart = (turn, run, { id, workerIds }, server) =>
    inTurn(turn, server, async (transaction) => {
        const ref = partsOf(run, server).doc(id);
        const part = await readDoc(transaction, ref);
        if (part.stage !== 'claimed') {
            return;
        }
        const undo = JSON.parse(part.undo);
        const lines = await readLines(run, workerIds, server);
        const crews = undo.map(({ unpaidMonths = [] }, index) => ({
            id: crewIdOf(run.employerId, workerIds[index]),
            unpaidMonths,
        }));
        const unpaid = await readUnpaidTimesheets(transaction, crews, server);
        crews.forEach((crew, index) => {
            markWork(
                transaction,
                { crew, timesheets: unpaid[index] },
                earningsIn(lines[index]),
                undefined,
                server,
            );
            // Only a confirm changes the other fields, but a punch may have opened a new month meanwhile.
            const { unpaidMonths, ...fields } = undo[index];
            transaction.update(server.db.doc(`crew/${crew.id}`), {
                ...fields,
                ...(unpaidMonths?.length > 0 && { unpaidMonths: FieldValue.arrayUnion(...unpaidMonths) }),
            });
        });
        transaction.update(ref, { stage: 'drafted', undo: null });
    });
