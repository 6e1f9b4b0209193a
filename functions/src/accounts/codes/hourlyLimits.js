// Codes in one hour, for each caller address and for the whole service. A count is spread over
// shards and raised without a transaction, so no document is hot.
import { randomInt } from 'node:crypto';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { DAY_MS, HOUR_MS } from '../../../domain/dates.js';
import { sumOf } from '../../../domain/numbers.js';
import { refuse } from '../../../domain/refusal.js';
import { readDocs } from '../../core/documents.js';
import { keyedHash } from '../hashes.js';

// An IPv6 subscriber has a whole /64 to pick addresses from.
const networkOf = (address) =>
    address.includes('.') ? address : address.split('::')[0].split(':').slice(0, 4).join(':');

// Counted first and read afterwards, so that requests which arrive together cannot all slip under.
const takeOne = async ({ scope, shards, most }, server) => {
    const { db, clock } = server;
    const hour = Math.floor(clock.now() / HOUR_MS);
    const refs = Array.from({ length: shards }, (_, shard) =>
        db.doc(`rateCounters/${keyedHash(['rate', scope, hour, shard], server)}`),
    );
    const discardAt = Timestamp.fromMillis(clock.now() + DAY_MS);
    await refs[randomInt(shards)].set({ count: FieldValue.increment(1), discardAt }, { merge: true });
    if (sumOf(await readDocs(db, refs), (shard) => shard?.count ?? 0) > most) {
        refuse('codes-busy', { againAt: (hour + 1) * HOUR_MS });
    }
};

export const takeFromAddressLimit = (address, server) =>
    takeOne(
        { scope: ['address', networkOf(address)], shards: 4, most: server.settings.CODES_PER_ADDRESS_HOUR },
        server,
    );

// The address comes first, so that one caller cannot use up everybody's allowance.
export const takeFromHourlyLimits = async (address, server) => {
    await takeFromAddressLimit(address, server);
    await takeOne({ scope: ['service'], shards: 16, most: server.settings.CODES_PER_HOUR }, server);
};
