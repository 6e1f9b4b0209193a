// The newest unread alerts, from one listener that all their users share, and how many there are in all.
import { unreadAlertCount, unreadAlerts } from '../services/alerts.service.js';
import { WATCHED_ALERTS } from '../store/seenAlerts.js';
import { useAccount } from './useAccount.js';
import { useValue } from './useValue.js';

export const useUnreadAlerts = (uid) => useValue(uid && unreadAlerts(uid), { limit: WATCHED_ALERTS });

export const useUnreadAlertCount = () => {
    const { uid } = useAccount();
    const watched = useUnreadAlerts(uid).value?.length ?? 0;
    const { value: counted = 0 } = useValue(watched === WATCHED_ALERTS && unreadAlertCount(uid));
    return Math.max(watched, counted);
};
