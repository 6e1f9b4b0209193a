// A transaction that takes no locks: it commits only if nothing that it read has changed, and otherwise
// runs again. A function that dies inside Firestore's own leaves its locks until they time out, and
// payroll's would keep a hundred workers from checking in.
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { untilUnopposed } from './clashes.js';

const commit = (db, { seen, reliedOn }, writes) => {
    const batch = db.batch();
    // A condition can only ride on a write, so a document with no suitable one gets one that changes nothing.
    const guarded = new Set(writes.filter(({ kind }) => kind !== 'set').map(({ ref }) => ref.path));
    for (const { ref, updateTime } of reliedOn().filter((read) => !guarded.has(read.ref.path))) {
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
const checkUnchanged = async (db, { seen, reliedOn }) => {
    const refs = reliedOn().map(({ ref }) => ref);
    const now = refs.length > 1 ? await db.getAll(...refs, { fieldMask: [] }) : [];
    if (
        now.some(({ ref, updateTime }) => updateTime?.valueOf() !== seen.get(ref.path).updateTime?.valueOf())
    ) {
        throw Object.assign(new Error('What a transaction read has changed.'), { code: GrpcStatus.ABORTED });
    }
};

const attempt = async (db, work, reader) => {
    const seen = new Map();
    const waived = new Set();
    const writes = [];
    let onCommit;
    const isReliedOn = ({ ref: { path } }) =>
        !waived.has(path) || writes.some(({ ref }) => ref.path === path);
    const reads = { seen, reliedOn: () => [...seen.values()].filter(isReliedOn) };
    const transaction = {
        async getAll(...refsAndOptions) {
            const snapshots = await reader.getAll(...refsAndOptions);
            for (const { ref, updateTime } of snapshots) {
                seen.set(ref.path, seen.get(ref.path) ?? { ref, updateTime });
            }
            return snapshots;
        },
        knows: (ref, updateTime) => seen.set(ref.path, { ref, updateTime }),
        afterCommit: (listener) => (onCommit = listener),
        mayChange: (...refs) => refs.forEach(({ path }) => waived.add(path)),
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
        await checkUnchanged(db, reads);
        throw error;
    }
    if (writes.length > 0) {
        const written = await commit(db, reads, writes);
        onCommit?.(written.at(-1).writeTime);
    } else {
        await checkUnchanged(db, reads);
    }
    return result;
};

// `work` gets a transaction with `getAll`, `create`, `set`, `update` and `delete`, and writes each document once.
// Guarding a document that is only read costs a write. `mayChange` spares that; what is written stays guarded.
// `afterCommit` hears the version of the last write, and `knows` guards a document by such a version, unread.
export const withoutLocks = (db, work, reader = db) => untilUnopposed(() => attempt(db, work, reader));
