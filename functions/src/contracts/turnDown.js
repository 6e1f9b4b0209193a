// The worker declines an unsigned contract, or the employer voids it.
import { refuse } from '../../domain/refusal.js';
import { contractInput, declineInput } from '../../domain/schemas/contracts.js';
import { addAlert } from '../alerts/addAlert.js';
import { readOwnDoc } from '../core/documents.js';
import { closeOffer, voided } from './closeOffer.js';
import { alertAbout } from './drafting.js';

const turnDown =
    ({ party, otherParty, alertKind, outcomeOf }) =>
    ({ input, caller }, server) =>
        server.db.runTransaction(async (transaction) => {
            const ref = server.db.doc(`contracts/${input.contractId}`);
            const contract = await readOwnDoc(transaction, ref, caller.uid, party);
            const outcome = outcomeOf(input);
            if (contract.status === 'sent') {
                await closeOffer(transaction, contract, outcome, server);
                addAlert(transaction, alertAbout(contract, alertKind, contract[otherParty]), server);
            } else if (contract.status !== outcome.status) {
                refuse(contract.status === 'signed' ? 'already-signed' : 'offer-closed');
            }
            return { status: outcome.status };
        });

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
