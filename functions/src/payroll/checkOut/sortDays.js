// Sorts the days of some marked workers into those to pay now and those that wait.
import { chinaDate } from '../../../domain/dates.js';
import { judgeDays } from '../../../domain/pay/checkOutPay.js';
import { drawsFor, fundingOf, holdsOf } from '../../../domain/pay/jobHolds.js';
import { draftLineOf } from '../../../domain/pay/lines.js';
import { earningsIn } from '../../../domain/pay/trace.js';
import { isVerified } from '../../../domain/verified.js';
import { readDoc } from '../../core/documents.js';
import { readWallet } from '../../wallet/ledger.js';
import { periodOf } from '../drafts/writeDraft.js';
import { readUnpaidTimesheets } from '../workRecords.js';

export const orderFor = (date) => ({ periodStart: date, periodEnd: date, automatic: true });

// Gives a function that says whether the wallet bears one more line, and counts it if so.
const purseOf = (wallet, today) => {
    let left = wallet;
    return (line, crew) => {
        const amountFen = line.netFen;
        const draws = drawsFor({ crew, earnings: earningsIn(line), amountFen }, holdsOf(left), today);
        const { fromBalanceFen, jobHolds } = fundingOf(left, amountFen, draws);
        const walletBalanceFen = left.walletBalanceFen - fromBalanceFen;
        if (walletBalanceFen >= 0) {
            left = { walletBalanceFen, jobHolds };
        }
        return walletBalanceFen >= 0;
    };
};

const leftAt = ({ crew }) => crew.lastOut?.at ?? 0;

// Resolves to [{ crew, payDate, waiting }]. Who left first is paid first, and a worker's days are paid
// one at a time, since each changes what advances take from the next.
export const sortDays = async (reader, crews, server) => {
    const [{ employerId }] = crews;
    const [unpaid, wallet, owner] = await Promise.all([
        readUnpaidTimesheets(reader, crews, server),
        readWallet(reader, employerId, server),
        readDoc(server.db, server.db.doc(`profiles/${employerId}`)),
    ]);
    const bears = purseOf(wallet, chinaDate(server.clock.now()));
    const obstacleTo = ({ date }, crew, timesheets) => {
        if (!isVerified(owner, wallet) || owner.suspended) {
            return 'account';
        }
        return bears(draftLineOf(crew, timesheets, periodOf(orderFor(date), server)), crew) ? null : 'wallet';
    };
    return crews
        .map((crew, index) => ({ crew, timesheets: unpaid[index] }))
        .sort((one, other) => leftAt(one) - leftAt(other))
        .map(({ crew, timesheets }) => {
            const days = judgeDays(crew, timesheets);
            const due = days.find(({ reason }) => !reason);
            const obstacle = due && obstacleTo(due, crew, timesheets);
            return {
                crew,
                payDate: due && !obstacle ? due.date : null,
                waiting: days
                    .map((day) => ({ ...day, reason: day.reason ?? obstacle }))
                    .filter(({ reason }) => reason),
            };
        });
};
