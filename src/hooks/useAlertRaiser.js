// Runs once, at the root: raises each new alert as a notification, and clears them all at sign-out.
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useDevice } from '../context/OutsideContext.js';
import { clearOthersAlerts, raiseAlerts } from '../store/raisingAlerts.js';
import { useUnreadAlerts } from './useUnreadAlerts.js';

export const useAlertRaiser = ({ uid, role }) => {
    const dispatch = useDispatch();
    const { reportError } = useDevice();
    const { value: unread, fresh } = useUnreadAlerts(role && uid);

    useEffect(() => {
        dispatch(clearOthersAlerts()).catch(reportError);
    }, [dispatch, reportError, uid]);

    useEffect(() => {
        if (uid && fresh) {
            dispatch(raiseAlerts(uid, unread)).catch(reportError);
        }
    }, [dispatch, reportError, uid, unread, fresh]);
};
