// What must be settled before an account can be deleted.
import { partyFieldOf } from '../../../domain/crew.js';
import { chinaDate } from '../../../domain/dates.js';
import { sumOf } from '../../../domain/numbers.js';
import { figuresOf } from '../../../domain/pay/figures.js';
import { holdsOf } from '../../../domain/pay/jobHolds.js';
import { pagesOf } from '../../core/documents.js';
import { readUnpaidTimesheets } from '../../payroll/workRecords.js';

const PAGE_ROWS = 200;

const any = async (query) => !(await query.limit(1).get()).empty;

const owesWages = async ({ own, today }, server) => {
    let claimed = 0;
    for await (const crews of pagesOf(own('crew'), PAGE_ROWS)) {
        const timesheets = await readUnpaidTimesheets(server.db, crews, server);
        const unpaid = (crew, index) => {
            const { earnedFen, waitingShifts } = figuresOf(crew, timesheets[index], today);
            return crew.openShift || earnedFen > 0 || waitingShifts.length > 0;
        };
        if (crews.some(unpaid)) {
            return true;
        }
        claimed += sumOf(crews, ({ payslipCount }) => payslipCount);
    }
    // A run claims work a moment before it issues the payslip and its payout.
    const issued = (
        await own('payslips')
            .limit(claimed + 1)
            .count()
            .get()
    ).data().count;
    return issued < claimed || any(own('payouts').where('status', 'in', ['pending', 'failed']));
};

// Deleting frees the ID, so someone who is reported could come back clean before the operator has looked.
const isReported = ({ uid, role }, { db }) =>
    any(
        db
            .collection('disputes')
            .where(`sides.${role}`, '==', uid)
            .where(partyFieldOf(role), '==', null)
            .where('status', '==', 'open'),
    );

// In the order in which one turns into the next, so that nothing slips between two checks.
const CHECKS = {
    offer: ({ own }) => any(own('contracts').where('status', '==', 'sent')),
    employment: ({ own, today }) =>
        any(own('crew').where('lastDate', '>=', today).orderBy('lastDate', 'desc')),
    wages: owesWages,
    advance: ({ own }) => any(own('advances').where('status', 'in', ['requested', 'approved'])),
    // A report names only its maker here.
    dispute: ({ own }) => any(own('disputes').where('status', '==', 'open')),
    review: isReported,
    hold: ({ employer }) => holdsOf(employer).length > 0,
    wallet: ({ employer }) => employer && employer.walletBalanceFen + employer.heldFen > 0,
};

export const obstaclesFor = async ({ uid, role, employer }, server) => {
    const own = (name) => server.db.collection(name).where(partyFieldOf(role), '==', uid);
    const account = { uid, role, own, employer, today: chinaDate(server.clock.now()) };
    const found = [];
    for (const [name, check] of Object.entries(CHECKS)) {
        if (await check(account, server)) {
            found.push(name);
        }
    }
    return found;
};
