// Made-up numbers that pass their checks. None comes twice in one process.
import { randomInt } from 'node:crypto';
import { PNG } from 'pngjs';
import isIdentityCard from 'validator/lib/isIdentityCard.js';
import { addDays } from '../../functions/domain/dates.js';
import { creditCheckCharacter } from '../../functions/domain/identity/creditCode.js';

// A random start, because a world's data may outlive the process.
let serial = randomInt(9_000_000);

const padded = (number, digits) => String(number).padStart(digits, '0');

export const newPhoneNumber = () => `139${padded(++serial, 8)}`;

export const newIdNumber = (born = addDays('1972-01-01', (serial + 1) % 10_000)) => {
    const first17 = `440306${born.replaceAll('-', '')}${padded(Math.floor(++serial / 10_000), 3)}`;
    return [...'0123456789X'].map((check) => first17 + check).find((id) => isIdentityCard(id, 'zh-CN'));
};

export const newCreditCode = () => {
    const first17 = `91440300M${padded(++serial, 8)}`;
    return first17 + creditCheckCharacter(first17);
};

export const TINY_PHOTO = PNG.sync.write({ width: 16, height: 10, data: Buffer.alloc(16 * 10 * 4, 200) });
