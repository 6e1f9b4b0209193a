// The payout stand-in's own books. They are a file in the world's folder, so they outlast a restart.
import fs from 'node:fs';
import path from 'node:path';
import { sumOf } from '../../functions/domain/numbers.js';

export const openPayoutBooks = (dir) => {
    const file = path.join(dir, 'payouts.jsonl');
    const lines = fs.existsSync(file) ? fs.readFileSync(file, 'utf8').trim().split('\n') : [];
    const entries = new Map(lines.map((line) => JSON.parse(line)).map((entry) => [entry.key, entry]));
    let written = lines.length;

    // `kind` is 'transfer' or 'top-up'.
    const all = (kind) => [...entries.values()].filter((entry) => entry.kind === kind);

    return {
        all,
        find: (key) => entries.get(key),
        write(facts) {
            written += 1;
            // As long as a real one, and so too long to pass through a number.
            const reference = `2027${String(written).padStart(24, '0')}`;
            const entry = { ...facts, ...(facts.status === 'paid' && { reference }) };
            entries.set(entry.key, entry);
            fs.appendFileSync(file, `${JSON.stringify(entry)}\n`);
            return entry;
        },
        paidFen: (kind, field, id) =>
            sumOf(
                all(kind).filter((entry) => entry.status === 'paid' && entry[field] === id),
                ({ amountFen }) => amountFen,
            ),
    };
};
