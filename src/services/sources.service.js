// A source says what to read, and useList or useValue reads it. Each takes these options:
//   stored    false: never copied to the phone's storage. 'always': the last copy to be dropped for room.
//   slot      a name under which only the newest copy is stored, whatever its key.
//   excerptsOf  the collection whose documents a fetched list holds, with some fields left out.
//   unchanging  true: a fetched answer that no action outdates.
//   freshFor  seconds for which a fetched answer is reused when its screen comes back into view.
//   variant   text for whatever else the answer depends on, where the key leaves that out.
import { unpacked } from '@gongdao/functions/domain/packed.js';
import {
    and,
    collection,
    doc,
    getCountFromServer,
    getDocFromServer,
    getDocsFromServer,
    limit as limitTo,
    onSnapshot,
    or,
    orderBy,
    query,
    Timestamp,
    where,
} from 'firebase/firestore';
import { asRefusal, serverCall, throwRefusal } from './calls.service.js';

const plain = ([field, value]) => [field, value instanceof Timestamp ? Math.floor(value.toMillis()) : value];

export const rowOf = (snapshot) =>
    snapshot.exists()
        ? { ...Object.fromEntries(Object.entries(unpacked(snapshot.data())).map(plain)), id: snapshot.id }
        : null;

// A filter is [field, operator, value], or { anyOf } with several lists of filters; a falsy one is skipped.
const allOf = (filters) =>
    and(...filters.filter(Boolean).map((one) => (one.anyOf ? or(...one.anyOf.map(allOf)) : where(...one))));

export const matching = (fields) => Object.entries(fields).map(([field, value]) => [field, '==', value]);

// `shape` is { where: [filter], orderBy: [[field, direction]] }.
export const queryOf = (db, path, shape, limit) =>
    query(
        collection(db, path),
        allOf(shape.where ?? []),
        ...(shape.orderBy ?? []).map((order) => orderBy(...order)),
        limitTo(limit),
    );

// With no connection a listener reports an empty snapshot from its cache, and never an error.
const live = (targetOf, get, valueOf) => ({
    watch: (reader, { onValue, onUnreachable, onError }) =>
        onSnapshot(
            targetOf(reader),
            { includeMetadataChanges: true },
            (snapshot) => (snapshot.metadata.fromCache ? onUnreachable() : onValue(valueOf(snapshot))),
            (error) => onError(asRefusal(error)),
        ),
    readOnce: (reader) => get(targetOf(reader)).then(valueOf, throwRefusal),
});

export const liveDoc = (path, options) => ({
    key: path,
    ...live(({ backend }) => doc(backend.db, path), getDocFromServer, rowOf),
    ...options,
});

// `shape.limit` fixes the size; without it the list grows as it is scrolled.
export const liveQuery = (path, shape, options) => ({
    key: `${path} ${JSON.stringify(shape)}`,
    ...live(
        ({ backend, limit, head }) => queryOf(backend.db, path, shape, head ?? shape.limit ?? limit),
        getDocsFromServer,
        (snapshot) => snapshot.docs.map(rowOf),
    ),
    ...options,
});

// The first rows of a live query. They renew the start of its stored copy and leave the rest as it was,
// so this suits only a list that never loses a row.
export const headOf = (source, head) => ({ ...source, head, variant: `first ${head}` });

// Read when its screen comes into view, after any action, and when the connection returns.
// `load` is async ({ backend, limit }) => value.
export const fetched = (key, load, options) => ({
    key: JSON.stringify(key),
    load: (reader) => load(reader).catch(throwRefusal),
    ...options,
});

const MOST_COUNTED = 100_000;

export const countOf = (path, shape, options) =>
    fetched(
        ['count', path, shape],
        async ({ backend, mostCounted = MOST_COUNTED }) =>
            (await getCountFromServer(queryOf(backend.db, path, shape, mostCounted))).data().count,
        options,
    );

// A badge stops at "99+", and a count costs a read for each 1,000.
export const forBadge = (count) => ({
    ...count,
    key: `${count.key} for a badge`,
    load: (reader) => count.load({ ...reader, mostCounted: 100 }),
});

export const answerOf = (call, input, options) =>
    fetched([call, input], ({ backend }) => serverCall(call)(input, { backend }), options);
