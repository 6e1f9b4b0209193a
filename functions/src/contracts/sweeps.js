// What time alone brings about: offers lapse, and employments end with their term.
import { chinaDate } from '../../domain/dates.js';
import { addAlert } from '../alerts/addAlert.js';
import { pagesOf, readDoc } from '../core/documents.js';
import { closeOffer, voided } from './closeOffer.js';
import { alertAbout } from './drafting.js';

const PAGE_ROWS = 200;

const lapse = (contractId, server) =>
    server.db.runTransaction(async (transaction) => {
        const contract = await readDoc(transaction, server.db.doc(`contracts/${contractId}`));
        if (contract?.status === 'sent') {
            await closeOffer(transaction, contract, voided('lapsed'), server);
            for (const party of [contract.employerId, contract.workerId]) {
                addAlert(transaction, alertAbout(contract, 'contract-lapsed', party), server);
            }
        }
    });

// One at a time, since offers that lapse together mostly share a job.
export const lapseOffers = async (server) => {
    const due = server.db.collection('contracts').where('lapsesAt', '<=', server.clock.now());
    for await (const contracts of pagesOf(due.orderBy('lapsesAt').select('lapsesAt'), PAGE_ROWS)) {
        for (const { id } of contracts) {
            await lapse(id, server);
        }
    }
};

// A last day only ever moves earlier, so this needs no transaction.
export const retireEmployments = async ({ db, clock }) => {
    const over = db
        .collection('employments')
        .where('active', '==', true)
        .where('endDate', '<', chinaDate(clock.now()));
    for await (const employments of pagesOf(over.orderBy('endDate'), PAGE_ROWS)) {
        const batch = db.batch();
        employments.forEach(({ id }) => batch.update(db.doc(`employments/${id}`), { active: false }));
        await batch.commit();
    }
};
