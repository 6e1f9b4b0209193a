// Keeps the system's notifications in step with the unread alerts.
import { Refusal } from '@gongdao/functions/domain/refusal.js';
import { alertWords } from '../i18n/alertWords.js';
import { createI18n } from '../i18n/createI18n.js';
import { unreadAlerts } from '../services/alerts.service.js';
import { selectLanguage } from './preferences.js';
import { fetchedOutdated } from './reads.js';
import { alertsForgotten, alertsSeen, isNews, WATCHED_ALERTS } from './seenAlerts.js';

const show = async (alerts, state, device) => {
    const { t } = createI18n(selectLanguage(state, device), device.reportError);
    const shown = alerts.map(({ id, kind, params, createdAt }) => {
        // Suggestions have a channel of their own, so that silencing them does not silence wages.
        const channel = kind.endsWith('-match') ? 'suggestions' : 'work';
        return device.notifications.show({
            id,
            ...alertWords({ kind, params }, t),
            at: createdAt,
            channel: { id: channel, name: t(`alerts.channels.${channel}`), pressing: channel === 'work' },
            payload: { uid: state.session.uid, id, kind, params, createdAt },
        });
    });
    await Promise.all(shown);
};

// The next person to hold the phone must not read the last one's wages.
export const clearOthersAlerts =
    () =>
    async (dispatch, getState, { device }) => {
        const { seenAlerts: seen, session } = getState();
        if (seen.uid && seen.uid !== session.uid) {
            dispatch(alertsForgotten());
            await device.notifications.clear();
        }
    };

// `unread` is the server's answer, newest first. What waits at sign-in is left to the bell.
export const raiseAlerts =
    (uid, unread, isShowing = () => false) =>
    async (dispatch, getState, { device }) => {
        const allowed = (await device.permissions.check('notifications')) === 'granted';
        const state = getState();
        const { seenAlerts: seen } = state;
        if (state.session.uid !== uid) {
            return;
        }
        const news = seen.uid === uid ? unread.filter((alert) => isNews(seen, alert)).reverse() : [];
        const gone = Object.keys(seen.newest).filter((id) => !unread.some((alert) => alert.id === id));
        dispatch(alertsSeen({ uid, unread }));
        if (news.length + gone.length > 0) {
            dispatch(fetchedOutdated());
        }
        const untold = allowed ? news.filter((alert) => !isShowing(alert)) : [];
        await Promise.all([
            ...gone.map((id) => device.notifications.withdraw(id)),
            untold.length > 0 && show(untold, state, device),
        ]);
    };

export const fetchAlerts =
    () =>
    async (dispatch, getState, { backend }) => {
        await dispatch(clearOthersAlerts());
        const { uid } = getState().session;
        if (!uid) {
            return;
        }
        // Asked for the listener's own query, Firestore would answer at once with what it heard before the app slept.
        const unread = await unreadAlerts(uid)
            .readOnce({ backend, limit: WATCHED_ALERTS + 1 })
            .catch((error) => (error instanceof Refusal ? null : Promise.reject(error)));
        if (unread) {
            await dispatch(raiseAlerts(uid, unread.slice(0, WATCHED_ALERTS)));
        }
    };
