// Sets a job's whole wage bill aside. An edit that the hold does not cover comes here too, so that the
// job and its money grow in one commit.
import { chinaDate } from '../../../domain/dates.js';
import { placesTaken } from '../../../domain/jobs/places.js';
import { LIMITS } from '../../../domain/limits.js';
import { holdFor, holdsOf } from '../../../domain/pay/jobHolds.js';
import { billOf, canHoldWages, coverOf, widened } from '../../../domain/pay/wageBill.js';
import { refuse } from '../../../domain/refusal.js';
import { holdWagesInput } from '../../../domain/schemas/jobHolds.js';
import { readOwnDoc } from '../../core/documents.js';
import { withoutLocks } from '../../core/withoutLocks.js';
import { moveMoney, readWallet } from '../ledger.js';
import { employmentsOf, overAt } from './obstacles.js';
import { returnRefOf } from './returnWages.js';

const CHECKS = {
    places: ({ job }) =>
        job.headcount >= placesTaken(job) ||
        refuse('headcount-taken', { field: 'headcount', min: placesTaken(job) }),
    room: ({ others }) =>
        others.length < LIMITS.heldJobs || refuse('too-many-holds', { max: LIMITS.heldJobs }),
    size: ({ moreFen }) =>
        moreFen <= LIMITS.amountFen || refuse('amount-too-large', { maxFen: LIMITS.amountFen }),
    agreed: ({ moreFen, agreedFen }) => moreFen <= agreedFen || refuse('beyond-held', { moreFen }),
};

// A cancelled booking gives its place back, and may still be owed wages.
const wasOffered = async (job, server) =>
    placesTaken(job) > 0 || !(await employmentsOf(job, server).limit(1).get()).empty;

export const holdWages = {
    who: 'employer',
    verified: true,
    input: holdWagesInput,
    run: ({ input: { jobId, agreedFen, edit }, caller: { uid }, newId }, server) =>
        withoutLocks(server.db, async (transaction) => {
            const jobRef = server.db.doc(`jobs/${jobId}`);
            const job = { ...(await readOwnDoc(transaction, jobRef, uid, 'employerId')), ...edit };
            if (!canHoldWages(job, chinaDate(server.clock.now()))) {
                refuse('cannot-hold');
            }
            const wallet = await readWallet(transaction, uid, server);
            const held = holdFor(wallet, jobId);
            const { amountFen = 0, leftFen = 0 } = held ?? {};
            // The hold goes on covering what anyone was offered.
            const cover =
                held && (await wasOffered(job, server)) ? widened(coverOf(job), held) : coverOf(job);
            const moreFen = Math.max(0, billOf(cover) - amountFen);
            const others = holdsOf(wallet).filter((hold) => hold !== held);
            Object.values(CHECKS).forEach((check) => check({ job, others, moreFen, agreedFen }));

            const cause = { jobId, jobTitle: job.title };
            const hold = { ...cause, ...cover, amountFen: amountFen + moreFen, leftFen: leftFen + moreFen };
            const entry = { ...cause, kind: 'job-hold', key: newId, amountFen: moreFen };
            moveMoney(transaction, wallet, entry, server, { jobHolds: [...others, hold] });
            transaction.update(jobRef, { ...edit, wagesHeld: true });
            transaction.set(returnRefOf(jobId, server), { employerId: uid, resumeAt: overAt(hold) });
            return hold;
        }),
};
