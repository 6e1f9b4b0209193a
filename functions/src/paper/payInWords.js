// An earning's rate and quantity, as paper shows them.
import { MINUTE_MS } from '../../domain/dates.js';
import { formatYuan } from '../../domain/money.js';

export const rateInWords = ({ jobTitle, wageFen, payType }, words) =>
    `${jobTitle} · ${formatYuan(wageFen, { short: true })}${words.perUnit[payType]}`;

export const quantityInWords = (payType, quantity, words) => {
    if (payType === 'hourly') {
        const minutes = Math.round(quantity / MINUTE_MS);
        return words.duration(Math.floor(minutes / 60), minutes % 60);
    }
    return payType === 'piece' ? words.pieces(quantity) : words.days(quantity);
};

export const earningInWords = (earning, words) =>
    `${rateInWords(earning, words)} · ${quantityInWords(earning.payType, earning.quantity, words)}`;
