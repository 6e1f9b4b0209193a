// Drawing a contract up and sending it, for a hire and for new terms alike.
import { termsAfterSigning } from '../../domain/contracts/terms.js';
import { crewIdOf, newCrewRecord } from '../../domain/crew.js';
import { chinaDate, DAY_MS } from '../../domain/dates.js';
import { refuse } from '../../domain/refusal.js';
import { searchTermsOf } from '../../domain/searchTerms.js';
import { isVerified } from '../../domain/verified.js';
import { addAlert } from '../alerts/addAlert.js';
import { contractText, hashOfText } from './contractText.js';
import { readTemplate } from './templates/index.js';

const OFFER_LAPSE_MS = 7 * DAY_MS;

// What all the contracts of one sending share. `sender` is the employer: { uid, profile, employer }.
// A `booked` contract is day work: its shifts are reminded of, and it can be cancelled by itself.
export const prepareOffer = async ({ sender, values, lapseMs = OFFER_LAPSE_MS, booked = false }, server) => ({
    employerId: sender.uid,
    company: {
        companyName: sender.employer.companyName,
        creditCode: sender.employer.creditCode,
        companyAddress: sender.employer.address,
        ownerName: sender.profile.legalName,
    },
    template: await readTemplate(values, server),
    values,
    lapseMs,
    booked,
});

// `worker` is a profile. Refuses a contract that could not be signed as things stand.
export const drawUp = (
    offer,
    { worker, knownAs, crew, jobId, applicationId = null, replaced },
    { clock },
) => {
    if (!isVerified(worker) || worker.suspended) {
        refuse('worker-cannot-sign', { workerName: knownAs });
    }
    const { employerId, company, template, values, lapseMs } = offer;
    const now = clock.now();
    const workerName = worker.legalName;
    const parties = { employerId, workerId: worker.id, workerName, companyName: company.companyName };
    const replaces = replaced?.employmentId ?? null;
    termsAfterSigning(crew ?? newCrewRecord(parties), values, { replaces, today: chinaDate(now) });
    const text = contractText(template, { values, company, workerName, replaced });
    return {
        ...parties,
        nameTerms: searchTermsOf(workerName),
        crewId: crewIdOf(employerId, worker.id),
        jobId,
        applicationId,
        replaces,
        booked: offer.booked,
        templateId: template.id,
        values,
        text,
        docHash: hashOfText(text),
        status: 'sent',
        sentAt: now,
        lapsesAt: now + lapseMs,
        signedAt: null,
        workerSignatureUrl: null,
    };
};

export const alertAbout = (contract, kind, to) => {
    const { id: contractId, companyName, workerName, values } = contract;
    return {
        to,
        kind,
        key: contractId,
        params: { contractId, companyName, workerName, jobTitle: values.jobTitle },
    };
};

export const sendContract = (transaction, contract, server) => {
    const { id, ...fields } = contract;
    transaction.create(server.db.doc(`contracts/${id}`), fields);
    addAlert(
        transaction,
        { ...alertAbout(contract, 'contract-sent', contract.workerId), urgent: true },
        server,
    );
};
