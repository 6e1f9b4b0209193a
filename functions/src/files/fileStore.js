// Files under the storage path. Keys such as "id-photos/UID/NAME" are made by the server, never by a caller.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { refuse } from '../../domain/refusal.js';

// The deployer puts this file on the volume. Without it the path is the instance's own memory,
// where a signature would vanish at the next restart.
export const VOLUME_MARK = '.gongdao-volume';

const whenMissing = (answer) => (error) => (error.code === 'ENOENT' ? answer() : Promise.reject(error));
const notFound = whenMissing(() => refuse('not-found'));

export const createFileStore = (root) => {
    const locate = async (key) => {
        if (!/^[\w-]+(\/[\w-]+(\.\w+)?)*$/.test(key)) {
            throw new Error(`Not a file key: ${key}`);
        }
        await fs.access(path.join(root, VOLUME_MARK)).catch(() => refuse('storage-unavailable'));
        return path.join(root, key);
    };

    return {
        // Written under another name first, so that a reader never meets half a file.
        async write(key, bytes) {
            const file = await locate(key);
            const unfinished = path.join(path.dirname(file), `.${randomUUID()}`);
            await fs.mkdir(path.dirname(file), { recursive: true });
            await fs.writeFile(unfinished, bytes);
            await fs.rename(unfinished, file);
        },
        read: async (key) => fs.readFile(await locate(key)).catch(notFound),
        stream: async (key) => (await fs.open(await locate(key)).catch(notFound)).createReadStream(),
        list: async (folder) => {
            const names = await fs.readdir(await locate(folder)).catch(whenMissing(() => []));
            return names.filter((name) => !name.startsWith('.'));
        },
        remove: async (key) => fs.rm(await locate(key), { recursive: true, force: true }),
    };
};
