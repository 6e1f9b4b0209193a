// An empty world for one test, with its clock stopped. It ends with the test, and its alerts are then checked.
import { startWorld } from '../../dev/world/world.js';
import { stopNotingIndexes } from './indexes/usedIndexes.js';
import { checkAlertsIn } from './checkAlerts.js';

export const testWorld = async (test, { at = '2027-03-01T08:00', ...options } = {}) => {
    const world = await startWorld(options);
    world.clock.stopAt(at);
    test.after(() => checkAlertsIn(world).finally(() => stopNotingIndexes(world)));
    return world;
};
