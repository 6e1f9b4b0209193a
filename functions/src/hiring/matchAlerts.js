// Each person gets at most 3 match alerts a day, and none twice for the same match.
import { chinaDate } from '../../domain/dates.js';
import { LIMITS } from '../../domain/limits.js';
import { addAlert, alertRefOf } from '../alerts/addAlert.js';
import { untilUnopposed } from '../core/clashes.js';
import { countOneMore, countToday, dailyCounterOf } from '../core/dailyCounters.js';
import { readDocs } from '../core/documents.js';

// An alert is committed with its reader's counter, and only if that is still as it was read. So a
// rival job, or a repeat of this one, makes the commit fail and the page is judged afresh.
const sendOnce = async (alerts, server) => {
    const { db, clock } = server;
    const counters = await db.getAll(...alerts.map(({ to }) => dailyCounterOf(db, to, 'matchAlerts')));
    const today = chinaDate(clock.now());
    const withRoom = alerts
        .map((alert, index) => ({ alert, counter: counters[index] }))
        .filter(({ counter }) => countToday(counter, today) < LIMITS.matchAlertsPerDay);
    const sentBefore = await readDocs(
        db,
        withRoom.map(({ alert }) => alertRefOf(db, alert)),
    );

    const batch = db.batch();
    for (const { alert, counter } of withRoom.filter((_, index) => !sentBefore[index])) {
        countOneMore(batch, counter, today);
        addAlert(batch, alert, server);
    }
    await batch.commit();
};

// `alerts` are those of addAlert; of several for one person, one is sent.
export const sendMatchAlerts = async (alerts, server) => {
    const oneEach = [...new Map(alerts.map((alert) => [alert.to, alert])).values()];
    if (oneEach.length > 0) {
        await untilUnopposed(() => sendOnce(oneEach, server));
    }
};
