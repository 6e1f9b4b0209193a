// Money that the operator moves through the bank. Each function takes the caller's transaction, after
// its reads, so that the audit entry commits with it, and a `bankTransferInput`.
import { refuse } from '../../domain/refusal.js';
import { addAlert } from '../alerts/addAlert.js';
import { idFrom, readDoc } from '../core/documents.js';
import { moveMoney, readWallet } from './ledger.js';

// A reference serves once in the whole service. A repeat changes nothing, and resolves to false.
const bankTransfer =
    (kind, alertKind) =>
    async (transaction, { employerId, amountFen, reference }, server) => {
        const ref = server.db.doc(`bankTransfers/${idFrom(reference)}`);
        const earlier = await readDoc(transaction, ref);
        if (earlier) {
            const same =
                earlier.kind === kind && earlier.employerId === employerId && earlier.amountFen === amountFen;
            return same ? false : refuse('reference-used', { field: 'reference' });
        }
        const wallet = await readWallet(transaction, employerId, server);
        if (kind === 'bank-top-up' && wallet.verifyStatus !== 'verified') {
            refuse('unverified');
        }
        moveMoney(transaction, wallet, { kind, key: reference, amountFen, reference }, server);
        transaction.create(ref, { kind, employerId, amountFen, reference });
        addAlert(
            transaction,
            { to: employerId, kind: alertKind, key: reference, params: { amountFen } },
            server,
        );
        return true;
    };

export const creditBankTopUp = bankTransfer('bank-top-up', 'topped-up');

export const returnMoney = bankTransfer('return', 'money-returned');
