// The worker declines an unsigned contract, or the employer voids it.
import { refuse } from '../../domain/refusal.js';
import { contractInput, declineInput } from '../../domain/schemas/contracts.js';
import { addAlert } from '../alerts/addAlert.js';
import { readOwnDoc } from '../core/documents.js';
import { closeOffer, voided } from './closeOffer.js';
import { alertAbout } from './drafting.js';
import { inTurnOnJob } from './jobTurns.js';

const turnDown =
    ({ party, otherParty, alertKind, outcomeOf }) =>
    async ({ input, caller }, server) => {
        const readContract = (reader) =>
            readOwnDoc(reader, server.db.doc(`contracts/${input.contractId}`), caller.uid, party);
        return inTurnOnJob(await readContract(server.db), server, async (transaction, job) => {
            const contract = await readContract(transaction);
            const outcome = outcomeOf(input);
            if (contract.status === 'sent') {
                await closeOffer(transaction, { contract, job }, outcome, server);
                addAlert(transaction, alertAbout(contract, alertKind, contract[otherParty]), server);
            } else if (contract.status !== outcome.status) {
                refuse(contract.status === 'signed' ? 'already-signed' : 'offer-closed');
            }
            return { status: outcome.status };
        });
    };

export const decline = {
    who: 'seeker',
    input: declineInput,
    run: turnDown({
        party: 'workerId',
        otherParty: 'employerId',
        alertKind: 'contract-declined',
        outcomeOf: ({ reason }) => ({ status: 'declined', declineReason: reason }),
    }),
};

export const voidContract = {
    who: 'employer',
    input: contractInput,
    run: turnDown({
        party: 'employerId',
        otherParty: 'workerId',
        alertKind: 'contract-voided',
        outcomeOf: () => voided('employer'),
    }),
};
