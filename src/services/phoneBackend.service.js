// What Firebase needs on a phone: somewhere to keep the sign-in, and long polling, since its
// streaming stalls on some phones and behind some carriers' proxies.
import { getReactNativePersistence } from 'firebase/auth';

export const onPhone = ({ storage }) => ({
    persistence: getReactNativePersistence(storage),
    firestore: { experimentalForceLongPolling: true },
});
