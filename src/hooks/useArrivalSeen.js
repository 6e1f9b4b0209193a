// Marks the alert that these wages arrived as read while the screen says so. Someone who is paid daily
// would otherwise gather an unread alert a day, and miss the one that needs them.
import { useEffect } from 'react';
import { useBackend } from '../context/OutsideContext.js';
import { markAlertsRead } from '../services/alerts.service.js';
import { useAccount } from './useAccount.js';
import { useReading } from './useReading.js';
import { useUnreadAlerts } from './useUnreadAlerts.js';

export const useArrivalSeen = (payslip) => {
    const backend = useBackend();
    const { uid } = useAccount();
    const seen = useReading() && payslip?.payoutStatus === 'paid';
    const { value: unread = [] } = useUnreadAlerts(uid);
    const id =
        seen &&
        unread.find(({ kind, params }) => kind === 'wages-paid' && params.payslipId === payslip.id)?.id;

    useEffect(() => {
        if (id) {
            // If this is lost, the alert stays unread until the next look.
            markAlertsRead([{ id }], { backend, uid }).catch(() => {});
        }
    }, [id, backend, uid]);
};
