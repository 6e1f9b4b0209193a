// Reads a contract, and keeps a worker's for reading offline.
import { useAccount } from '../../../hooks/useAccount.js';
import { useValue } from '../../../hooks/useValue.js';
import { contractById, contractsOf } from '../../../services/contracts.service.js';

export const useContract = (contractId) => {
    const account = useAccount();
    // A worker who signs from an alert may never have opened the list, whose copy is the one that lasts.
    useValue(account.role === 'seeker' && contractsOf(account));
    return useValue(contractById(contractId));
};
