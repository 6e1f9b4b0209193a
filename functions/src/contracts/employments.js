// Keeps Employment documents in step with a crew record's terms. An employment has its contract's id.
import { isActive, lastDateOfTerms } from '../../domain/contracts/terms.js';
import { chinaDate } from '../../domain/dates.js';
import { nextReminderAt } from '../../domain/dayWork/reminders.js';
import { shiftLengthOf } from '../../domain/jobs/shiftHours.js';
import { packed } from '../../domain/packed.js';

export const termsOf = ({ id: employmentId, jobId, values }) => {
    const { jobTitle, payType, wageFen, startDate, endDate, monthStartDay, payCycle, payday } = values;
    return {
        employmentId,
        jobId,
        jobTitle,
        payType,
        wageFen,
        startDate,
        endDate,
        monthStartDay,
        payCycle,
        payday,
        payAtCheckOut: values.payAtCheckOut,
        shiftStart: values.shiftStart,
        shiftEnd: values.shiftEnd,
        shiftMs: shiftLengthOf(values),
    };
};

export const crewFieldsFor = (terms) => ({
    firstDate: terms[0].startDate,
    ...packed({ terms }, 'Terms'),
    lastDate: lastDateOfTerms(terms),
    everMonthly: terms.some(({ payType }) => payType === 'monthly'),
    lastPieceDate: lastDateOfTerms(terms.filter(({ payType }) => payType === 'piece')),
});

export const startEmployment = (transaction, contract, { db, clock }) => {
    const { employerId, workerId, crewId, booked = false } = contract;
    const { employmentId, ...terms } = termsOf(contract);
    transaction.create(db.doc(`employments/${employmentId}`), {
        ...terms,
        employerId,
        workerId,
        crewId,
        contractId: contract.id,
        active: true,
        ending: null,
        booked,
        remindAt: booked ? nextReminderAt(terms, clock.now()) : null,
    });
};

// `ending` says why: { by: 'employer' | 'seeker' | 'new-terms' }, and a reason or the new contract's id.
export const endEarly = (transaction, terms, { endDate, ...ending }, { db, clock }) => {
    if (endDate < terms.endDate) {
        const at = clock.now();
        transaction.update(db.doc(`employments/${terms.employmentId}`), {
            endDate,
            active: isActive({ ...terms, endDate }, chinaDate(at)),
            ending: { ...ending, at },
        });
    }
};
