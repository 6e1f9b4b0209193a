// The only way in which a wallet changes: an entry and its move, in one commit.
import { FieldValue } from 'firebase-admin/firestore';
import { changeOf, MOVES } from '../../domain/pay/ledger.js';
import { refuse } from '../../domain/refusal.js';
import { idFrom, readDoc } from '../core/documents.js';

export const readWallet = async (transaction, employerId, { db }) =>
    (await readDoc(transaction, db.doc(`employers/${employerId}`))) ?? refuse('not-found');

// `key` names the cause, so that a second move for it fails the commit. A move that changes the balance
// needs the `wallet` as this transaction read it; a payout needs only its id, and so waits for no read.
export const moveMoney = (transaction, wallet, { key, ...entry }, { db, clock }) => {
    const balanceChange = changeOf(entry, 'walletBalanceFen');
    const balanceAfterFen = wallet.walletBalanceFen + balanceChange;
    if (balanceAfterFen < 0) {
        refuse('insufficient-balance', { shortFen: -balanceAfterFen });
    }
    const walletRef = db.doc(`employers/${wallet.id}`);
    transaction.create(walletRef.collection('ledger').doc(idFrom(entry.kind, key)), {
        ...entry,
        ...(balanceChange !== 0 && { balanceAfterFen }),
        createdAt: clock.now(),
        // The servers' clocks differ, so the statement is ordered by the commit's own time.
        writtenAt: FieldValue.serverTimestamp(),
    });
    const increments = Object.keys(MOVES[entry.kind]).map((field) => [
        field,
        FieldValue.increment(changeOf(entry, field)),
    ]);
    transaction.update(walletRef, Object.fromEntries(increments));
};
