// Claims a part of a draft, or releases it. A claim marks the work as paid and takes the advance
// deductions, in one commit with a note of how to undo that.
import { isDeepStrictEqual } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';
import { storedEntriesOf } from '../../../domain/attendance/timesheet.js';
import { crewIdOf } from '../../../domain/crew.js';
import { chinaDate } from '../../../domain/dates.js';
import { sumOf, sumsOf } from '../../../domain/numbers.js';
import { crewChangesForPayslip, crewChangesForSelection, markPaid } from '../../../domain/pay/claim.js';
import { crewChangesForDraws, drawsFor } from '../../../domain/pay/jobHolds.js';
import { recheckLine } from '../../../domain/pay/lines.js';
import { duesOf } from '../../../domain/pay/paydays.js';
import { earningsIn } from '../../../domain/pay/trace.js';
import { refuse } from '../../../domain/refusal.js';
import { idFrom, readDoc } from '../../core/documents.js';
import { withoutLocks } from '../../core/withoutLocks.js';
import { partsOf, readLines, writeLine } from '../runRecords.js';
import {
    CREW_PAY_FIELDS,
    readCrews,
    readUnpaidTimesheets,
    timesheetRefOf,
    withUnpaidTimesheets,
} from '../workRecords.js';
import { inTurn, showTurn } from './turns.js';

export const payslipIdOf = (run, { workerId }) => idFrom(run.id, workerId);

const markWork = (transaction, { crew, timesheets }, earnings, payslipId, server) => {
    for (const timesheet of timesheets) {
        if (markPaid(timesheet, earnings, payslipId)) {
            transaction.update(timesheetRefOf(crew, timesheet.month, server), storedEntriesOf(timesheet));
        }
    }
};

// The records may have changed without changing the figures, and the payslip traces them as they are.
const retrace = (transaction, run, line, { trace, repayments }, server) => {
    if (trace !== line.trace || !isDeepStrictEqual(repayments, line.repayments)) {
        writeLine(transaction, run, { ...line, trace, repayments }, server);
    }
};

// Returns the crew record's `changes`, what the line `draws` on held wages, and when its wages were due.
const claimPay = (transaction, run, worker, { holds, today }, server) => {
    const { crew, timesheets, line } = worker;
    const pay = recheckLine(line, crew, timesheets) ?? refuse('stale-draft');
    const { earnings } = pay;
    retrace(transaction, run, line, pay, server);
    markWork(transaction, worker, earnings, payslipIdOf(run, line), server);
    const draws = drawsFor({ crew, earnings, amountFen: line.netFen }, holds, today);
    return {
        changes: { ...crewChangesForPayslip(crew, timesheets, pay), ...crewChangesForDraws(crew, draws) },
        draws,
        dues: duesOf(crew, earnings, line.advanceDeductFen),
        // Less deductions, or a huge wage that is wholly deducted would buy a good pay record for nothing.
        wagesFen: Math.min(line.workFen, line.netFen + line.advanceDeductFen),
    };
};

const NO_PAY = { changes: {}, draws: {}, dues: [], wagesFen: 0 };

const claimWorker = (transaction, run, worker, funds, server) => {
    const { crew, line } = worker;
    const { changes, ...sums } = line.payable ? claimPay(transaction, run, worker, funds, server) : NO_PAY;
    const fields = { ...crewChangesForSelection(crew, run), ...changes };
    transaction.update(server.db.doc(`crew/${crew.id}`), fields);
    const undo = Object.fromEntries(Object.keys(fields).map((field) => [field, crew[field] ?? null]));
    return { ...sums, undo };
};

// What the hold step needs to know of a part.
const sumsFor = (claims) => ({
    wagesFen: sumOf(claims, ({ wagesFen }) => wagesFen),
    draws: sumsOf(claims.flatMap(({ draws }) => Object.entries(draws))),
    paydays: sumsOf(claims.flatMap(({ dues }) => dues.map(({ payday, amountFen }) => [payday, amountFen]))),
});

// Refuses, with nothing claimed, if any of the part's lines is stale.
export const claimPart = (turn, run, { id, workerIds }, holds, server) =>
    withoutLocks(server.db, async (transaction) => {
        const ref = partsOf(run, server).doc(id);
        // During a turn no line is edited, so they are read outside the transaction.
        const [[part], crews, lines] = await Promise.all([
            showTurn(transaction, turn, server, ref),
            readCrews(transaction, run.employerId, workerIds, server, CREW_PAY_FIELDS),
            readLines(run, workerIds, server),
        ]);
        if (part.stage !== 'drafted') {
            return;
        }
        const funds = { holds, today: chinaDate(server.clock.now()) };
        const claim = (crew, timesheets, index) =>
            claimWorker(transaction, run, { crew, timesheets, line: lines[index] }, funds, server);
        const toRead = crews.map((crew, index) =>
            lines[index].payable ? crew : { ...crew, unpaidMonths: [] },
        );
        const claims = await withUnpaidTimesheets(transaction, toRead, claim, server);
        const undo = JSON.stringify(claims.map((claimed) => claimed.undo));
        transaction.update(ref, { stage: 'claimed', undo, sums: sumsFor(claims) });
    });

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
