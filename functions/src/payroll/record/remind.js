// Reminds an employer each morning of wages that are overdue or soon due, and stops once they are paid.
import { addDays } from '../../../domain/dates.js';
import { totalOf } from '../../../domain/pay/earnings.js';
import { overdueAmong } from '../../../domain/pay/paydays.js';
import { addAlert, dropAlert } from '../../alerts/addAlert.js';

export const REMIND_AT = '08:00';

const DAYS_AHEAD = 3;

// Each kind is one alert, which the next morning renews.
export const remind = (transaction, { employerId, paydays }, { today, renew }, server) => {
    const duesByKind = {
        'wages-overdue': overdueAmong(paydays, today),
        'payday-soon': paydays
            .filter(({ payday }) => today <= payday && payday <= addDays(today, DAYS_AHEAD))
            .slice(0, 1),
    };
    for (const [kind, dues] of Object.entries(duesByKind)) {
        const alert = { to: employerId, kind, key: employerId };
        if (dues.length === 0) {
            dropAlert(transaction, alert, server);
        } else if (renew) {
            addAlert(
                transaction,
                { ...alert, params: { payday: dues[0].payday, amountFen: totalOf(dues) } },
                server,
            );
        }
    }
};
