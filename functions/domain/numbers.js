// Reads typed numbers by their digits, so that nothing passes through a fraction.
import { refuse } from './refusal.js';
import { tidyLine, toHalfWidth } from './text.js';

const IN_THOUSANDS = /^[1-9]\d{0,2}([, ]\d{3})+$/;

// Splits "1，200.50" into { whole: '1200', fraction: '50' }, after dropping what `units` matches.
export const readDigits = (typed, units) => {
    const text = tidyLine(toHalfWidth(typed)).replace(/。/g, '.').replace(units, '').trim();
    if (text === '') {
        refuse('required');
    }
    if (/^[-−—]/.test(text)) {
        refuse('number-negative');
    }
    const parts = /^([\d, ]*)(?:\.(\d*))?$/.exec(text);
    if (!parts || !/\d/.test(text)) {
        refuse('number-unreadable');
    }
    const [, whole, fraction = ''] = parts;
    if (/[, ]/.test(whole) && !IN_THOUSANDS.test(whole)) {
        refuse('number-separator');
    }
    return { whole: whole.replace(/[, ]/g, ''), fraction };
};

export const parseCount = (typed) => {
    const { whole, fraction } = readDigits(typed, /(个月|[人名个件米m])$/i);
    if (/[1-9]/.test(fraction) || fraction.length > 2) {
        refuse('number-not-whole');
    }
    return Number(whole);
};

export const sumOf = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

// From [key, number] pairs to { key: their sum }, without the sums that are zero.
export const sumsOf = (pairs) => {
    const sums = new Map();
    pairs.forEach(([key, value]) => sums.set(key, (sums.get(key) ?? 0) + value));
    return Object.fromEntries([...sums].filter(([, sum]) => sum !== 0));
};
