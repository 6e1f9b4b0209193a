import fs from 'node:fs';
import { test } from 'node:test';
import { expect } from 'expect';
import { CREW_PAY_FIELDS } from '../../functions/src/payroll/workRecords.js';

const FOLDERS = ['functions/domain/pay', 'functions/src/payroll/drafts', 'functions/src/payroll/confirming'];

// A field that is not fetched reads as absent, which for most of these is a valid value.
test('drafts and claims fetch every field of a crew record that their code names', () => {
    const code = FOLDERS.flatMap((folder) =>
        fs.readdirSync(folder).map((name) => fs.readFileSync(`${folder}/${name}`, 'utf8')),
    ).join();
    const named = new Set(Array.from(code.matchAll(/(?<!\/)\bcrew\??\.(\w+)/g), ([, field]) => field));
    expect(named).toContain('owedAdvances');
    expect([...named].filter((field) => ![...CREW_PAY_FIELDS, 'id', 'terms'].includes(field))).toEqual([]);
});
