// Permission for 'camera', 'microphone', 'location' or 'notifications': 'granted', 'denied' (may be
// asked for), 'blocked' (only Settings can change it) or, for location, 'approximate'.
import { Platform } from 'react-native';
import {
    checkLocationAccuracy,
    checkMultiple,
    checkNotifications,
    openSettings,
    PERMISSIONS,
    requestMultiple,
    requestNotifications,
} from 'react-native-permissions';

const { ANDROID, IOS } = PERMISSIONS;

// Android grants precise location only when approximate is asked for with it.
const NEEDS = Platform.select({
    android: {
        camera: [ANDROID.CAMERA],
        microphone: [ANDROID.RECORD_AUDIO],
        location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
    },
    ios: { camera: [IOS.CAMERA], microphone: [IOS.MICROPHONE], location: [IOS.LOCATION_WHEN_IN_USE] },
});

const plainly = (answer) => (['granted', 'denied'].includes(answer) ? answer : 'blocked');

const standing = (ask, askNotifications) => async (name) => {
    if (name === 'notifications') {
        return plainly((await askNotifications()).status);
    }
    const answers = await ask(NEEDS[name]);
    const [full, coarse] = NEEDS[name].map((permission) => answers[permission]);
    if (full === 'granted') {
        const reduced =
            name === 'location' && Platform.OS === 'ios' && (await checkLocationAccuracy()) === 'reduced';
        return reduced ? 'approximate' : 'granted';
    }
    return coarse === 'granted' ? 'approximate' : plainly(full);
};

export const permissions = {
    check: standing(checkMultiple, checkNotifications),
    request: standing(requestMultiple, () => requestNotifications(['alert', 'sound'])),
    openSettings: () => openSettings('application'),
};
