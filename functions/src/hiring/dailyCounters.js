// How often something has happened to a person today. `counter` is a snapshot of dailyCounterOf().
import { laterOf } from '../../domain/dates.js';
import { writeIfUnchanged } from '../core/clashes.js';

export const dailyCounterOf = (db, uid, name) => db.doc(`profiles/${uid}/counters/${name}`);

export const countToday = (counter, today) => (counter.get('date') >= today ? counter.get('count') : 0);

// An instance whose clock lags at midnight must not turn the counter back to yesterday.
export const countOneMore = (batch, counter, today) =>
    writeIfUnchanged(batch, counter, {
        date: laterOf(counter.get('date'), today),
        count: countToday(counter, today) + 1,
    });
