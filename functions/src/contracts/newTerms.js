// New terms, or a renewal: a contract that names the one it replaces. It takes no place on a job.
import { termsReplacedFrom } from '../../domain/contracts/terms.js';
import { refuse } from '../../domain/refusal.js';
import { newTermsInput } from '../../domain/schemas/contracts.js';
import { readDoc, readOwnDoc } from '../core/documents.js';
import { withoutLocks } from '../core/withoutLocks.js';
import { drawUp, prepareOffer, sendContract } from './drafting.js';

const BY_EMPLOYER = { who: 'employer', verified: true, input: newTermsInput };

// A crew record names the last new terms that were sent, so that only one set is open at a time.
export const readOpenNewTerms = async (reader, { newTermsId }, { db }) => {
    const contract = newTermsId && (await readDoc(reader, db.doc(`contracts/${newTermsId}`)));
    return contract?.status === 'sent' ? contract : null;
};

const drawUpNewTerms = async (reader, offer, crewId, server) => {
    const { db } = server;
    const crew = await readOwnDoc(reader, db.doc(`crew/${crewId}`), offer.employerId, 'employerId');
    if (await readOpenNewTerms(reader, crew, server)) {
        refuse('new-terms-waiting', { workerName: crew.workerName });
    }
    const worker = await readDoc(reader, db.doc(`profiles/${crew.workerId}`));
    const replaced = termsReplacedFrom(crew, offer.values.startDate);
    return drawUp(offer, { worker, knownAs: crew.workerName, crew, jobId: replaced.jobId, replaced }, server);
};

export const previewNewTerms = {
    ...BY_EMPLOYER,
    async run({ input: { crewId, ...values }, caller }, server) {
        const offer = await prepareOffer({ sender: caller, values }, server);
        const { text, workerName } = await drawUpNewTerms(server.db, offer, crewId, server);
        return { text, workerNames: [workerName] };
    },
};

export const sendNewTerms = {
    ...BY_EMPLOYER,
    async run({ input: { crewId, ...values }, caller, newId: id }, server) {
        const { db } = server;
        const offer = await prepareOffer({ sender: caller, values }, server);
        await withoutLocks(db, async (transaction) => {
            const repeated = await readDoc(transaction, db.doc(`contracts/${id}`));
            if (!repeated) {
                const contract = await drawUpNewTerms(transaction, offer, crewId, server);
                sendContract(transaction, { ...contract, id }, server);
                transaction.update(db.doc(`crew/${crewId}`), { newTermsId: id });
            }
        });
        return { contractIds: [id] };
    },
};
