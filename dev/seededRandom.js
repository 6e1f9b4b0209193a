// Random draws that a seed repeats.
import { createHash } from 'node:crypto';

export const seededRandom = (seed) => {
    let draws = 0;
    const fraction = () => createHash('md5').update(`${seed} ${draws++}`).digest().readUInt32BE() / 2 ** 32;
    const between = (min, max) => min + Math.floor(fraction() * (max - min + 1));
    return { fraction, between, pick: (items) => items[between(0, items.length - 1)] };
};
