// How often something has happened to a person today. `counter` is a snapshot of dailyCounterOf().
import { chinaDate, laterOf } from '../../domain/dates.js';
import { refuse } from '../../domain/refusal.js';
import { writeIfUnchanged } from './clashes.js';

export const dailyCounterOf = (db, uid, name) => db.doc(`profiles/${uid}/counters/${name}`);

export const countToday = (counter, today) => (counter.get('date') >= today ? counter.get('count') : 0);

// An instance whose clock lags at midnight must not turn the counter back to yesterday.
const withOneMore = (counter, today) => ({
    date: laterOf(counter.get('date'), today),
    count: countToday(counter, today) + 1,
});

export const countOneMore = (batch, counter, today) =>
    writeIfUnchanged(batch, counter, withOneMore(counter, today));

// In a transaction, counts one more of the day's `max`, or refuses with `reason`.
export const takeOneOfToday = async (transaction, { uid, name, max, reason }, { db, clock }) => {
    const today = chinaDate(clock.now());
    const [counter] = await transaction.getAll(dailyCounterOf(db, uid, name));
    if (countToday(counter, today) >= max) {
        refuse(reason, { max });
    }
    transaction.set(counter.ref, withOneMore(counter, today));
};
