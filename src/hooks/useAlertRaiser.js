// Runs once, at the root: raises each new alert as a notification, and clears them all at sign-out.
// `isShowing(alert)` says that its screen is open, and so tells the news by itself.
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useDevice } from '../context/OutsideContext.js';
import { clearOthersAlerts, raiseAlerts } from '../store/raisingAlerts.js';
import { useInFront } from './useInFront.js';
import { useUnreadAlerts } from './useUnreadAlerts.js';

export const useAlertRaiser = ({ uid, role }, isShowing) => {
    const dispatch = useDispatch();
    const { reportError } = useDevice();
    const inFront = useInFront();
    const { value: unread, fresh } = useUnreadAlerts(role && uid);

    useEffect(() => {
        dispatch(clearOthersAlerts()).catch(reportError);
    }, [dispatch, reportError, uid]);

    useEffect(() => {
        if (uid && fresh) {
            dispatch(raiseAlerts(uid, unread, (alert) => inFront && isShowing(alert))).catch(reportError);
        }
    }, [dispatch, reportError, uid, unread, fresh, inFront, isShowing]);
};
