// The phone's clock, language, id and log.
import { getUniqueId } from 'react-native-device-info';

export const system = {
    clock: { now: Date.now },
    locale: Intl.DateTimeFormat().resolvedOptions().locale,
    deviceId: getUniqueId,
    // eslint-disable-next-line no-console
    reportError: (error) => console.error(error),
};
