// Videos from the browser's file chooser. Downloads are kept in its private file system.
import { handset } from '../handset.js';
import { blobOf, fileOf } from './files.js';

const nameOf = (uid, id) => `${handset.name} ${uid} ${id}.mp4`;

const unlessMissing = (error) => (error.name === 'NotFoundError' ? null : Promise.reject(error));

const handleOf = async (uid, id, options) =>
    (await navigator.storage.getDirectory()).getFileHandle(nameOf(uid, id), options);

const keptFile = async (uid, id) => (await handleOf(uid, id)).getFile();

export const videos = {
    pick: () =>
        new Promise((resolve) => {
            const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'video/*' });
            input.onchange = () => resolve(fileOf(input.files[0]));
            input.oncancel = () => resolve(null);
            input.click();
        }),
    async sha256(file) {
        const digest = await crypto.subtle.digest('SHA-256', await (await blobOf(file)).arrayBuffer());
        return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
    slice: async (file, { start, end }) => fileOf((await blobOf(file)).slice(start, end)),
    sizeOf: async ({ size }) => size,
    discard: async ({ uri }) => URL.revokeObjectURL(uri),

    keptSize: async (uid, id) => (await keptFile(uid, id).catch(unlessMissing))?.size ?? 0,
    async appendKept(uid, id, piece) {
        if (handset.get().storageFull) {
            throw new Error('The disk is full');
        }
        const handle = await handleOf(uid, id, { create: true });
        const position = (await handle.getFile()).size;
        const writer = await handle.createWritable({ keepExistingData: true });
        await writer.write({ type: 'write', position, data: await blobOf(piece) });
        await writer.close();
    },
    openKept: async (uid, id) => fileOf(await keptFile(uid, id)),
    removeKept: async (uid, id) =>
        (await navigator.storage.getDirectory()).removeEntry(nameOf(uid, id)).catch(unlessMissing),
};
