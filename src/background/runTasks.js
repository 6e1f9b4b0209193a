// Runs every background task on the store that the screens use, if there are any.
import { currentUid } from '../services/session.service.js';
import { storeFor } from '../store/storeFor.js';
import { TASKS } from './tasks.js';

export const runTasks = async ({ device, backend }) => {
    const { store, persistor, connect } = storeFor({ device, backend });
    await connect();
    await currentUid(backend);
    await Promise.all(TASKS.map((task) => store.dispatch(task()).catch(device.reportError)));
    // The process may end the moment that this returns.
    await persistor.flush();
};
