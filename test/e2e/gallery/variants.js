// Each language on each phone in each state, named as in "en-320-large-full". One tour takes a language
// and a state, and shows each screen on all the phones before it goes on.
import { STATES } from './states.js';

// From the least room to the most.
const SIZES = [
    { name: '320-large', width: 320, height: 640, fontScale: 1.3 },
    { name: '320', width: 320, height: 640, fontScale: 1 },
    { name: '390', width: 390, height: 844, fontScale: 1 },
];

export const TOURS = Object.keys(STATES).flatMap((state) =>
    ['en', 'zh'].map((language) => ({ state, language, sizes: SIZES })),
);

export const TIGHTEST = { state: 'full', language: 'en', sizes: SIZES.slice(0, 1) };
