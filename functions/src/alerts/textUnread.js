// An urgent alert that is still unread when it falls due also goes out by SMS, once.
import { FieldValue } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { DAY_MS, MINUTE_MS } from '../../domain/dates.js';
import { wentThrough } from '../core/clashes.js';
import { idFrom, readDoc } from '../core/documents.js';

const PAGE_ROWS = 200;
const AT_ONCE = 10;
const RETRY_MS = 5 * MINUTE_MS;

// A text names no person, company or amount: it only says to open the app.
const TEMPLATES = {
    'interview-invited': 'interview-invitation',
    'interview-moved': 'interview-invitation',
    'contract-sent': 'contract-waiting',
    'wages-failed': 'payout-failed',
    'advance-failed': 'payout-failed',
    'run-failed': 'payout-failed',
    'advance-unsent': 'payout-failed',
};

// A conflict means that the alert was read, taken back or renewed, and a later sweep judges it afresh.
const settle = (ref, lastUpdateTime) =>
    wentThrough(ref.update({ smsDueAt: FieldValue.delete() }, { lastUpdateTime }));

const textOne = async (alert, { db, clock, sms }) => {
    const { ref, updateTime } = alert;
    const { kind, read, createdAt } = alert.data();
    const reader = !read && clock.now() - createdAt < DAY_MS && (await readDoc(db, ref.parent.parent));
    if (!reader?.phone) {
        await settle(ref, updateTime);
        return;
    }
    // Putting it off first keeps a rival sweep away, and is the retry if this one fails or dies.
    const claim = await ref.update({ smsDueAt: clock.now() + RETRY_MS }, { lastUpdateTime: updateTime });
    await sms.send({
        key: idFrom(ref.path, createdAt),
        phone: reader.phone,
        language: reader.language ?? 'zh',
        template: TEMPLATES[kind] ?? 'alert-waiting',
        params: {},
    });
    await settle(ref, claim.writeTime);
};

export const textUnread = async (server) => {
    const due = server.db
        .collectionGroup('alerts')
        .where('smsDueAt', '<=', server.clock.now())
        .limit(PAGE_ROWS);
    const tryOne = (alert) =>
        wentThrough(textOne(alert, server)).catch(
            (error) => error.reason === 'sms-failed' || Promise.reject(error),
        );
    let page;
    do {
        page = await due.get();
        await pMap(page.docs, tryOne, { concurrency: AT_ONCE });
    } while (page.size === PAGE_ROWS);
};
