// The only way in which a wallet changes: an entry and its move, in one commit.
import { FieldValue } from 'firebase-admin/firestore';
import { sumsOf } from '../../domain/numbers.js';
import { changeOf, WALLET_FIELDS } from '../../domain/pay/ledger.js';
import { refuse } from '../../domain/refusal.js';
import { idFrom, readDoc } from '../core/documents.js';

export const readWallet = async (transaction, employerId, { db }) =>
    (await readDoc(transaction, db.doc(`employers/${employerId}`))) ?? refuse('not-found');

// `key` names the cause, so that a second move for it fails the commit. A move that changes the balance
// needs the `wallet` as this transaction read it; a payout needs only its id, and so waits for no read.
// A commit writes the wallet once, so several `entries` and any other `changes` to it come together.
export const moveMoney = (transaction, wallet, entries, { db, clock }, changes) => {
    const moves = [entries].flat().filter(({ amountFen }) => amountFen > 0);
    const walletRef = db.doc(`employers/${wallet.id}`);
    const sums = sumsOf(
        moves.flatMap((entry) => WALLET_FIELDS.map((field) => [field, changeOf(entry, field)])),
    );
    const balanceAfterFen = wallet.walletBalanceFen + (sums.walletBalanceFen ?? 0);
    if (balanceAfterFen < 0) {
        refuse('insufficient-balance', { shortFen: -balanceAfterFen });
    }
    for (const { key, ...entry } of moves) {
        transaction.create(walletRef.collection('ledger').doc(idFrom(entry.kind, key)), {
            ...entry,
            ...(changeOf(entry, 'walletBalanceFen') !== 0 && { balanceAfterFen }),
            createdAt: clock.now(),
            // The servers' clocks differ, so the statement is ordered by the commit's own time.
            writtenAt: FieldValue.serverTimestamp(),
        });
    }
    const increments = Object.entries(sums).map(([field, fen]) => [field, FieldValue.increment(fen)]);
    transaction.update(walletRef, { ...Object.fromEntries(increments), ...changes });
};
