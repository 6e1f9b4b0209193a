// A signed contract with its signature, for either party.
import { refuse } from '../../domain/refusal.js';
import { contractInput } from '../../domain/schemas/contracts.js';
import { readOwnDoc } from '../core/documents.js';
import { PNG_ADDRESS } from './signature.js';

export const FOR_EITHER_PARTY = { who: 'member', whileSuspended: true, input: contractInput };

export const readSignedContract = async ({ input, caller }, { db, files }) => {
    const ref = db.doc(`contracts/${input.contractId}`);
    const contract = await readOwnDoc(db, ref, caller.uid, 'employerId', 'workerId');
    if (contract.status !== 'signed') {
        refuse('not-signed');
    }
    return { contract, signature: await files.read(contract.workerSignatureUrl) };
};

export const signature = {
    ...FOR_EITHER_PARTY,
    run: async (call, server) =>
        PNG_ADDRESS + (await readSignedContract(call, server)).signature.toString('base64'),
};
