// The crew record: all that a punch or a payroll run needs to know of one employer and one worker.
import { packed } from './packed.js';
import { searchTermsOf } from './searchTerms.js';

export const PAY_TYPES = ['hourly', 'daily', 'monthly', 'piece'];

export const crewIdOf = (employerId, workerId) => `${employerId}_${workerId}`;

export const timesheetIdOf = (crewId, month) => `${crewId}_${month}`;

// The field that names this side in a record of two parties.
export const partyFieldOf = (role) => (role === 'employer' ? 'employerId' : 'workerId');

export const newCrewRecord = ({ employerId, workerId, workerName, companyName }) => ({
    employerId,
    workerId,
    workerName,
    companyName,
    nameTerms: searchTermsOf(workerName),
    terms: [],
    firstDate: null,
    lastDate: null,
    siteIds: [],
    openShift: null,
    endedShift: null,
    lastPunch: null,
    lastOut: null,
    checkIns: null,
    unpaidMonths: [],
    lastWorkDate: null,
    lastPaidDate: null,
    lastPeriodEnd: null,
    paidSpans: [],
    payslipCount: 0,
    owedAdvances: [],
    openAdvanceId: null,
});

// What to store for changes to a crew record, or for a new one, apart from its terms. The state of its
// punching is one text.
export const storedCrewFields = (crew, changes = crew) => {
    const punching = {};
    const { terms, ...open } = changes;
    for (const field of ['openShift', 'endedShift', 'lastPunch', 'lastOut', 'checkIns']) {
        punching[field] = field in changes ? changes[field] : crew[field];
        delete open[field];
    }
    return { ...open, ...packed(punching) };
};

// Terms never overlap, so at most one is in force.
export const termsOn = (crew, date) =>
    crew.terms.find(({ startDate, endDate }) => startDate <= date && date <= endDate);

// The terms in force on a date, or else the next to start.
export const nextTermsOf = (crew, date) =>
    crew.terms.find(({ startDate, endDate }) => endDate >= date && endDate >= startDate);
