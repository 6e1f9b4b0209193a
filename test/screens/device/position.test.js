import Geolocation from '@react-native-community/geolocation';
import { position } from '../../../src/device/position.js';

jest.mock('@react-native-community/geolocation', () => ({
    setRNConfiguration: jest.fn(),
    getCurrentPosition: jest.fn(),
    watchPosition: jest.fn(() => 1000),
    clearWatch: jest.fn(),
}));

const FOUND = { coords: { latitude: 22.5, longitude: 113.9, accuracy: 12 }, mocked: true };
const FIX = { lat: 22.5, lng: 113.9, accuracyM: 12, mocked: true };

test('needs none of Google’s services, and never runs in the background', () => {
    expect(Geolocation.setRNConfiguration.mock.calls).toMatchObject([
        [{ locationProvider: 'android', enableBackgroundLocationUpdates: false }],
    ]);
});

test('reads a young fix with its mock flag', async () => {
    Geolocation.getCurrentPosition.mockImplementation((found) => found(FOUND));
    expect(await position.read({ precise: false, timeoutMs: 8000 })).toEqual(FIX);
    expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toEqual({
        enableHighAccuracy: false,
        timeout: 8000,
        maximumAge: 2000,
    });
});

test('never takes the old fix with which iOS starts', async () => {
    const yesterday = {
        coords: { latitude: 39.9, longitude: 116.4, accuracy: 5 },
        timestamp: Date.now() - 86_400_000,
    };
    Geolocation.getCurrentPosition
        .mockImplementation((found) => found(yesterday))
        .mockImplementationOnce((found) => found(yesterday))
        .mockImplementationOnce((found) => found({ ...FOUND, timestamp: Date.now() }));
    expect(await position.read({ precise: true, timeoutMs: 600_000 })).toEqual(FIX);
    expect(await position.read({ precise: true, timeoutMs: 1 })).toEqual({ fault: 'timeout' });
});

test.each([
    [1, 'denied'],
    [2, 'unavailable'],
    [3, 'timeout'],
])('error %i is %s', async (code, fault) => {
    Geolocation.getCurrentPosition.mockImplementation((found, failed) => failed({ code }));
    expect(await position.read({ precise: true, timeoutMs: 8000 })).toEqual({ fault });
});

test('watches every step until stopped', () => {
    const onFix = jest.fn();
    const stop = position.watch(onFix);
    const [found, , { distanceFilter }] = Geolocation.watchPosition.mock.lastCall;
    found(FOUND);
    stop();
    expect(distanceFilter).toBe(0);
    expect(onFix).toHaveBeenCalledWith(FIX);
    expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});
