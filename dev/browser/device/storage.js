// Each pretend phone has its own part of the browser's storage.
import { handset } from '../handset.js';

const own = (key) => `${handset.name} ${key}`;

export const storage = {
    getItem: async (key) => localStorage.getItem(own(key)),
    removeItem: async (key) => localStorage.removeItem(own(key)),
    async setItem(key, value) {
        if (handset.get().storageFull) {
            throw new Error('The disk is full');
        }
        localStorage.setItem(own(key), value);
    },
};
