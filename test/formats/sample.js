// Saves and restores what a release stored: a world's documents and files, and one phone's storage.
import fs from 'node:fs';
import path from 'node:path';
import { Timestamp } from 'firebase-admin/firestore';
import { everythingStored } from '../support/stored.js';

const within = (format, name) => path.join(import.meta.dirname, String(format), name);

const write = (format, name, data) =>
    fs.writeFileSync(
        within(format, `${name}.json`),
        JSON.stringify(
            data,
            (_, value) => (value instanceof Timestamp ? { $timestamp: value.toMillis() } : value),
            1,
        ),
    );

const read = (format, name) =>
    JSON.parse(fs.readFileSync(within(format, `${name}.json`)), (_, value) =>
        value?.$timestamp ? Timestamp.fromMillis(value.$timestamp) : value,
    );

export const saveSample = async (format, { world, phone, facts }) => {
    const stored = await phone.page.evaluate(() => {
        const own = `${window.handset.name} `;
        return Object.entries(localStorage)
            .filter(([key]) => key.startsWith(own))
            .map(([key, text]) => [key.slice(own.length), text]);
    });
    // This fails if the format has its sample already.
    fs.mkdirSync(within(format, ''));
    write(format, 'facts', facts);
    write(format, 'phone', Object.fromEntries(stored));
    write(format, 'firestore', await everythingStored(world));
    fs.cpSync(world.server.settings.STORAGE_PATH, within(format, 'files'), { recursive: true });
};

export const factsOf = (format) => read(format, 'facts');

export const restoreWorld = (format, { db, server }) => {
    fs.cpSync(within(format, 'files'), server.settings.STORAGE_PATH, { recursive: true });
    const batch = db.batch();
    Object.entries(read(format, 'firestore')).forEach(([place, data]) => batch.set(db.doc(place), data));
    return batch.commit();
};

export const restorePhone = (format, { page }) =>
    page.evaluate(
        (stored) =>
            stored.forEach(([key, text]) => localStorage.setItem(`${window.handset.name} ${key}`, text)),
        Object.entries(read(format, 'phone')),
    );
