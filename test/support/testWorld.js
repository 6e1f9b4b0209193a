// An empty world for one test, with its clock stopped. It ends with the test.
import { startWorld } from '../../dev/world/world.js';

export const testWorld = async (test, { at = '2027-03-01T08:00', ...options } = {}) => {
    const world = await startWorld(options);
    world.clock.stopAt(at);
    test.after(world.stop);
    return world;
};
