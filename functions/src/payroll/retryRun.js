// Sends a run's failed payouts again, and no others.
import { retryPayoutsOfRun } from '../wallet/payouts/retry.js';
import { readOwnRun } from './runRecords.js';

export const retryRun = async (target, server) => {
    const run = await readOwnRun(server.db, target, server);
    await retryPayoutsOfRun(run.id, server);
    return readOwnRun(server.db, target, server);
};
