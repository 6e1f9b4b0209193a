// Where the phone is: { lat, lng, accuracyM, mocked }. A read that gets no fix resolves to
// { fault: 'denied', 'unavailable' or 'timeout' }.
import Geolocation from '@react-native-community/geolocation';

const FAULTS = { 1: 'denied', 3: 'timeout' };

// A running watch has a fix this young, so a tap need not wait for the next one.
const FRESH_MS = 2000;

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

export const position = {
    read: ({ precise, timeoutMs }) =>
        new Promise((resolve) => {
            Geolocation.getCurrentPosition(
                (found) => resolve(fixOf(found)),
                ({ code }) => resolve({ fault: FAULTS[code] ?? 'unavailable' }),
                { enableHighAccuracy: precise, timeout: timeoutMs, maximumAge: FRESH_MS },
            );
        }),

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
