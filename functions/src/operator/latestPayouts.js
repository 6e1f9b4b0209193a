// The wages and advances lately sent to a worker, for answering one who says that money has not come.
import { rowsOf } from '../core/documents.js';

const LATEST = 20;

const shownOf = (record, amountFen, period) => {
    const {
        id,
        companyName,
        createdAt,
        payoutStatus,
        payoutFailure,
        payoutRef,
        paidTo,
        paidAt,
        paidOutside,
    } = record;
    const payout = { payoutStatus, payoutFailure, payoutRef, paidTo, paidAt, paidOutside };
    return { id, companyName, createdAt, amountFen, period, ...payout };
};

export const latestPayoutsTo = async (workerId, db) => {
    const own = (path) => db.collection(path).where('workerId', '==', workerId);
    const latest = async (query) => rowsOf(await query.orderBy('createdAt', 'desc').limit(LATEST).get());
    const [payslips, advances] = await Promise.all([
        latest(own('payslips').orderBy('month', 'desc')),
        latest(own('advances')),
    ]);
    return [
        ...payslips.map(({ periodStart, periodEnd, ...payslip }) =>
            shownOf(payslip, payslip.netFen, { periodStart, periodEnd }),
        ),
        ...advances.map((advance) => shownOf(advance, advance.amountFen, null)),
    ]
        .filter(({ payoutStatus, amountFen }) => payoutStatus && amountFen > 0)
        .sort((one, other) => other.createdAt - one.createdAt)
        .slice(0, LATEST);
};
