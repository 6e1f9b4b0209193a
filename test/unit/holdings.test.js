import fs from 'node:fs';
import { test } from 'node:test';
import { expect } from 'expect';
import { HOLDINGS } from '../../functions/src/accounts/data/holdings.js';

// These are keyed by the uid, and closing the account deals with them.
const BY_UID = ['profiles', 'employers', 'companyCards', 'siteLists'];

test('export and deletion know every collection that a client can reach', () => {
    const rules = fs.readFileSync('firestore.rules', 'utf8');
    const collections = [...rules.matchAll(/^ {8}match \/(\w+)\//gm)].map(([, name]) => name);
    expect(collections).toContain('payslips');
    expect(collections.filter((name) => !HOLDINGS[name] && !BY_UID.includes(name))).toEqual([]);
});
