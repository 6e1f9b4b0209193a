// Mails each operator about waiting work and about books that do not agree. What was sent is noted
// afterwards, so a mail that fails goes out at the next sweep.
import pMap from 'p-map';
import { chinaDate, DAY_MS, HOUR_MS } from '../../../domain/dates.js';
import { sumOf } from '../../../domain/numbers.js';
import { readDoc } from '../../core/documents.js';
import { listOperators } from '../role.js';
import { countWaiting } from '../waiting.js';
import { mailOperator } from './mailOperator.js';

// Each takes its facts and those that were last mailed.
const IS_DUE = {
    // At most hourly when a queue has grown, and otherwise as a daily reminder.
    waiting: ({ counts, total }, last, now) => {
        const grown = Object.keys(counts).some((queue) => counts[queue] > last?.counts[queue]);
        return total > 0 && (!last || now - last.at >= (grown ? HOUR_MS : DAY_MS));
    },
    mismatch: ({ date, findingCount }, last) => findingCount > (last?.date === date ? last.findingCount : 0),
};

// Work that was cleared since the last mail must not hide new work.
const lowestOf = (mailed, counts) =>
    Object.fromEntries(
        Object.entries(counts).map(([queue, count]) => [queue, Math.min(count, mailed[queue])]),
    );

export const mailNews = async (server) => {
    const { db, clock } = server;
    const now = clock.now();
    const date = chinaDate(now);
    const [operators, counts, reconciliation] = await Promise.all([
        listOperators(server),
        countWaiting(server),
        readDoc(db, db.doc(`reconciliations/${date}`)),
    ]);
    const news = {
        mismatch: { date, findingCount: reconciliation?.findingCount ?? 0 },
        waiting: { counts, total: sumOf(Object.values(counts), (count) => count) },
    };
    const tell = async ({ id, mailed, ...operator }) => {
        const ref = db.doc(`operators/${id}`);
        if (Object.keys(counts).some((queue) => counts[queue] < mailed.waiting?.counts[queue])) {
            await ref.update({ 'mailed.waiting.counts': lowestOf(mailed.waiting.counts, counts) });
        }
        for (const [kind, facts] of Object.entries(news)) {
            if (IS_DUE[kind](facts, mailed[kind], now)) {
                await mailOperator(operator, kind, facts, server);
                await ref.update({ [`mailed.${kind}`]: { ...facts, at: now } });
            }
        }
    };
    await pMap(operators, tell, { concurrency: 4, stopOnError: false });
};
