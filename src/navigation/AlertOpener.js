// Opens an alert's screen, for a tap in the inbox or on a notification, even the one that started the app.
import { Refusal } from '@gongdao/functions/domain/refusal.js';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useContext, useEffect } from 'react';
import { useStore } from 'react-redux';
import { OpenAlertContext } from '../context/OpenAlertContext.js';
import { OutsideContext } from '../context/OutsideContext.js';
import { useAccount } from '../hooks/useAccount.js';
import { markAlertsRead } from '../services/alerts.service.js';
import { alertTapped, wasTapped } from '../store/seenAlerts.js';
import { isOnTop, targetOf } from './alertTargets.js';

// The screen goes on top, so that a half-filled form under it loses nothing.
const goTo = (container, [name, screenParams, pick]) => {
    const params = pick ? { ...screenParams, ...pick } : screenParams;
    if (!isOnTop(container, [name, params])) {
        container.dispatch(StackActions[name === 'Tabs' ? 'popTo' : 'push'](name, params));
    }
};

const AlertOpener = ({ children }) => {
    const { device, backend } = useContext(OutsideContext);
    const { uid, role } = useAccount();
    const navigation = useNavigation();
    const store = useStore();

    const openAlert = useCallback(
        (alert) => {
            goTo(navigation, targetOf(alert, role));
            if (!alert.read) {
                // With no signal it stays unread, and the screen opens all the same.
                markAlertsRead([alert], { backend, uid }).catch(
                    (error) => error instanceof Refusal || device.reportError(error),
                );
            }
        },
        [navigation, role, backend, uid, device],
    );

    // Android reports the tap that started the app twice, and again whenever it restores the app.
    useEffect(() => {
        const follow = (alert) => {
            if (alert.uid === uid && !wasTapped(store.getState().seenAlerts, alert)) {
                store.dispatch(alertTapped(alert));
                openAlert(alert);
            }
        };
        return role ? device.notifications.onTap(follow) : undefined;
    }, [device, store, uid, role, openAlert]);

    return <OpenAlertContext value={openAlert}>{children}</OpenAlertContext>;
};

export default AlertOpener;
