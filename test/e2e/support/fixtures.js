// Each test gets an empty `world`, `newPhone(options)` and `setTime(when)`. An error on any phone fails it.
import { test as base, expect } from '@playwright/test';
import { startWorld } from '../../../dev/world/world.js';
import { stopNotingIndexes } from '../../support/indexes/usedIndexes.js';
import { catchUpListeners } from './catchUp.js';
import { openPhone } from './phone.js';

export { expect };

export const test = base.extend({
    settings: [{}, { option: true }],

    async world({ settings }, use) {
        const world = await startWorld({ settings });
        world.clock.stopAt('2027-03-01T08:00');
        await use(world);
        await stopNotingIndexes(world);
    },

    // It names `world` so that the phones close first.
    // eslint-disable-next-line no-unused-vars
    async phones({ world }, use) {
        const phones = [];
        await use(phones);
        await Promise.all(phones.map((phone) => phone.close()));
        expect(phones.flatMap((phone) => phone.errors)).toEqual([]);
    },

    newPhone: ({ browser, world, phones }, use) =>
        use(async (options) => {
            const phone = await openPhone(browser, world, { ...options, prepare: catchUpListeners });
            phones.push(phone);
            return phone;
        }),

    // Stops the server's clock and every phone's at a China time.
    setTime: ({ world, phones }, use) =>
        use(async (when) => {
            world.clock.stopAt(when);
            await Promise.all(phones.map((phone) => phone.set({ clock: world.clock.setting() })));
        }),
});
