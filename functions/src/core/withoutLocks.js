// A transaction that takes no locks: it commits only if nothing that it read has changed, and otherwise
// runs again. A function that dies inside Firestore's own leaves its locks until they time out, and
// payroll's would keep a hundred workers from checking in.
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import pRetry from 'p-retry';

const { ABORTED, ALREADY_EXISTS, FAILED_PRECONDITION, NOT_FOUND } = GrpcStatus;

const AFTER_A_CLASH = {
    retries: 25,
    minTimeout: 10,
    maxTimeout: 1000,
    randomize: true,
    shouldRetry: ({ code }) => [ABORTED, ALREADY_EXISTS, FAILED_PRECONDITION, NOT_FOUND].includes(code),
};

const commit = (db, seen, writes) => {
    const batch = db.batch();
    // A condition can only ride on a write, so a document with no suitable one gets one that changes nothing.
    const guarded = new Set(writes.filter(({ kind }) => kind !== 'set').map(({ ref }) => ref.path));
    for (const { ref, updateTime } of [...seen.values()].filter((read) => !guarded.has(read.ref.path))) {
        if (updateTime) {
            batch.update(ref, { noSuchField: FieldValue.delete() }, { lastUpdateTime: updateTime });
        } else {
            batch.delete(ref, { exists: false });
        }
    }
    for (const { kind, ref, values } of writes) {
        const read = ['update', 'delete'].includes(kind) && seen.get(ref.path);
        const condition = read?.updateTime ? { lastUpdateTime: read.updateTime } : { exists: false };
        batch[kind](ref, ...values, ...(read ? [condition] : []));
    }
    return batch.commit();
};

// An answer or a refusal that writes nothing must not rest on reads from different moments either.
const checkUnchanged = async (db, seen) => {
    const refs = [...seen.values()].map(({ ref }) => ref);
    const now = refs.length > 1 ? await db.getAll(...refs, { fieldMask: [] }) : [];
    if (
        now.some(({ ref, updateTime }) => updateTime?.valueOf() !== seen.get(ref.path).updateTime?.valueOf())
    ) {
        throw Object.assign(new Error('What a transaction read has changed.'), { code: ABORTED });
    }
};

const attempt = async (db, work) => {
    const seen = new Map();
    const writes = [];
    const transaction = {
        async getAll(...refsAndOptions) {
            const snapshots = await db.getAll(...refsAndOptions);
            for (const { ref, updateTime } of snapshots) {
                seen.set(ref.path, seen.get(ref.path) ?? { ref, updateTime });
            }
            return snapshots;
        },
    };
    for (const kind of ['create', 'set', 'update', 'delete']) {
        transaction[kind] = (ref, ...values) => {
            writes.push({ kind, ref, values });
        };
    }
    let result;
    try {
        result = await work(transaction);
    } catch (error) {
        await checkUnchanged(db, seen);
        throw error;
    }
    await (writes.length > 0 ? commit(db, seen, writes) : checkUnchanged(db, seen));
    return result;
};

// `work` gets a transaction with `getAll`, `create`, `set`, `update` and `delete`, and writes each document once.
export const withoutLocks = (db, work) => pRetry(() => attempt(db, work), AFTER_A_CLASH);
