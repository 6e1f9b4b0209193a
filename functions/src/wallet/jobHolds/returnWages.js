// Gives the rest of a job's held wages back: when the employer asks, or by itself once the job is over.
import { chinaDate, HOUR_MS } from '../../../domain/dates.js';
import { placesTaken, takesApplications } from '../../../domain/jobs/places.js';
import { holdFor, holdsOf } from '../../../domain/pay/jobHolds.js';
import { Refusal, refuse } from '../../../domain/refusal.js';
import { heldJobInput } from '../../../domain/schemas/jobHolds.js';
import { addAlert } from '../../alerts/addAlert.js';
import { readOwnDoc } from '../../core/documents.js';
import { holdingTurn, inTurn } from '../../payroll/confirming/turns.js';
import { resumeEach } from '../../payroll/longWork.js';
import { moveMoney, readWallet } from '../ledger.js';
import { checkReturn } from './obstacles.js';

export const returnRefOf = (jobId, { db }) => db.doc(`holdReturns/${jobId}`);

const readHeldJob = async (reader, { jobId, employerId }, server) => {
    const job = await readOwnDoc(reader, server.db.doc(`jobs/${jobId}`), employerId, 'employerId');
    const wallet = await readWallet(reader, employerId, server);
    return { job, wallet, hold: holdFor(wallet, jobId) };
};

// What reopening, extending or offering the job would change.
const outlineOf = ({ job, hold }, { clock }) =>
    [takesApplications(job, chinaDate(clock.now())), placesTaken(job), hold.lastDate].join();

const giveBack = (transaction, { wallet, hold }, key, server) => {
    const { jobId, jobTitle, leftFen: amountFen } = hold;
    const params = { jobId, jobTitle, amountFen };
    const jobHolds = holdsOf(wallet).filter((other) => other !== hold);
    moveMoney(transaction, wallet, { ...params, kind: 'job-return', key }, server, { jobHolds });
    transaction.update(server.db.doc(`jobs/${jobId}`), { wagesHeld: false });
    transaction.delete(returnRefOf(jobId, server));
    if (amountFen > 0) {
        addAlert(transaction, { to: wallet.id, kind: 'hold-returned', key, params }, server);
    }
};

// In a payroll turn, since work that a confirm has claimed looks paid and may yet be released.
const returnRest = (target, server) =>
    holdingTurn(target.employerId, server, async (turn) => {
        const checked = await readHeldJob(server.db, target, server);
        if (checked.hold) {
            await checkReturn(checked.job, checked.hold, server);
            await inTurn(turn, server, async (transaction) => {
                const current = await readHeldJob(transaction, target, server);
                if (outlineOf(current, server) !== outlineOf(checked, server)) {
                    refuse('hold-stays', { cause: 'not-over' });
                }
                giveBack(transaction, current, turn.token, server);
            });
        }
        return {};
    });

export const returnHeldWages = {
    who: 'employer',
    verified: true,
    input: heldJobInput,
    run: ({ input: { jobId }, caller }, server) => returnRest({ jobId, employerId: caller.uid }, server),
};

const tryReturning = async ({ id: jobId, employerId }, server) => {
    await returnRefOf(jobId, server)
        .update({ resumeAt: server.clock.now() + HOUR_MS })
        .catch(() => null);
    await returnRest({ jobId, employerId }, server).catch(
        (error) => error instanceof Refusal || Promise.reject(error),
    );
};

export const returnEndedHolds = (server) => resumeEach('holdReturns', tryReturning, server);
