// Reads a contract, or takes it from the list, whose stored copy is there offline.
import { useAccount } from '../../../hooks/useAccount.js';
import { useValue } from '../../../hooks/useValue.js';
import { contractById, contractsOf } from '../../../services/contracts.service.js';

export const useContract = (contractId) => {
    const account = useAccount();
    const read = useValue(contractById(contractId));
    // A worker who signs from an alert may never have opened the list, so it is stored from here too.
    const list = useValue((account.role === 'seeker' || read.state === 'offline') && contractsOf(account));
    const listed = list.value?.find(({ id }) => id === contractId);
    return read.value === undefined && listed ? { ...read, state: 'ready', value: listed } : read;
};
