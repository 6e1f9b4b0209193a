// Holds the indexes that the emulator says queries used against those of firestore.indexes.json.

// The emulator reports a field that a query matches just like one that it sorts upwards by.
// These are the fields that our queries only match.
const MATCHED = [
    ...['active', 'archived', 'automatic', 'booked', 'city', 'flexible', 'kind', 'month', 'payDue'],
    ...['payType', 'payoutStatus', 'read', 'status', 'subjectKey', 'takenDown', 'trade', 'unlisted'],
    ...['ending', 'everMonthly', 'siteIds', 'vacancy', 'verifyStatus', 'wagesHeld'],
    ...['periodEnd', 'periodStart', 'selection'],
];

const modeOf = ({ order, arrayConfig }) => order ?? arrayConfig;

const isMatched = ({ fieldPath, order, arrayConfig }) =>
    Boolean(arrayConfig) ||
    (order === 'ASCENDING' && (fieldPath.endsWith('Id') || MATCHED.includes(fieldPath)));

const matchedCountOf = ({ fields }) => fields.findLastIndex(isMatched) + 1;

// Matched fields may stand in any order; the sorted ones that follow may not.
const keyOf = (index, matchedCount = matchedCountOf(index)) => {
    const fields = index.fields.map((field) => `${field.fieldPath} ${modeOf(field)}`);
    const sorted = fields.splice(matchedCount);
    return [index.collectionGroup, index.queryScope, ...fields.sort(), ...sorted].join();
};

// A field follows the nearest override above it. With none, it is indexed in its own collection alone.
const hasOwnIndex = (field, { collectionGroup, queryScope }, { fieldOverrides }) => {
    const [nearest] = fieldOverrides
        .filter((override) => override.collectionGroup === collectionGroup)
        .filter(({ fieldPath }) => fieldPath === '*' || `${field.fieldPath}.`.startsWith(`${fieldPath}.`))
        .sort((one, other) => other.fieldPath.length - one.fieldPath.length);
    return nearest
        ? nearest.indexes.some((own) => own.queryScope === queryScope && modeOf(own) === modeOf(field))
        : queryScope === 'COLLECTION';
};

// Firestore merges single fields' indexes for a query that only matches.
const isServed = (used, declared) =>
    declared.indexes.some((index) => keyOf(index, matchedCountOf(used)) === keyOf(used)) ||
    ([1, matchedCountOf(used)].includes(used.fields.length) &&
        used.fields.every((field) => hasOwnIndex(field, used, declared)));

export const missingIndexes = (used, declared) =>
    [...new Map(used.map((index) => [keyOf(index), index])).values()].filter(
        (index) => !isServed(index, declared),
    );
