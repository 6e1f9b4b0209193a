// The wording of PDFs and spreadsheets.
import { chinaDate, chinaTime } from '../../../domain/dates.js';
import en from './en.js';
import zh from './zh.js';

export const WORDS = { zh, en };

export const momentOf = (instant) => instant && `${chinaDate(instant)} ${chinaTime(instant)}`;

export const periodOf = ({ periodStart, periodEnd }) => `${periodStart} – ${periodEnd}`;

export const payoutInWords = ({ payoutStatus, paidOutside, netFen }, words) =>
    words.payouts[(netFen === 0 && 'settled') || (paidOutside && 'outside') || payoutStatus];

export const accountInWords = ({ paidTo }, words) =>
    paidTo && `${words.channels[paidTo.channel]} ****${paidTo.ending}`;

// An addition or a deduction.
export const itemInWords = ({ kind, date, reason }, words) =>
    words.fact([words.itemKinds[kind], date].filter(Boolean).join(' '), reason);
