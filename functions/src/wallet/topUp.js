// A top-up: the app opens the provider's payment address, and the provider's signed callback credits it once.
import { checkInput } from '../../domain/schemas/check.js';
import { amountFen, documentId, line, v } from '../../domain/schemas/fields.js';
import { topUpInput } from '../../domain/schemas/wallet.js';
import { addAlert } from '../alerts/addAlert.js';
import { idFrom, readDoc } from '../core/documents.js';
import { withoutLocks } from '../core/withoutLocks.js';
import { isSigned } from '../gateways/signing.js';
import { moveMoney, readWallet } from './ledger.js';

export const topUp = {
    who: 'employer',
    verified: true,
    input: topUpInput,
    async run({ input, caller, newId }, { db, clock, payouts }) {
        const order = { employerId: caller.uid, amountFen: input.amountFen };
        const ref = db.doc(`topUps/${idFrom(newId, order.amountFen)}`);
        await withoutLocks(db, async (transaction) => {
            if (!(await readDoc(transaction, ref))) {
                transaction.create(ref, {
                    ...order,
                    status: 'pending',
                    reference: null,
                    createdAt: clock.now(),
                    paidAt: null,
                });
            }
        });
        return { topUpId: ref.id, ...(await payouts.checkout({ ...order, key: ref.id })) };
    },
};

const paidNotice = v.object({ key: documentId, amountFen, reference: line(100) });

// Resolves to the HTTP status that the provider gets.
const credit = (notice, server) =>
    withoutLocks(server.db, async (transaction) => {
        const { key, reference } = notice;
        const ref = server.db.doc(`topUps/${key}`);
        const order = await readDoc(transaction, ref);
        if (order?.amountFen !== notice.amountFen) {
            return order ? 409 : 404;
        }
        if (order.status === 'pending') {
            const wallet = await readWallet(transaction, order.employerId, server);
            moveMoney(transaction, wallet, { ...notice, kind: 'top-up' }, server);
            transaction.update(ref, { status: 'paid', reference, paidAt: server.clock.now() });
            addAlert(
                transaction,
                { to: wallet.id, kind: 'topped-up', key, params: { amountFen: order.amountFen } },
                server,
            );
        }
        return 200;
    });

export const payoutCallback = async (request, response, server) => {
    // The action is signed too, so one of our own requests cannot be played back at us.
    if (
        !request.path.endsWith('/top-up-paid') ||
        !isSigned(request, server.settings.PAYOUT_SECRET, server.clock.now())
    ) {
        return response.sendStatus(401);
    }
    const { value } = checkInput(paidNotice, request.body);
    return response.sendStatus(value ? await credit(value, server) : 400);
};
