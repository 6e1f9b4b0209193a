// Returns a check that lets a verified user pass, and takes anyone else to Verification.
import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useAccount } from './useAccount.js';

export const useVerifiedGate = () => {
    const navigation = useContext(NavigationContext);
    const { verified } = useAccount();
    return () => {
        if (!verified) {
            navigation.navigate('Verification');
        }
        return verified;
    };
};
