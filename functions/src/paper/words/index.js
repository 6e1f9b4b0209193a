// The wording of PDFs and spreadsheets.
import { chinaDate, chinaTime } from '../../../domain/dates.js';
import { payoutStateOf } from '../../../domain/pay/payoutAccount.js';
import en from './en.js';
import zh from './zh.js';

export const WORDS = { zh, en };

export const momentOf = (instant) => instant && `${chinaDate(instant)} ${chinaTime(instant)}`;

export const periodOf = ({ periodStart, periodEnd }) => `${periodStart} – ${periodEnd}`;

export const payoutInWords = (payslip, words) => words.payouts[payoutStateOf(payslip)];

export const accountInWords = ({ paidTo }, words) =>
    paidTo && `${words.channels[paidTo.channel]} ****${paidTo.ending}`;

// An addition or a deduction.
export const itemInWords = ({ kind, date, reason }, words) =>
    words.fact([words.itemKinds[kind], date].filter(Boolean).join(' '), reason);
