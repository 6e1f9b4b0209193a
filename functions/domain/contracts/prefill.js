// What a contract says until the employer changes it.
import { addDays, addMonths, laterOf, monthOf } from '../dates.js';
import { CONTRACT_KINDS, usualKindFor } from './kinds.js';
import { earliestStartFor } from './terms.js';

// The 10th of the month, or Friday.
export const USUAL_PAYDAYS = { month: 10, week: 5, day: null };

const USUAL_MONTHS = 12;
const RENEWAL_WITHIN_DAYS = 30;

// The last day of a term of whole months. One from 31 January ends with February.
export const endOfTerm = (startDate, months) => {
    const month = addMonths(monthOf(startDate), months);
    const sameDay = addDays(`${month}-01`, Number(startDate.slice(8)) - 1);
    return addDays(monthOf(sameDay) === month ? sameDay : `${monthOf(sameDay)}-01`, -1);
};

export const valuesForJob = (job, today) => {
    const kind = usualKindFor(job);
    const [payCycle] = CONTRACT_KINDS[kind].payCycles;
    const startDate = laterOf(job.firstDate ?? today, today);
    return {
        kind,
        jobTitle: job.title,
        workplace: job.address,
        shiftStart: job.shiftStart,
        shiftEnd: job.shiftEnd,
        payType: job.payType,
        wageFen: job.payFen,
        monthStartDay: 1,
        payCycle,
        payday: USUAL_PAYDAYS[payCycle],
        payAtCheckOut: Boolean(job.payAtCheckOut),
        startDate,
        endDate: job.lastDate ? laterOf(job.lastDate, startDate) : endOfTerm(startDate, USUAL_MONTHS),
    };
};

// Near the end of a term this is a renewal; otherwise a change from tomorrow, to the same end.
export const valuesAfter = (contract, crew, today) => {
    const renewing = crew.lastDate <= addDays(today, RENEWAL_WITHIN_DAYS);
    const soonest = laterOf(addDays(today, 1), earliestStartFor(crew) ?? today);
    const startDate = laterOf(soonest, renewing ? addDays(crew.lastDate, 1) : contract.values.startDate);
    const endDate = crew.lastDate < startDate ? endOfTerm(startDate, USUAL_MONTHS) : crew.lastDate;
    return { ...contract.values, startDate, endDate };
};
