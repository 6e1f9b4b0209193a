// The employer decides a request. Approval holds the money, starts the payout and makes it owed, in one commit.
import { chinaDate } from '../../../domain/dates.js';
import { crewChangesForDraws, drawsFor, holdsOf } from '../../../domain/pay/jobHolds.js';
import { refuse } from '../../../domain/refusal.js';
import { decisionInput } from '../../../domain/schemas/wallet.js';
import { dropAlert } from '../../alerts/addAlert.js';
import { readDocs } from '../../core/documents.js';
import { betweenConfirms } from '../../payroll/confirming/turns.js';
import { fundPay } from '../jobHolds/fundPay.js';
import { readWallet } from '../ledger.js';
import { newPayout, storedPayoutOf } from '../payouts/attempts.js';
import { queuePayoutJob } from '../payouts/queueJob.js';
import { payoutFieldsOf } from '../payouts/shown.js';
import { checkCap } from './cap.js';
import { changeAdvance, crewRefOf, readOwnAdvance, requestAlertOf, tellWorker } from './record.js';

const approve = async (transaction, advance, note, server) => {
    const { db, clock } = server;
    const { id: advanceId, employerId, workerId, workerName, amountFen } = advance;
    const crewRef = crewRefOf(advance, server);
    const [crew, profile] = await readDocs(transaction, [crewRef, db.doc(`profiles/${workerId}`)]);
    const earnings = await checkCap(transaction, crew, amountFen, server);
    const wallet = await readWallet(transaction, employerId, server);

    const now = clock.now();
    const payout = newPayout(advance, amountFen, profile, now);
    const draws = drawsFor({ crew, earnings, amountFen }, holdsOf(wallet), chinaDate(now));
    fundPay(transaction, wallet, { key: advanceId, amountFen, draws, advanceId, workerName }, server);
    transaction.create(db.doc(`payouts/${advanceId}`), storedPayoutOf(payout));
    queuePayoutJob(transaction, { payoutIds: [advanceId] }, server);
    transaction.update(crewRef, {
        ...crewChangesForDraws(crew, draws),
        owedAdvances: [...crew.owedAdvances, { advanceId, amountFen, approvedAt: now }],
    });
    const changes = { decidedAt: now, ...payoutFieldsOf(payout) };
    return changeAdvance(transaction, advance, changes, { event: 'approved', by: 'employer', note }, server);
};

const reject = (transaction, advance, note, server) => {
    transaction.update(crewRefOf(advance, server), { openAdvanceId: null });
    tellWorker(transaction, 'advance-rejected', advance, server);
    const changes = { status: 'rejected', decidedAt: server.clock.now() };
    return changeAdvance(transaction, advance, changes, { event: 'rejected', by: 'employer', note }, server);
};

const verdictOn = ({ status, cancelled }) =>
    cancelled ? null : status === 'rejected' ? 'reject' : 'approve';

export const decideAdvance = {
    who: 'employer',
    verified: true,
    input: decisionInput,
    run: (request, server) =>
        betweenConfirms(request.caller.uid, server, async (transaction) => {
            const { verdict, note } = request.input;
            const advance = await readOwnAdvance(transaction, request, server);
            if (advance.status !== 'requested') {
                return verdictOn(advance) === verdict ? advance : refuse('advance-decided');
            }
            dropAlert(transaction, requestAlertOf(advance), server);
            return { approve, reject }[verdict](transaction, advance, note, server);
        }),
};
