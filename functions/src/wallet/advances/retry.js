// A failed advance stays owed to the worker, and the employer sends it again.
import { advanceInput } from '../../../domain/schemas/wallet.js';
import { retryPayouts } from '../payouts/retry.js';
import { readOwnAdvance } from './record.js';

export const retryAdvance = {
    who: 'employer',
    verified: true,
    input: advanceInput,
    async run(request, server) {
        const { id } = await readOwnAdvance(server.db, request, server);
        await retryPayouts([id], 'employer', server);
        return readOwnAdvance(server.db, request, server);
    },
};
