// The inbox, and its read marks.
import { commitWrites } from './calls.service.js';
import { countOf, liveQuery } from './sources.service.js';

const MARKS_AT_ONCE = 200;
const UNREAD = ['read', '==', false];

const inboxPath = (uid) => `profiles/${uid}/alerts`;

const newestFirst = (uid, ...where) => liveQuery(inboxPath(uid), { where, orderBy: [['createdAt', 'desc']] });

export const inboxOf = (uid) => newestFirst(uid);

export const unreadAlerts = (uid) => newestFirst(uid, UNREAD);

export const unreadAlertCount = (uid) => countOf(inboxPath(uid), { where: [UNREAD] });

export const markAlertsRead = (alerts, { backend, uid }) =>
    commitWrites(backend, (transaction, at) =>
        alerts.forEach(({ id }) => transaction.update(at(`${inboxPath(uid)}/${id}`), { read: true })),
    );

// `upTo` is the time of the newest alert on the screen, so that one arriving meanwhile stays unread.
export const markInboxRead = async ({ upTo }, context) => {
    const waiting = newestFirst(context.uid, UNREAD, ['createdAt', '<=', upTo]);
    let page;
    do {
        page = await waiting.readOnce({ backend: context.backend, limit: MARKS_AT_ONCE });
        await markAlertsRead(page, context);
    } while (page.length === MARKS_AT_ONCE);
};
