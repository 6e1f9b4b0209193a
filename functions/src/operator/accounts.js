// One account as the operator sees it, suspending it, and taking down a job.
import { refuse } from '../../domain/refusal.js';
import { accountRequest, suspension, takedown } from '../../domain/schemas/operator.js';
import { addAlert } from '../alerts/addAlert.js';
import { readDoc, readDocs, rowsOf } from '../core/documents.js';
import { latestDisputesOf } from './disputes.js';
import { latestPayoutsTo } from './latestPayouts.js';
import { actingCall, lookingCall } from './operatorCalls.js';

const LATEST_JOBS = 100;
const LATEST_ENTRIES = 10;

const businessOf = async (uid, db) => {
    const [jobs, ledger] = await Promise.all([
        db
            .collection('jobs')
            .where('employerId', '==', uid)
            .where('status', 'in', ['open', 'closed'])
            .orderBy('createdAt', 'desc')
            .limit(LATEST_JOBS)
            .get(),
        db.collection(`employers/${uid}/ledger`).orderBy('writtenAt', 'desc').limit(LATEST_ENTRIES).get(),
    ]);
    return {
        jobs: rowsOf(jobs).map(({ createdAt, titleTerms, ...job }) => job),
        ledger: rowsOf(ledger).map(({ writtenAt, payoutIds, ...entry }) => entry),
    };
};

export const account = lookingCall('account', accountRequest, async ({ uid }, { db }) => {
    const [found, employer] = await readDocs(db, [db.doc(`profiles/${uid}`), db.doc(`employers/${uid}`)]);
    const {
        role,
        phone,
        legalName,
        displayName,
        verifyStatus,
        suspended,
        suspendReason = null,
        createdAt,
        deletedAt = null,
    } = found ?? refuse('not-found');
    const profile = {
        id: uid,
        role,
        phone,
        name: legalName || displayName,
        verifyStatus,
        suspended,
        suspendReason,
        createdAt,
        deletedAt,
    };
    const [disputes, payouts, business] = await Promise.all([
        latestDisputesOf(profile, db),
        role === 'seeker' ? latestPayoutsTo(uid, db) : [],
        employer && businessOf(uid, db),
    ]);
    return { subjectId: uid, shown: { profile, employer, disputes, payouts, ...business } };
});

// Every call and every rule for a write reads `suspended`, so it holds from this commit on.
export const setSuspension = actingCall(suspension, async (transaction, { input, newId }, server) => {
    const { uid, suspended, reason } = input;
    const ref = server.db.doc(`profiles/${uid}`);
    const profile = await readDoc(transaction, ref);
    if (!profile || profile.deletedAt) {
        refuse('not-found');
    }
    if (profile.suspended === suspended) {
        return null;
    }
    const action = suspended ? 'account-suspended' : 'account-restored';
    const suspendReason = suspended ? reason : null;
    transaction.update(ref, { suspended, suspendReason });
    addAlert(transaction, { to: uid, kind: action, key: newId, params: { reason: suspendReason } }, server);
    return { action, subjectId: uid, details: { reason } };
});

// A restored job stays closed until its employer opens it.
export const setTakedown = actingCall(takedown, async (transaction, { input, newId }, server) => {
    const { jobId, takenDown, reason } = input;
    const ref = server.db.doc(`jobs/${jobId}`);
    const job = await readDoc(transaction, ref);
    if (!job || job.status === 'draft') {
        refuse('not-found');
    }
    if (job.takenDown === takenDown) {
        return null;
    }
    const action = takenDown ? 'job-taken-down' : 'job-restored';
    const params = { jobId, jobTitle: job.title, reason: takenDown ? reason : null };
    transaction.update(ref, { takenDown, takedownReason: params.reason, status: 'closed' });
    addAlert(transaction, { to: job.employerId, kind: action, key: newId, params }, server);
    return { action, subjectId: job.employerId, details: { ...params, reason } };
});
