// An amount in the capital words (大写) of Chinese contracts and cheques, which no added stroke can alter.
import numerals from 'nzh/cn';
import { plainYuan } from '../money.js';

// Without its fraction of zero, a whole amount is closed with 整.
export const yuanInCapitals = (fen) => numerals.toMoney(plainYuan(fen).replace(/\.00$/, ''));
