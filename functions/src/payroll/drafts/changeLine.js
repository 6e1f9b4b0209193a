// Changing one worker's line, and the run's totals with it.
import { monthOf } from '../../../domain/dates.js';
import { LIMITS } from '../../../domain/limits.js';
import { draftLineOf, totalled } from '../../../domain/pay/lines.js';
import { totalsWith } from '../../../domain/pay/runs.js';
import { canMend } from '../../../domain/pay/unpaid.js';
import { refuse } from '../../../domain/refusal.js';
import { readDoc } from '../../core/documents.js';
import { betweenConfirms } from '../confirming/turns.js';
import { addPart, lineRefOf, readOwnDraft, runRefOf, writeLine } from '../runRecords.js';
import { readCrews, readUnpaidTimesheets, timesheetRefOf } from '../workRecords.js';
import { checkRunSize } from './selection.js';
import { readPeriod } from './writeDraft.js';

const changeLine = (target, server, change) =>
    betweenConfirms(target.employerId, server, async (transaction) => {
        const { employerId, workerId } = target;
        const run = await readOwnDraft(transaction, target, server);
        const [crew] = await readCrews(transaction, employerId, [workerId], server);
        const previous = await readDoc(transaction, lineRefOf(run, workerId, server));
        const redraft = async () => {
            const [timesheets] = await readUnpaidTimesheets(transaction, [crew], server);
            return draftLineOf(crew, timesheets, await readPeriod(run, server), previous);
        };
        const line = await change({ crew, previous, redraft });

        const changes = {
            ...totalsWith(run, [line], previous ? [previous] : []),
            revision: run.revision + 1,
        };
        checkRunSize(changes.lineCount);
        if (!previous) {
            addPart(transaction, run, [workerId], server);
        }
        writeLine(transaction, run, line, server);
        transaction.update(runRefOf(run.id, server), changes);
        return { ...run, ...changes };
    });

const checkMendedDates = async (crew, additions, server) => {
    for (const { date } of additions.filter(({ kind }) => kind === 'mend')) {
        const timesheet = await readDoc(server.db, timesheetRefOf(crew, monthOf(date), server));
        if (!canMend(crew, timesheet, date, server.clock.now())) {
            refuse('mend-unpaid', { date, field: 'date' });
        }
    }
};

const checkAmounts = ({ grossFen, otherDeductFen }) => {
    if (grossFen > LIMITS.amountFen) {
        refuse('amount-too-large', { maxFen: LIMITS.amountFen });
    }
    if (otherDeductFen > grossFen) {
        refuse('deduction-too-large', { grossFen });
    }
};

const itemsText = ({ additions = [], deductions = [] }) =>
    JSON.stringify(
        [additions, deductions].map((items) =>
            items.map(({ kind, amountFen, reason, date }) => [kind, amountFen, reason, date]),
        ),
    );

// An edit replaces all of a line's items, so it must have seen them. A repeat finds its own.
const checkNothingUnseen = (stored, shown, edited) => {
    if (shown && ![shown, edited].map(itemsText).includes(itemsText(stored ?? {}))) {
        refuse('items-changed');
    }
};

export const refreshLine = (target, server) => changeLine(target, server, ({ redraft }) => redraft());

export const editLine = ({ additions, deductions, shown, ...target }, server) =>
    changeLine(target, server, async ({ crew, previous, redraft }) => {
        checkNothingUnseen(previous, shown, { additions, deductions });
        await checkMendedDates(crew, additions, server);
        const line = totalled({ ...(previous ?? (await redraft())), additions, deductions }, crew);
        // A line that a refresh left over-deducted may be mended one item at a time.
        const excessOf = ({ otherDeductFen, grossFen }) => otherDeductFen - grossFen;
        if (!(previous && excessOf(line) > 0 && excessOf(line) < excessOf(previous))) {
            checkAmounts(line);
        }
        return line;
    });
