import fs from 'node:fs';
import { test } from 'node:test';
import { expect } from 'expect';
import { missingIndexes } from '../support/indexes/missingIndexes.js';

const MODES = { '': { order: 'ASCENDING' }, '↓': { order: 'DESCENDING' }, '∋': { arrayConfig: 'CONTAINS' } };

const indexOf = (fields, queryScope = 'COLLECTION') => ({
    collectionGroup: 'jobs',
    queryScope,
    fields: [...fields.matchAll(/([\w.]+)([↓∋]?)/g)].map(([, fieldPath, mode]) => ({
        fieldPath,
        ...MODES[mode],
    })),
});

const DECLARED = {
    indexes: [
        indexOf('status terms∋ city createdAt↓'),
        indexOf('city lastDate firstDate'),
        indexOf('employerId card.date'),
    ],
    fieldOverrides: [
        { collectionGroup: 'jobs', fieldPath: 'card', indexes: [] },
        {
            collectionGroup: 'jobs',
            fieldPath: 'dueAt',
            indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }],
        },
    ],
};

for (const [query, used, served] of [
    ['matched fields in another order', indexOf('city status terms∋ createdAt↓'), true],
    ['one matched field fewer', indexOf('city status createdAt↓'), false],
    ['the other direction', indexOf('city status terms∋ createdAt'), false],
    ['two sorted fields', indexOf('city lastDate firstDate'), true],
    ['two sorted fields in another order', indexOf('city firstDate lastDate'), false],
    ['matches alone', indexOf('employerId status'), true],
    ['matches alone, on the fields of an index that sorts by one', indexOf('card.date employerId'), true],
    ['a match on an exempted map', indexOf('card.jobId status'), false],
    ['a match and a sum', indexOf('employerId wageFen'), false],
    ['a group that is indexed', indexOf('dueAt', 'COLLECTION_GROUP'), true],
    ['a group that is not', indexOf('employerId', 'COLLECTION_GROUP'), false],
]) {
    test(`a query with ${query} ${served ? 'has' : 'lacks'} its index`, () => {
        expect(missingIndexes([used, used], DECLARED)).toEqual(served ? [] : [used]);
    });
}

test('the indexes and exemptions are within Firestore’s limits, and none is there twice', () => {
    const { indexes, fieldOverrides } = JSON.parse(fs.readFileSync('firestore.indexes.json'));
    for (const names of [
        indexes.map((index) => JSON.stringify(index)),
        fieldOverrides.map(({ collectionGroup, fieldPath }) => `${collectionGroup} ${fieldPath}`),
    ]) {
        expect(names.length).toBeLessThanOrEqual(200);
        expect(names).toEqual([...new Set(names)]);
    }
});

// An index that starts with a date or a status would send every check-in of the morning to one place.
test('no index starts with a field that a check-in writes, but for its employer or its worker', () => {
    const { indexes, fieldOverrides } = JSON.parse(fs.readFileSync('firestore.indexes.json'));
    const WRITTEN = {
        attendance: ['*'],
        timesheets: ['*'],
        crew: ['packed', 'lastWorkDate', 'unpaidMonths'],
    };
    for (const [name, written] of Object.entries(WRITTEN)) {
        const own = ({ collectionGroup }) => collectionGroup === name;
        const overrides = fieldOverrides.filter(own);
        const firstFields = [
            ...written.filter((field) => !overrides.some(({ fieldPath }) => fieldPath === field)),
            ...overrides.filter((override) => override.indexes.length > 0).map(({ fieldPath }) => fieldPath),
            ...indexes.filter(own).map(({ fields }) => fields[0].fieldPath),
        ];
        const hot = firstFields
            .filter((field) => written.includes('*') || written.includes(field))
            .filter((field) => !['employerId', 'workerId'].includes(field));
        expect({ name, hot }).toEqual({ name, hot: [] });
    }
});
