// The state of the pretend phone, which the panel and the tests set and the browser device reads.
import { SHENZHEN } from '../actors/places.js';

const name = new URLSearchParams(location.search).get('name');
const KEY = `handset ${name}`;
const listeners = new Set();

let state = {
    signal: true,
    clock: { offsetMs: 0 },
    position: { ...SHENZHEN, accuracyM: 10, mocked: false },
    indoors: false,
    // In a call, 'loudspeaker' or 'earpiece'.
    callAudio: null,
    // What the person answers when asked; anything left out is granted.
    permissions: {},
    lastAsked: null,
    settingsOpened: 0,
    tray: [],
    tapped: null,
    storageFull: false,
    // The app starts with no screen, as Android starts it for a background fetch.
    closed: false,
    ...JSON.parse(localStorage.getItem(KEY)),
};

export const handset = {
    name,
    get: () => state,
    set(changes) {
        state = { ...state, ...changes };
        localStorage.setItem(KEY, JSON.stringify(state));
        listeners.forEach((listener) => listener(changes));
    },
    // Calls back with a setting now, and whenever it is set.
    follow(setting, onValue) {
        const listener = (changes) => setting in changes && onValue(changes[setting]);
        listeners.add(listener);
        onValue(state[setting]);
        return () => void listeners.delete(listener);
    },
};
