// Stands in for the libraries' native halves, so that their JavaScript runs. Import it before any of them.
import { DeviceEventEmitter, NativeModules } from 'react-native';

// A method that is not given does nothing, and remembers its calls.
const nativeModule = (given) =>
    new Proxy(given, {
        get: (known, name) =>
            name in known || typeof name !== 'string' || !/^(?!then$)[a-z]/.test(name)
                ? known[name]
                : (known[name] = jest.fn(async () => undefined)),
    });

export const disk = new Map();

export const SETTINGS = {
    FIREBASE_PROJECT_ID: 'demo-entry',
    FIREBASE_API_KEY: 'key',
    FUNCTIONS_URL: 'https://functions.invalid',
    SUPPORT_PHONE: '400-000-0000',
};

const MODULES = {
    ImagePicker: {},
    InCallManager: {},
    NotifeeApiModule: { getConstants: () => ({ ANDROID_API_LEVEL: 34 }) },
    ReactNativeBlobUtil: {
        getConstants: () => ({ CacheDir: '/cache', DocumentDir: '/documents' }),
        exists: (path, answer) => answer(false),
    },
    RNAsyncStorage: {
        getValues: async (database, keys) => keys.map((key) => ({ key, value: disk.get(key) })),
        setValues: async (database, pairs) => pairs.forEach(({ key, value }) => disk.set(key, value)),
        removeValues: async (database, keys) => keys.forEach((key) => disk.delete(key)),
    },
    RNBackgroundFetch: {},
    RNCConfigModule: { getConfig: () => ({ config: SETTINGS }) },
    RNCDatePicker: {},
    RNCGeolocation: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCNetInfo: { getCurrentState: async () => ({ type: 'none', isConnected: false }) },
    RNCTimePicker: {},
    RNCWebViewModule: {},
    RNDeviceInfo: { getUniqueId: async () => 'this-phone' },
    RNPermissions: {},
    RNShare: { getConstants: () => ({}) },
    WebRTCModule: {},
};

for (const [name, given] of Object.entries(MODULES)) {
    NativeModules[name] = nativeModule(given);
}

export const native = NativeModules;

export const emitNative = (event, body) => DeviceEventEmitter.emit(event, body);
