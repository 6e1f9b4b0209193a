// Offers a job to applicants. Hires plus open offers never exceed the headcount.
import { crewIdOf } from '../../domain/crew.js';
import { WAITING } from '../../domain/jobs/applications.js';
import { placesTaken } from '../../domain/jobs/places.js';
import { refuse } from '../../domain/refusal.js';
import { idFrom, readDocs } from '../core/documents.js';
import { drawUp, sendContract } from './drafting.js';

const jobStands = ({ job }) => job.takenDown && refuse('job-removed');

const allAreWaiting = ({ applications }) => {
    const other = applications.find(({ status }) => !WAITING.includes(status));
    return other && refuse('not-hireable', { workerName: other.seekerName });
};

const placesRemain = ({ job, applications }) => {
    const places = Math.max(0, job.headcount - placesTaken(job));
    return applications.length > places && refuse(places === 0 ? 'no-places' : 'too-few-places', { places });
};

export const offerIdOf = (sendingId, applicationId) => idFrom(sendingId, applicationId);

export const drawUpOffers = async (reader, { offer, job, applications }, server) => {
    const { db } = server;
    [jobStands, allAreWaiting, placesRemain].forEach((check) => check({ job, applications }));
    const found = await readDocs(
        reader,
        applications.flatMap(({ seekerId }) => [
            db.doc(`profiles/${seekerId}`),
            db.doc(`crew/${crewIdOf(job.employerId, seekerId)}`),
        ]),
    );
    return applications.map(({ id: applicationId, seekerName: knownAs }, index) => {
        const [worker, crew] = found.slice(2 * index);
        return drawUp(offer, { worker, knownAs, crew, jobId: job.id, applicationId }, server);
    });
};

// Reads, then writes. `offer` comes from prepareOffer, which sets the lapse. The job and the
// applications must have been read in this transaction, unless the caller is about to merge one in.
// The caller counts the offers on the job.
export const makeOffers = async (transaction, { offer, job, applications, sendingId }, server) => {
    const { db } = server;
    const contracts = await drawUpOffers(transaction, { offer, job, applications }, server);
    for (const contract of contracts) {
        const id = offerIdOf(sendingId, contract.applicationId);
        sendContract(transaction, { ...contract, id }, server);
        transaction.set(
            db.doc(`applications/${contract.applicationId}`),
            { status: 'offered', contractId: id, updatedAt: contract.sentAt },
            { merge: true },
        );
    }
};
