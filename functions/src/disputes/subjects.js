// Finds what a dispute is about, if that is the caller's to dispute. Each finder gives the two
// `parties`, a few facts to say what it is `about`, and for a report a `copy`, since a job can be
// edited and a conversation deleted with an account.
import { entryIn } from '../../domain/attendance/timesheet.js';
import { timesheetIdOf } from '../../domain/crew.js';
import { chinaDate, monthOf } from '../../domain/dates.js';
import { refuse } from '../../domain/refusal.js';
import { readDoc, readOwnDoc, rowsOf } from '../core/documents.js';

const COPIED_MESSAGES = 100;

const ownRecord = (path, { uid }, db) => readOwnDoc(db, db.doc(path), uid, 'employerId', 'workerId');

const FINDERS = {
    async shift({ id, crewId, date }, caller, db) {
        const crew = await ownRecord(`crew/${crewId}`, caller, db);
        const sheet = await readDoc(db, db.doc(`timesheets/${timesheetIdOf(crewId, monthOf(date))}`));
        return entryIn(sheet?.shifts, id)?.date === date
            ? { parties: crew, about: { date } }
            : refuse('not-found');
    },
    async payslip({ id }, caller, db) {
        const payslip = await ownRecord(`payslips/${id}`, caller, db);
        return { parties: payslip, about: { date: payslip.periodEnd, amountFen: payslip.netFen } };
    },
    async advance({ id }, caller, db) {
        const advance = await ownRecord(`advances/${id}`, caller, db);
        return {
            parties: advance,
            about: { date: chinaDate(advance.createdAt), amountFen: advance.amountFen },
        };
    },
    async contract({ id }, caller, db) {
        const contract = await ownRecord(`contracts/${id}`, caller, db);
        return { parties: contract, about: { title: contract.values.jobTitle } };
    },
    async job({ id }, { uid, role, profile }, db) {
        const { createdAt, titleTerms, ...job } =
            (await readDoc(db, db.doc(`jobs/${id}`))) ?? refuse('not-found');
        if (role !== 'seeker' || job.status === 'draft' || job.takenDown) {
            refuse('not-found');
        }
        return {
            parties: { ...job, workerId: uid, workerName: profile.legalName || profile.displayName },
            about: { title: job.title },
            copy: { job },
        };
    },
    async conversation({ id }, { uid }, db) {
        const application = await readOwnDoc(db, db.doc(`applications/${id}`), uid, 'employerId', 'seekerId');
        const latest = db
            .collection(`conversations/${id}/messages`)
            .orderBy('sentAt', 'desc')
            .limit(COPIED_MESSAGES);
        const messages = rowsOf(await latest.get()).map(({ senderId, kind, body, sentAt }) => ({
            by: senderId === application.employerId ? 'employer' : 'seeker',
            kind,
            text: body,
            at: sentAt.toMillis(),
        }));
        return {
            parties: { ...application, workerId: application.seekerId, workerName: application.seekerName },
            about: { title: application.jobTitle },
            copy: { messages: messages.reverse() },
        };
    },
};

export const findSubject = (subject, caller, { db }) => FINDERS[subject.kind](subject, caller, db);
