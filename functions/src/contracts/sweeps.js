// What time alone brings about: offers lapse, and employments end with their term.
import pMap from 'p-map';
import { chinaDate } from '../../domain/dates.js';
import { addAlert } from '../alerts/addAlert.js';
import { pagesOf, readDoc } from '../core/documents.js';
import { closeOffer, voided } from './closeOffer.js';
import { alertAbout } from './drafting.js';
import { inTurnOnJob } from './jobTurns.js';

const PAGE_ROWS = 200;

const lapse = (due, server) =>
    inTurnOnJob(due, server, async (transaction, job) => {
        const contract = await readDoc(transaction, server.db.doc(`contracts/${due.id}`));
        if (contract?.status === 'sent') {
            await closeOffer(transaction, { contract, job }, voided('lapsed'), server);
            for (const party of [contract.employerId, contract.workerId]) {
                addAlert(transaction, alertAbout(contract, 'contract-lapsed', party), server);
            }
        }
    });

export const lapseOffers = async (server) => {
    const due = server.db
        .collection('contracts')
        .where('lapsesAt', '<=', server.clock.now())
        .orderBy('lapsesAt')
        .select('lapsesAt', 'jobId', 'workerId');
    for await (const contracts of pagesOf(due, PAGE_ROWS)) {
        await pMap(contracts, (contract) => lapse(contract, server), { stopOnError: false });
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
