// Either party cancels one booking from a day that is still to come. Its place goes back to the job,
// and the pair's other contracts stay.
import { termsAfterCancelling } from '../../domain/contracts/terms.js';
import { addDays, chinaDate, laterOf } from '../../domain/dates.js';
import { canCancel, firstDayToCancel } from '../../domain/dayWork/cancelling.js';
import { vacancyOf } from '../../domain/jobs/applications.js';
import { freedAfterCancelling } from '../../domain/jobs/freedPlaces.js';
import { refuse } from '../../domain/refusal.js';
import { cancelBookingInput } from '../../domain/schemas/dayWork.js';
import { addAlert } from '../alerts/addAlert.js';
import { settleContract, voided } from '../contracts/closeOffer.js';
import { alertAbout } from '../contracts/drafting.js';
import { crewFieldsFor, endEarly } from '../contracts/employments.js';
import { inTurnOnJob } from '../contracts/jobTurns.js';
import { readOpenNewTerms } from '../contracts/newTerms.js';
import { readDoc, readDocs, readOwnDoc } from '../core/documents.js';
import { isEmployerActive } from '../hiring/newApplication.js';

const BY_ROLE = {
    seeker: { told: 'employerId', kind: 'booking-given-up', ending: () => ({ status: 'withdrawn' }) },
    employer: {
        told: 'workerId',
        kind: 'booking-cancelled',
        ending: (rejectReason) => ({ status: 'rejected', rejectReason }),
    },
};

const givePlaceBack = async (transaction, { contract, job, role, reason, freed }, server) => {
    const ref = server.db.doc(`applications/${contract.applicationId}`);
    // It and the job may each have gone with their owner's account.
    const application = await readDoc(transaction, ref);
    if (job) {
        const mayReopen = role === 'seeker' && (await isEmployerActive(job, server));
        const today = chinaDate(server.clock.now());
        transaction.changeJob((latest) => ({
            ...freed(latest),
            hiredCount: latest.hiredCount - 1,
            ...(mayReopen && vacancyOf(latest, today) === 'filled' && { status: 'open' }),
        }));
    }
    if (application) {
        transaction.update(ref, {
            ...BY_ROLE[role].ending(reason),
            contractId: null,
            updatedAt: server.clock.now(),
        });
    }
};

const cancel = async (transaction, { contract, job, role, from, reason }, server) => {
    const { db, clock } = server;
    const crewRef = db.doc(`crew/${contract.crewId}`);
    const [crew, employment] = await readDocs(transaction, [crewRef, db.doc(`employments/${contract.id}`)]);
    if (!employment) {
        refuse('not-signed');
    }
    const who = { role, from, now: clock.now() };
    if (!canCancel(crew, employment, who)) {
        return employment.ending?.cancelled ? {} : refuse('nothing-to-cancel');
    }
    const firstDay = firstDayToCancel(crew, employment, who);
    const endDate = addDays(firstDay, -1);
    // Signing these later would bring the booking back.
    const newTerms = await readOpenNewTerms(transaction, crew, server);
    if (newTerms?.replaces === contract.id) {
        settleContract(transaction, newTerms, voided('ended'), server);
    }
    transaction.update(crewRef, crewFieldsFor(termsAfterCancelling(crew, contract.id, endDate)));
    endEarly(
        transaction,
        { ...employment, employmentId: contract.id },
        { endDate, by: role, reason, cancelled: true },
        server,
    );
    const terms = crew.terms.find(({ employmentId }) => employmentId === contract.id);
    const freed = (latest) => ({ freedFrom: freedAfterCancelling(latest, terms, endDate) });
    // A second cancellation only takes more days off.
    if (!terms.cancelled) {
        await givePlaceBack(transaction, { contract, job, role, reason, freed }, server);
    } else if (job) {
        transaction.changeJob(freed);
    }
    const { params, ...alert } = alertAbout(contract, BY_ROLE[role].kind, contract[BY_ROLE[role].told]);
    const date = laterOf(firstDay, employment.startDate);
    addAlert(transaction, { ...alert, key: `${contract.id} ${date}`, params: { ...params, date } }, server);
    return {};
};

export const cancelBooking = {
    who: 'member',
    input: cancelBookingInput,
    async run({ input: { contractId, ...asked }, caller: { uid, role } }, server) {
        const { db } = server;
        const contract = await readOwnDoc(
            db,
            db.doc(`contracts/${contractId}`),
            uid,
            'employerId',
            'workerId',
        );
        return inTurnOnJob(contract, server, (transaction, job) =>
            cancel(transaction, { ...asked, contract, job, role }, server),
        );
    },
};
