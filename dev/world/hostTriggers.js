// Runs the server's Firestore triggers from listeners, beside the handlers of hostFunctions.js.
import { areas } from '../../functions/src/areas.js';
import { dataOf } from '../../functions/src/core/documents.js';

export const hostTriggers = async (server, hosted = areas) => {
    const running = new Set();
    const errors = [];

    const watch = ({ on, document, run }) =>
        new Promise((resolve, reject) => {
            const pattern = new RegExp(`^${document.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
            const seen = new Map();
            let started = false;
            const changed = ({ type, doc }) => {
                const params = pattern.exec(doc.ref.path)?.groups;
                const before = dataOf(seen.get(doc.ref.path));
                const after = type === 'removed' ? null : doc;
                seen.set(doc.ref.path, after);
                if (started && params && (on === 'written' || type === 'added')) {
                    const work = run({ before, after: dataOf(after), params }, server)
                        .catch((error) => errors.push(error))
                        .finally(() => running.delete(work));
                    running.add(work);
                }
            };
            const unsubscribe = server.db
                .collectionGroup(document.split('/').at(-2))
                .onSnapshot((snapshot) => {
                    snapshot.docChanges().forEach(changed);
                    started = true;
                    resolve(unsubscribe);
                }, reject);
        });

    const triggers = Object.values(hosted).flatMap((area) => Object.values(area.triggers ?? {}));
    const listeners = await Promise.all(triggers.map(watch));

    return {
        // A trigger that threw fails whoever stops the world, so that no test passes over it.
        async stop() {
            listeners.forEach((unsubscribe) => unsubscribe());
            await Promise.all(running);
            if (errors.length > 0) {
                throw errors[0];
            }
        },
    };
};
