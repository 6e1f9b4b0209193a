// Claims a part of a draft, or releases it. A claim marks the work as paid and takes the advance
// deductions, in one commit with a note of how to undo that.
import { isDeepStrictEqual } from 'node:util';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { reviewIndexOf } from '../../../domain/attendance/timesheet.js';
import { crewIdOf } from '../../../domain/crew.js';
import { chinaDate } from '../../../domain/dates.js';
import { sumOf, sumsOf } from '../../../domain/numbers.js';
import {
    crewChangesForPayslip,
    crewChangesForSelection,
    recordsPaidBy,
    withPayslipId,
} from '../../../domain/pay/claim.js';
import { crewChangesForDraws, drawsFor, holdsOf } from '../../../domain/pay/jobHolds.js';
import { duesOf } from '../../../domain/pay/paydays.js';
import { earningsIn, traceOf } from '../../../domain/pay/trace.js';
import { idFrom, readDoc } from '../../core/documents.js';
import { readWallet } from '../../wallet/ledger.js';
import { lineRefOf, partsOf, readLines } from '../runRecords.js';
import { readCrews, readUnpaidTimesheets, timesheetRefOf } from '../workRecords.js';
import { readPay } from './basis.js';
import { inTurn } from './turns.js';

const CLAIMED_FIELDS = [
    'workerId',
    'payable',
    'payslipCount',
    'trace',
    'workFen',
    'additions',
    'deductions',
    'repayments',
    'advanceDeductFen',
    'netFen',
];

export const payslipIdOf = (run, { workerId }) => idFrom(run.id, workerId);

const markWork = (transaction, ref, { records, index }, payslipId) => {
    if (records.length > 0) {
        transaction.update(
            ref,
            ...records.flatMap(([kind, id]) => [new FieldPath(kind, id, 'payslipId'), payslipId]),
            ...Object.entries(index).flat(),
        );
    }
};

// The records may have changed without changing the figures, and the payslip traces them as they are.
const retrace = (transaction, run, { line, pay }, server) => {
    const traced = { trace: traceOf(pay.earnings), repayments: pay.repayments };
    if (!isDeepStrictEqual(traced, { trace: line.trace, repayments: line.repayments })) {
        transaction.update(lineRefOf(run, line.workerId, server), traced);
    }
};

// Returns the crew record's changes.
const claimPay = (transaction, run, worker, server) => {
    const { crew, line, pay } = worker;
    if (pay.valuedAgain) {
        retrace(transaction, run, worker, server);
    }
    for (const { month, index } of pay.sheets) {
        const records = recordsPaidBy(pay.earnings, month);
        markWork(
            transaction,
            timesheetRefOf(crew, month, server),
            { records, index },
            payslipIdOf(run, line),
        );
    }
    return crewChangesForPayslip(crew, pay.sheets, pay);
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
        readLines(run, workerIds, CLAIMED_FIELDS, server),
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
        const pays = await readPay(transaction, { basis: part.basis, crews, lines }, server);
        const workers = lines.map((line, index) => ({ crew: crews[index], line, pay: pays.get(line) }));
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
        const lines = await readLines(run, workerIds, ['trace'], server);
        const crews = undo.map(({ unpaidMonths = [] }, index) => ({
            id: crewIdOf(run.employerId, workerIds[index]),
            unpaidMonths,
        }));
        const unpaid = await readUnpaidTimesheets(transaction, crews, server);
        crews.forEach((crew, index) => {
            for (const timesheet of unpaid[index]) {
                const records = recordsPaidBy(earningsIn(lines[index]), timesheet.month);
                const marks = { records, index: reviewIndexOf(withPayslipId(timesheet, records, null)) };
                markWork(
                    transaction,
                    timesheetRefOf(crew, timesheet.month, server),
                    marks,
                    FieldValue.delete(),
                );
            }
            // Only a confirm changes the other fields, but a punch may have opened a new month meanwhile.
            const { unpaidMonths, ...fields } = undo[index];
            transaction.update(server.db.doc(`crew/${crew.id}`), {
                ...fields,
                ...(unpaidMonths?.length > 0 && { unpaidMonths: FieldValue.arrayUnion(...unpaidMonths) }),
            });
        });
        transaction.update(ref, { stage: 'drafted', undo: null });
    });
