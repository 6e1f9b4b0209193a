// Reads outlive their screens by half a minute, and would keep Jest waiting that long.
import { reads } from '../../../src/store/reads.js';

export const stopReading = async ({ store, persistor }) => {
    jest.useRealTimers();
    store.dispatch(reads.util.resetApiState());
    await persistor.flush();
    // The store tells its subscribers on the next frame.
    await new Promise(requestAnimationFrame);
};
