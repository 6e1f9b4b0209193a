// Each language on each phone in each state, named as in "en-320-large-full".
import { STATES } from './states.js';

const PHONES = {
    390: { width: 390, fontScale: 1 },
    320: { width: 320, fontScale: 1 },
    '320-large': { width: 320, fontScale: 1.3 },
};

export const VARIANTS = Object.keys(STATES).flatMap((state) =>
    ['zh', 'en'].flatMap((language) =>
        Object.entries(PHONES).map(([size, phone]) => ({
            name: `${language}-${size}-${state}`,
            state,
            language,
            ...phone,
        })),
    ),
);

// The one with the least room.
export const TIGHTEST = VARIANTS.find(({ name }) => name === 'en-320-large-full');
