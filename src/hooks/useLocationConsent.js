// Consent to reading the position. It counts at once, and waits on the phone until the profile has it.
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useBackend, useDevice } from '../context/OutsideContext.js';
import { saveLocationConsent } from '../services/position.service.js';
import { preferencesChanged } from '../store/preferences.js';
import { useAccount } from './useAccount.js';
import { useOnline } from './useOnline.js';

const useUnsentConsent = (uid) => {
    const dispatch = useDispatch();
    const all = useSelector((state) => state.preferences.unsentConsents);
    return [all?.[uid], (at) => dispatch(preferencesChanged({ unsentConsents: { ...all, [uid]: at } }))];
};

export const useLocationConsent = () => {
    const { uid, profile } = useAccount();
    const { clock } = useDevice();
    const [unsentAt, setUnsent] = useUnsentConsent(uid);
    return { given: Boolean(profile.locationConsentAt || unsentAt), give: () => setUnsent(clock.now()) };
};

// Runs once, at the root.
export const useConsentDelivery = ({ uid, profile }) => {
    const backend = useBackend();
    const { reportError } = useDevice();
    const online = useOnline();
    const [at, setUnsent] = useUnsentConsent(uid);
    const arrived = Boolean(profile?.locationConsentAt);

    useEffect(() => {
        if (at && arrived) {
            setUnsent(undefined);
        }
    });

    useEffect(() => {
        if (at && online && !arrived) {
            saveLocationConsent({ at }, { backend, uid }).catch(
                (error) => error.reason === 'unreachable' || reportError(error),
            );
        }
    }, [at, online, arrived, backend, uid, reportError]);
};
