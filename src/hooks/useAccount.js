// The signed-in person: their profile and, for an employer, their company.
import { isVerified } from '@gongdao/functions/domain/verified.js';
import { createContext, useContext, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { ownCompany, ownProfile } from '../services/session.service.js';
import { useValue } from './useValue.js';

export const AccountContext = createContext({});

// Returns { uid, role, profile, employer, verified }.
export const useAccount = () => useContext(AccountContext);

// Read once, at the root, and handed down.
export const useAccountRead = () => {
    const uid = useSelector((state) => state.session.uid);
    const profileRead = useValue(uid && ownProfile(uid));
    const { value: profile } = profileRead;
    const { value: employer } = useValue(profile?.role === 'employer' && ownCompany(uid));
    const account = useMemo(
        () => ({ uid, profile, employer, role: profile?.role, verified: isVerified(profile, employer) }),
        [uid, profile, employer],
    );
    return { account, profileRead };
};
