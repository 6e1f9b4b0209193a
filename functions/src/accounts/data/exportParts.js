// The parts of an export that is too large for one reply. They wait on the volume until the end of the next day.
import { addDays, chinaDate } from '../../../domain/dates.js';
import { refuse } from '../../../domain/refusal.js';

const folderOf = (uid) => `exports/${uid}`;

export const keepPart = async (uid, part, bytes, { files, clock }) => {
    if (part === 1) {
        await files.remove(folderOf(uid));
    }
    await files.write(`${folderOf(uid)}/${chinaDate(clock.now())}_${part}.zip`, bytes);
};

export const readPart = async (uid, part, { files }) => {
    const name = (await files.list(folderOf(uid))).find((kept) => kept.endsWith(`_${part}.zip`));
    return files.read(`${folderOf(uid)}/${name ?? refuse('not-found')}`);
};

export const clearOldExports = async ({ files, clock }) => {
    const yesterday = addDays(chinaDate(clock.now()), -1);
    for (const uid of await files.list('exports')) {
        if ((await files.list(folderOf(uid))).some((name) => name < yesterday)) {
            await files.remove(folderOf(uid));
        }
    }
};
