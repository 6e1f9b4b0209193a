// Hire: sends the same contract to one applicant or many, to all of them or to none.
import { refuse } from '../../domain/refusal.js';
import { offerInput } from '../../domain/schemas/contracts.js';
import { readDocs, readOwnDoc } from '../core/documents.js';
import { prepareOffer } from './drafting.js';
import { drawUpOffers, makeOffers, offerIdOf } from './makeOffers.js';

const BY_EMPLOYER = { who: 'employer', verified: true, input: offerInput };

const readApplicants = async (reader, { jobId, applicationIds }, employerId, { db }) => {
    const job = await readOwnDoc(reader, db.doc(`jobs/${jobId}`), employerId, 'employerId');
    const refs = [...new Set(applicationIds)].map((id) => db.doc(`applications/${id}`));
    const applications = await readDocs(reader, refs);
    return applications.every((found) => found?.jobId === jobId)
        ? { job, applications }
        : refuse('not-found');
};

const offerOf = ({ input: { jobId, applicationIds, ...values }, caller }, server) =>
    prepareOffer({ sender: caller, values }, server);

export const previewOffer = {
    ...BY_EMPLOYER,
    async run({ input, caller }, server) {
        const applicants = await readApplicants(server.db, input, caller.uid, server);
        const offer = await offerOf({ input, caller }, server);
        const contracts = await drawUpOffers(server.db, { offer, ...applicants }, server);
        return { text: contracts[0].text, workerNames: contracts.map(({ workerName }) => workerName) };
    },
};

export const send = {
    ...BY_EMPLOYER,
    async run({ input, caller, newId: sendingId }, server) {
        const { db } = server;
        const offer = await offerOf({ input, caller }, server);
        return db.runTransaction(async (transaction) => {
            const applicants = await readApplicants(transaction, input, caller.uid, server);
            const contractIds = applicants.applications.map(({ id }) => offerIdOf(sendingId, id));
            const { exists: repeated } = await transaction.get(db.doc(`contracts/${contractIds[0]}`));
            if (!repeated) {
                await makeOffers(transaction, { offer, ...applicants, sendingId }, server);
                transaction.update(db.doc(`jobs/${input.jobId}`), {
                    offeredCount: applicants.job.offeredCount + contractIds.length,
                });
            }
            return { contractIds };
        });
    },
};
