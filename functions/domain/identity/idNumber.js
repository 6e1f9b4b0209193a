// The resident ID number of GB 11643.
import isIdentityCard from 'validator/lib/isIdentityCard.js';
import { refuse } from '../refusal.js';
import { compact } from './compact.js';

export const WORKING_AGE = 16;

export const readIdNumber = (typed) => {
    // The check character X is often typed as a times sign or a Roman ten.
    const idNumber = compact(typed).replace(/[×Ⅹ]$/, 'X');
    if (/^\d{15}$/.test(idNumber)) {
        refuse('id-old-style');
    }
    if (idNumber.length !== 18) {
        refuse('id-length', { typed: idNumber.length });
    }
    return isIdentityCard(idNumber, 'zh-CN') ? idNumber : refuse('id-mistyped');
};

// Dates as yyyymmdd numbers differ by 10,000 for each whole year.
export const isOfWorkingAge = (idNumber, today) =>
    Number(today.replace(/-/g, '')) - Number(idNumber.slice(6, 14)) >= WORKING_AGE * 10_000;
