// Runs the server's Firestore triggers from listeners, beside the handlers of hostFunctions.js.
import { setTimeout as pause } from 'node:timers/promises';
import { areas } from '../../functions/src/areas.js';
import { dataOf } from '../../functions/src/core/documents.js';
import { lagOf } from './lag.js';

const LAG_MS = lagOf('triggers');

const versionsIn = ({ docs }) => docs.map(({ ref, updateTime }) => ref.path + updateTime.valueOf()).join();

export const hostTriggers = async (server, hosted = areas) => {
    const running = new Set();
    const errors = [];
    let begun = 0;
    let stopping = false;

    const begin = (run) => {
        const work = (LAG_MS ? pause(LAG_MS).then(run) : run())
            .catch((error) => errors.push(error))
            .finally(() => running.delete(work));
        running.add(work);
        begun += 1;
    };

    const watch = ({ on, document, run }) =>
        new Promise((resolve, reject) => {
            const pattern = new RegExp(`^${document.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
            const group = server.db.collectionGroup(document.split('/').at(-2));
            const seen = new Map();
            let heard = null;
            const changed = ({ type, doc }) => {
                const params = pattern.exec(doc.ref.path)?.groups;
                const before = dataOf(seen.get(doc.ref.path));
                const after = type === 'removed' ? null : doc;
                seen.set(doc.ref.path, after);
                if (heard && !stopping && params && (on === 'written' || type === 'added')) {
                    begin(() => run({ before, after: dataOf(after), params }, server));
                }
            };
            const hasHeardAll = async () => versionsIn(await group.select().get()) === versionsIn(heard);
            const unsubscribe = group.onSnapshot((snapshot) => {
                snapshot.docChanges().forEach(changed);
                heard = snapshot;
                resolve({ unsubscribe, hasHeardAll });
            }, reject);
        });

    const triggers = Object.values(hosted).flatMap((area) => Object.values(area.triggers ?? {}));
    const listeners = await Promise.all(triggers.map(watch));

    return {
        // Resolves once every write so far has had its triggers, and theirs have too.
        async done() {
            for (let quiet = false; !quiet;) {
                const begunBefore = begun;
                await Promise.all(running);
                const answers = await Promise.all(listeners.map(({ hasHeardAll }) => hasHeardAll()));
                quiet = answers.every(Boolean) && begun === begunBefore;
            }
        },
        // A trigger that threw fails whoever stops the world, so that no test passes over it.
        async stop() {
            stopping = true;
            // In this order, because the emulator fails a commit during which a listener's stream ends.
            await Promise.all(running);
            listeners.forEach(({ unsubscribe }) => unsubscribe());
            if (errors.length > 0) {
                throw errors[0];
            }
        },
    };
};
