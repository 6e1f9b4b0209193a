// Money is integer fen from the keyboard on.
import { LIMITS } from './limits.js';
import { readDigits } from './numbers.js';
import { refuse } from './refusal.js';

export const parseYuan = (typed) => {
    const { whole, fraction } = readDigits(typed, /^(¥|RMB|CNY)|(元整?|块钱?|yuan)$/gi);
    if (fraction.length > 2) {
        refuse('amount-decimals');
    }
    const fen = Number(whole + fraction.padEnd(2, '0'));
    if (fen > LIMITS.amountFen) {
        refuse('amount-too-large', { maxFen: LIMITS.amountFen });
    }
    return fen;
};

// "1200.50": what a person would type.
export const plainYuan = (fen) => {
    const digits = String(Math.abs(fen)).padStart(3, '0');
    return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
};

// "¥1,200.50". `short` drops a fraction of zero, as for a rate; `signed` marks gains too.
export const formatYuan = (fen, { short = false, signed = false } = {}) => {
    const grouped = plainYuan(fen).replace(/\B(?=(\d{3})+\.)/g, ',');
    const sign = fen < 0 ? '−' : signed && fen > 0 ? '+' : '';
    return `${sign}¥${short ? grouped.replace(/\.00$/, '') : grouped}`;
};

// fen × part ÷ whole, rounded half up. BigInt, because a rate times milliseconds passes 2^53.
export const shareOf = (fen, part, whole) =>
    Number((2n * BigInt(fen) * BigInt(part) + BigInt(whole)) / (2n * BigInt(whole)));
