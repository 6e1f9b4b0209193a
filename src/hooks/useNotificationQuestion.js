// Lets the system ask about notifications once, when a person first has something to wait for: the
// answer to their verification, or jobs in the city that they chose.
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useDevice } from '../context/OutsideContext.js';
import { preferencesChanged } from '../store/preferences.js';

export const useNotificationQuestion = (profile) => {
    const device = useDevice();
    const dispatch = useDispatch();
    const asked = useSelector((state) => state.preferences.notificationsAsked);
    const waiting = Boolean(profile && (profile.verifyStatus !== 'none' || profile.city));

    useEffect(() => {
        if (waiting && !asked) {
            dispatch(preferencesChanged({ notificationsAsked: true }));
            device.permissions.request('notifications').catch(device.reportError);
        }
    }, [device, dispatch, waiting, asked]);
};
