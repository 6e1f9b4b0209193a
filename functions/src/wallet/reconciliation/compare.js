// Compares one wallet with its ledger, with what it is held for, and with the provider's books.
import { AggregateField } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { sumOf } from '../../../domain/numbers.js';
import { heldForJobs } from '../../../domain/pay/jobHolds.js';
import { changeOf, imbalanceOf, MOVES, WALLET_FIELDS } from '../../../domain/pay/ledger.js';
import { readWallet } from '../ledger.js';

// All of it is read as of one moment.
const readBooks = (employerId, server) =>
    server.db.runTransaction(
        async (transaction) => {
            const { db } = server;
            const sum = async (query, field = 'amountFen') =>
                (await transaction.get(query.aggregate({ sum: AggregateField.sum(field) }))).data().sum;
            const theirs = (path, ...statuses) =>
                db.collection(path).where('employerId', '==', employerId).where('status', 'in', statuses);
            const ledger = db.collection(`employers/${employerId}/ledger`);
            const entered = async (kind) => ({
                kind,
                amountFen: await sum(ledger.where('kind', '==', kind)),
            });
            const openRuns = theirs('payrollRuns', 'paying', 'partial', 'failed');
            return {
                wallet: await readWallet(transaction, employerId, server),
                entries: await Promise.all(Object.keys(MOVES).map(entered)),
                heldForRunsFen: (await sum(openRuns, 'totalFen')) - (await sum(openRuns, 'paidFen')),
                heldForAdvancesFen: await sum(theirs('advances', 'approved')),
                pendingFen: await sum(theirs('payouts', 'pending')),
            };
        },
        { readOnly: true },
    );

const totalsOf = (employerId, { payouts }) =>
    payouts.totalsOf(employerId).catch((error) => warn('The provider gave no totals.', error));

const beyond = (fen, least, most) => Math.min(0, fen - least) + Math.max(0, fen - most);

// Resolves to { check: fen by which our figure is too high }, and is empty when everything agrees.
export const differencesOf = async (employerId, server) => {
    // Money moves while we look, so our figures must lie between the provider's from before and after.
    const before = await totalsOf(employerId, server);
    const { wallet, entries, heldForRunsFen, heldForAdvancesFen, pendingFen } = await readBooks(
        employerId,
        server,
    );
    const after = await totalsOf(employerId, server);

    const againstLedger = (field) => [
        field,
        wallet[field] - sumOf(entries, (entry) => changeOf(entry, field)),
    ];
    const toppedUpFen = entries.find(({ kind }) => kind === 'top-up').amountFen;
    const checks = [
        ['equation', imbalanceOf(wallet)],
        ...WALLET_FIELDS.map(againstLedger),
        ['heldFor', wallet.heldFen - heldForRunsFen - heldForAdvancesFen - heldForJobs(wallet)],
        ...(before && after
            ? [
                  ['providerPaidIn', beyond(toppedUpFen, before.paidInFen, after.paidInFen)],
                  [
                      'providerPaidOut',
                      beyond(wallet.paidOutFen, before.paidOutFen - pendingFen, after.paidOutFen),
                  ],
              ]
            : [['providerSilent', toppedUpFen + wallet.paidOutFen]]),
    ];
    return Object.fromEntries(checks.filter(([, fen]) => fen !== 0));
};
