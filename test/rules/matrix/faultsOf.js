// Tries every operation on a row as every person, and lists where the rules differ from the row.
// A try is { who, what, expected, send(db) }.
import {
    collection,
    collectionGroup,
    deleteField,
    doc,
    getDoc,
    getDocs,
    query,
    updateDoc,
    where,
} from 'firebase/firestore/lite';
import { EVERYONE, PARTIES, TOKENS } from './people.js';
import { isAllowed, write, writeRow } from './project.js';
import { collectionOf, rowAt } from './rows.js';

const UNKNOWN_FIELD = { unheardOf: 1 };

const otherThan = (value) => ({ number: value + 1, boolean: !value })[typeof value] ?? 'rival';

// An old token can do no more than its owner, so it is tried only where they get in.
const isWorthTrying = (who, granted) =>
    TOKENS[who]?.sessionEpoch !== 0 || (granted || []).includes(TOKENS[who].sub);

const tries = (what, granted, send, people = EVERYONE) =>
    people
        .filter((who) => isWorthTrying(who, granted))
        .map((who) => ({ who, what, send, expected: Boolean(granted && granted.includes(who)) }));

const getting = (row) => (db) => getDoc(doc(db, row.path));

const updating = (row, changes) => (db) => updateDoc(doc(db, row.path), changes);

const editing = (row, changes) =>
    row.alongside ? (db) => writeRow(db, row, changes) : updating(row, changes);

const reads = (row) => {
    const { lists = [] } = row;
    const listing = ([filters, granted]) =>
        tries(`list ${JSON.stringify(filters)}`, granted, (db) =>
            getDocs(
                query(
                    collection(db, row.path.replace(/\/[^/]+$/, '')),
                    ...Object.entries(filters).map(([field, value]) => where(field, '==', value)),
                ),
            ),
        );
    const hasUnfiltered = lists.some(([filters]) => Object.keys(filters).length === 0);
    return [
        ...tries('get', row.get, getting(row)),
        ...(hasUnfiltered ? lists : [...lists, [{}]]).flatMap(listing),
        ...tries('list across owners', [], (db) => getDocs(collectionGroup(db, collectionOf(row))), [
            'rival',
        ]),
    ];
};

const changes = (row) => {
    const edits = Object.entries(row.edits ?? {});
    return [
        ...tries('update with an unknown field', [], updating(row, UNKNOWN_FIELD)),
        ...edits.flatMap(([field, value]) =>
            tries(`update ${field}`, [row.writer], editing(row, { [field]: value })),
        ),
        ...tries('delete', row.delete && [row.writer], (db) => write(db, { [row.path]: null })),
    ];
};

// Each by itself; and where there is an edit to hide behind, removed or slipped in beside that too.
const serverFields = (row) => {
    const { data, edits = {}, writer } = row;
    const firstEdit = Object.fromEntries(Object.entries(edits).slice(0, 1));
    const triesOn = (field) => {
        const forged = { [field]: otherThan(data[field]) };
        const ways = {
            update: forged,
            ...(row.edits && { remove: { [field]: deleteField() }, 'slip in': { ...firstEdit, ...forged } }),
        };
        return Object.entries(ways).flatMap(([way, change]) =>
            tries(
                `${way} ${field}`,
                [],
                updating(row, change),
                writer ? [writer] : (row.get ?? []).filter((who) => PARTIES.includes(who)),
            ),
        );
    };
    return Object.keys(data)
        .filter((field) => !(field in edits) && !row.alsoOwn?.includes(field))
        .flatMap(triesOn);
};

const whileMissing = (row) => [
    // That a document is absent need not be kept from an old token.
    ...tries(
        'get while missing',
        row.missing,
        getting(row),
        EVERYONE.filter((who) => TOKENS[who]?.sessionEpoch !== 0),
    ),
    ...tries('create', row.create && [row.writer], (db) => writeRow(db, row)),
    ...(row.create ? [UNKNOWN_FIELD, ...(row.forgeries ?? [])] : []).flatMap((forgery) =>
        tries(`create with ${Object.keys(forgery)}`, [], (db) => writeRow(db, row, forgery), [row.writer]),
    ),
];

// What the writer may do, they may not do in these states: [name, path, changes].
const handicapsOf = ({ writer, verified, whileSuspended = [] }, { what }) => [
    ...(whileSuspended.some((field) => what === `update ${field}`)
        ? []
        : [['suspended', `profiles/${writer}`, { suspended: true }]]),
    ...(verified
        ? ['profiles', 'employers'].map((path) => [
              `unverified in ${path}`,
              `${path}/${writer}`,
              { verifyStatus: 'pending' },
          ])
        : []),
];

export const faultsOf = async (row, { server, clients }, { most = Infinity } = {}) => {
    const faults = [];
    // Resolves to whether the request went through.
    const check = async ({ who, what, expected, send }) => {
        if (faults.length >= most) {
            return false;
        }
        const allowed = await isAllowed(send(clients[who]));
        if (allowed !== expected) {
            faults.push(`${who} ${expected ? 'cannot' : 'can'} ${what}`);
        }
        return allowed;
    };
    // Reads go side by side. Writes take turns, since they would time out on the document's lock.
    const checkAll = async (all, reset) => {
        const isRead = ({ what }) => /^(get|list)/.test(what);
        await reset();
        await Promise.all(all.filter(isRead).map(check));
        for (const one of all.filter((each) => !isRead(each))) {
            for (const [state, path, handicap] of one.expected ? handicapsOf(row, one) : []) {
                await writeRow(server, rowAt(path), handicap);
                await check({ ...one, what: `${one.what} while ${state}`, expected: false });
                await writeRow(server, rowAt(path));
            }
            if (await check(one)) {
                await reset();
            }
        }
    };
    await checkAll(reads(row), () => writeRow(server, row));
    await checkAll([...changes(row), ...serverFields(row)], () => writeRow(server, row));
    await checkAll(whileMissing(row), () => write(server, { [row.path]: null }));
    await (row.apart ? write(server, { [row.path]: null }) : writeRow(server, row));
    return faults;
};
