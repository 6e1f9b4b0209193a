// Reconciles every wallet once a China day, a page at each sweep, and keeps what it finds.
import { error as logError } from 'firebase-functions/logger';
import { chinaDate, chinaTime } from '../../../domain/dates.js';
import { readDoc, rowsOf } from '../../core/documents.js';
import { withoutLocks } from '../../core/withoutLocks.js';
import { inLanes } from '../../payroll/longWork.js';
import { differencesOf } from './compare.js';

const WALLETS_PER_SWEEP = 200;

// Until this time of day a silent provider is asked again; after it, it must not hold up the other wallets.
const PATIENT_UNTIL = '01:00';

const NOT_BEGUN = { cursor: null, checkedCount: 0, findingCount: 0, finishedAt: null };

export const reconcileDaily = async (server) => {
    const { db, clock } = server;
    const date = chinaDate(clock.now());
    const ref = db.doc(`reconciliations/${date}`);
    const progressIn = async (reader) => (await readDoc(reader, ref)) ?? NOT_BEGUN;
    const { cursor, checkedCount, findingCount, finishedAt } = await progressIn(db);
    if (finishedAt) {
        return;
    }

    const all = db.collection('employers').select('companyName').orderBy('__name__').limit(WALLETS_PER_SWEEP);
    const employers = rowsOf(await (cursor ? all.startAfter(cursor) : all).get());
    const checked = await inLanes(employers, async (employer) => ({
        ...employer,
        differences: await differencesOf(employer.id, server),
    }));
    const findings = checked.filter(({ differences }) => Object.keys(differences).length > 0);
    if (
        chinaTime(clock.now()) < PATIENT_UNTIL &&
        findings.some(({ differences }) => differences.providerSilent)
    ) {
        return;
    }

    await withoutLocks(db, async (transaction) => {
        // Sweeps can overlap, and a page counts once.
        if ((await progressIn(transaction)).cursor !== cursor) {
            return;
        }
        findings.forEach(({ id, ...finding }) =>
            transaction.set(ref.collection('findings').doc(id), finding),
        );
        transaction.set(ref, {
            date,
            cursor: employers.at(-1)?.id ?? cursor,
            checkedCount: checkedCount + employers.length,
            findingCount: findingCount + findings.length,
            finishedAt: employers.length < WALLETS_PER_SWEEP ? clock.now() : null,
        });
    });
    findings.forEach(({ id, differences }) =>
        logError('A wallet does not reconcile.', { employerId: id, differences }),
    );
};
