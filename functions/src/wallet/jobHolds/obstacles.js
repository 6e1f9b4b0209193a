// What keeps the rest of a job's held wages from returning to the balance.
import { hasRecentCut } from './recentCuts.js';
import { waitingOn } from '../../../domain/attendance/days.js';
import { hasLapsed } from '../../../domain/attendance/suspicion.js';
import { NIGHT_ENDS } from '../../../domain/attendance/workDate.js';
import { termsOn } from '../../../domain/crew.js';
import { addDays, chinaDate, chinaInstant, earlierOf, HOUR_MS } from '../../../domain/dates.js';
import { takesApplications } from '../../../domain/jobs/places.js';
import { shiftOn } from '../../../domain/jobs/shiftHours.js';
import { figuresOf } from '../../../domain/pay/figures.js';
import { earningsIn } from '../../../domain/pay/trace.js';
import { refuse } from '../../../domain/refusal.js';
import { chunksOf, pagesOf, readDoc, readDocs } from '../../core/documents.js';
import { CHUNK_SIZE } from '../../payroll/longWork.js';
import { readUnpaidTimesheets } from '../../payroll/workRecords.js';

// For punches that were made with no signal.
const TIME_TO_SYNC_MS = 8 * HOUR_MS;

// A shift resumed in the small hours still belongs to the last date.
export const overAt = ({ lastDate }) => chinaInstant(addDays(lastDate, 1), NIGHT_ENDS);

export const employmentsOf = (job, { db }) =>
    db
        .collection('employments')
        .where('employerId', '==', job.employerId)
        .where('jobId', '==', job.id)
        .select('crewId');

const someRow = async (pages, holds) => {
    for await (const rows of pages) {
        if ((await Promise.all(rows.map(holds))).some(Boolean)) {
            return true;
        }
    }
    return false;
};

// A worker who is kept on has terms that still name the job, and their later wages must not keep its hold.
const termsUnder = ({ jobId, lastDate }, crew) =>
    crew.terms
        .filter((terms) => terms.jobId === jobId && terms.startDate <= lastDate)
        .map((terms) => ({ ...terms, endDate: earlierOf(terms.endDate, lastDate) }));

// Each of the job's workers by id, as a crew record with only those terms, and whether they are `unpaid`.
const readWorkers = async (job, hold, server) => {
    const { db, clock } = server;
    const workers = new Map();
    for await (const employments of pagesOf(employmentsOf(job, server), CHUNK_SIZE)) {
        const crews = await readDocs(
            db,
            employments.map(({ crewId }) => db.doc(`crew/${crewId}`)),
        );
        const timesheets = await readUnpaidTimesheets(db, crews, server);
        crews.forEach((whole, index) => {
            const crew = { ...whole, terms: termsUnder(hold, whole) };
            const unpaid = figuresOf(crew, timesheets[index], chinaDate(clock.now())).earnedFen > 0;
            workers.set(crew.workerId, { ...crew, unpaid });
        });
    }
    return workers;
};

const isAmong = (crew, employmentId) => crew.terms.some((terms) => terms.employmentId === employmentId);

// Whether a record is about the terms of such a crew record.
const CONCERNS = {
    shift: ({ date }, crew) => termsOn(crew, date),
    contract: ({ id }, crew) => isAmong(crew, id),
    advance: async ({ id }, crew, db) =>
        isAmong(crew, (await readDoc(db, db.doc(`advances/${id}`))).employmentId),
    payslip: async ({ id }, crew, db) =>
        earningsIn(await readDoc(db, db.doc(`payslips/${id}`))).some(({ employmentId }) =>
            isAmong(crew, employmentId),
        ),
};

const takesPeople = (job, now) => job.offeredCount > 0 || takesApplications(job, chinaDate(now));

const isAtWork = (crew, now) =>
    crew.openShift && termsOn(crew, crew.openShift.date) && !hasLapsed(crew.openShift, now);

const lastPunchesInAt = (terms) =>
    Math.max(overAt({ lastDate: terms.endDate }), shiftOn(terms, terms.endDate).endAt + TIME_TO_SYNC_MS);

const hasDaysLeft = (crew, now) =>
    crew.terms.some((terms) => terms.startDate <= terms.endDate && now < lastPunchesInAt(terms));

// A job that was closed early is over once nobody is left to work it.
const OBSTACLES = {
    'not-over': ({ job, hold, workers, now }) =>
        workers.some((crew) => isAtWork(crew, now) || hasDaysLeft(crew, now)) ||
        (now < overAt(hold) && takesPeople(job, now)),
    unreviewed: ({ theirs, now }) =>
        theirs('timesheets', ['reviewAt', '<=', now], (sheet, crew) =>
            waitingOn(sheet, now).some(({ date }) => termsOn(crew, date)),
        ),
    unpaid: ({ workers, theirs, db }) =>
        workers.some(({ unpaid }) => unpaid) ||
        theirs('payouts', ['status', 'in', ['pending', 'failed']], (payout, crew) =>
            CONCERNS[payout.runId ? 'payslip' : 'advance'](payout, crew, db),
        ),
    disputed: ({ theirs, db }) =>
        theirs('disputes', ['status', '==', 'open'], ({ subject }, crew) =>
            CONCERNS[subject.kind]?.(subject, crew, db),
        ),
    'may-dispute': ({ workers, server }) =>
        someRow(chunksOf(workers, CHUNK_SIZE), (crew) => hasRecentCut(crew, server)),
};

// Refuses with the first obstacle as its `cause`.
export const checkReturn = async (job, hold, server) => {
    const { db, clock } = server;
    const byId = await readWorkers(job, hold, server);
    const theirs = (path, filter, holds) =>
        someRow(
            pagesOf(
                db
                    .collection(path)
                    .where('employerId', '==', job.employerId)
                    .where(...filter),
                CHUNK_SIZE,
            ),
            (row) => byId.has(row.workerId) && holds(row, byId.get(row.workerId)),
        );
    const facts = { job, hold, workers: [...byId.values()], theirs, db, server, now: clock.now() };
    for (const [cause, stands] of Object.entries(OBSTACLES)) {
        if (await stands(facts)) {
            refuse('hold-stays', { cause });
        }
    }
};
