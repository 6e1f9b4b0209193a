// Where the phone is: { lat, lng, accuracyM, mocked }. A read that gets no fix resolves to
// { fault: 'denied', 'unavailable' or 'timeout' }.
import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

const FAULTS = { 1: 'denied', 3: 'timeout' };

// A running watch has a fix this young, so a tap need not wait for the next one.
const FRESH_MS = 2000;
const LEFT_OVER_MS = 15_000;
const ASK_AGAIN_MS = 500;

// Android's own provider, since most phones in China lack Google's services.
Geolocation.setRNConfiguration({
    locationProvider: 'android',
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
});

const fixOf = ({ coords, mocked }) => ({
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    mocked: mocked === true,
});

const ask = (precise, timeout) =>
    new Promise((resolve) => {
        Geolocation.getCurrentPosition(
            resolve,
            ({ code }) => resolve({ fault: FAULTS[code] ?? 'unavailable' }),
            { enableHighAccuracy: precise, timeout, maximumAge: FRESH_MS },
        );
    });

// When Core Location starts, it first hands over the last place that it knew, however old. Android
// does not, and stamps a fix with the satellites' time, which the phone's clock need not match.
const isLeftOver = ({ timestamp }) => Platform.OS === 'ios' && Date.now() - timestamp > LEFT_OVER_MS;

export const position = {
    async read({ precise, timeoutMs }) {
        const deadline = Date.now() + timeoutMs;
        for (let left = timeoutMs; left > 0; left = deadline - Date.now()) {
            const found = await ask(precise, left);
            if (!isLeftOver(found)) {
                return found.fault ? found : fixOf(found);
            }
            await new Promise((resolve) => setTimeout(resolve, ASK_AGAIN_MS));
        }
        return { fault: 'timeout' };
    },

    // Faults are left to read(), which says why there is no fix.
    watch(onFix) {
        const id = Geolocation.watchPosition(
            (found) => onFix(fixOf(found)),
            () => {},
            {
                enableHighAccuracy: true,
                distanceFilter: 0,
                maximumAge: FRESH_MS,
            },
        );
        return () => Geolocation.clearWatch(id);
    },
};
