// The signed-in employer's workers whose names hold what was typed, for <LiveList>.
import { workersOf } from '../services/crew.service.js';
import { useAccount } from './useAccount.js';
import { useNameSearch } from './useNameSearch.js';

export const useCrewSearch = (typed, { since } = {}) => {
    const { uid } = useAccount();
    return useNameSearch(typed, (nameFilter) => workersOf(uid, { since, nameFilter }));
};
