// The Firestore emulator can lose a write that commits just as a listener starts. That listener then stays
// stale until the next write to its document or collection, so each gets one that changes nothing.
import { redateLateNews } from './redateLateNews.js';

const AFTER_MS = 3000;

const AS_OWNER = { headers: { Authorization: 'Bearer owner' } };

const nudge = (origin, { documents, query }) => {
    if (documents) {
        const unchanged = 'updateMask.fieldPaths=noSuchField&currentDocument.exists=true';
        return fetch(`${origin}/v1/${documents.documents[0]}?${unchanged}`, {
            ...AS_OWNER,
            method: 'PATCH',
            body: '{}',
        });
    }
    const collection = `${query.parent}/${query.structuredQuery.from[0].collectionId}`;
    return fetch(`${origin}/v1/${collection}/none?currentDocument.exists=false`, {
        ...AS_OWNER,
        method: 'DELETE',
    });
};

const messagesIn = (request) =>
    [...new URLSearchParams(request.postData() ?? '')]
        .filter(([name]) => name.endsWith('__data__'))
        .map(([, json]) => JSON.parse(json));

export const catchUpListeners = async (page) => {
    await page.addInitScript(redateLateNews);
    const timers = new Map();
    page.on('requestfinished', (request) => {
        const { origin, pathname, searchParams } = new URL(request.url());
        for (const { addTarget, removeTarget } of pathname.includes('/Listen/') ? messagesIn(request) : []) {
            const listener = `${searchParams.get('SID')} ${addTarget?.targetId ?? removeTarget}`;
            clearTimeout(timers.get(listener));
            if (addTarget) {
                // It fails if the phone's line has been cut meanwhile, and the listener with it.
                const send = () => nudge(origin, addTarget).catch(() => null);
                timers.set(listener, setTimeout(send, AFTER_MS));
            }
        }
    });
    page.on('close', () => timers.forEach((timer) => clearTimeout(timer)));
};
