import { test } from 'node:test';
import { expect } from 'expect';
import { differences } from '../scenarios/runner/differences.js';
import { scenarioCommand } from '../support/scenarioCommand.js';

const withStep = (step) =>
    `- name: Story\n  workers: { a: { payType: daily, wageFen: 1 } }\n  steps:\n    - ${step}\n`;

test('what cannot be played is named with its place, and fails the command', () => {
    const cases = {
        'verb.yaml': [withStep('{ do: dance }'), 'verb.yaml:4, step 1: unknown verb "dance"'],
        'key.yaml': [withStep('{ do: check, expekt: {} }'), 'key.yaml:4, step 1: unknown key "expekt"'],
        'inner.yaml': [
            withStep('{ do: together, steps: [{ do: retry, worker: a }] }'),
            'inner.yaml:4, step 1: unknown key "worker"',
        ],
        'top.yaml': [`${withStep('{ do: check }')}  balance: 5\n`, 'top.yaml:5: unknown key "balance"'],
        'missing.yaml': [withStep('{ do: advance, worker: a }'), '"amountFen" is missing'],
        'stranger.yaml': [withStep('{ do: advance, worker: b, amountFen: 1 }'), '"b" is not among'],
        'time.yaml': [
            withStep('{ do: check, at: 2027-02-30T08:00 }'),
            'at: "2027-02-30T08:00": must be a China time',
        ],
        'broken.yaml': [withStep('{ do: check'), 'at line 5'],
        'empty.yaml': ['', 'must be a list of one or more scenarios'],
        'gbk.yaml': [Buffer.from([0xb9, 0xa4, 0xb5, 0xc0]), 'not UTF-8'],
    };
    const files = Object.fromEntries(Object.entries(cases).map(([name, [content]]) => [name, content]));
    const { status, output, lastLine } = scenarioCommand(files, [...Object.keys(files), 'absent.yaml']);
    Object.values(cases).forEach(([, message]) => expect(output).toContain(message));
    expect(output).toContain('there is no such file');
    expect({ status, lastLine }).toEqual({ status: 1, lastLine: '0 passed, 11 failed' });
});

test('JSON, and pasted YAML as Windows saves it, read the same', () => {
    const story = {
        name: 'Story',
        workers: { a: { payType: 'daily', wageFen: 1 } },
        steps: [{ do: 'check', at: '2027-03-01T00:15' }],
    };
    const files = {
        '工资 one.json': JSON.stringify([story], null, '\t'),
        'two.yaml': `\ufeff${withStep('{ do:\u00a0check, at:\u30002027-03-01 00:15 }')}`.replaceAll(
            '\n',
            '\r\n',
        ),
    };
    const { status, output } = scenarioCommand(files, ['--read', ...Object.keys(files)]);
    const [json, yaml] = output.split('\n', 2).map((line) => JSON.parse(line));
    expect(status).toBe(0);
    expect(yaml).toEqual(json);
    expect(json.steps[0].at).toBe(Date.parse('2027-02-28T16:15Z'));
});

test('an expectation compares what it names, lists whole, and any refusal', () => {
    const actual = { totalFen: 5, workers: { a: { advances: ['paid', 'repaid'] } } };
    expect(differences({ totalFen: 5, workers: { b: null } }, actual)).toEqual([]);
    expect(differences({ totalFen: '5', total: 5, workers: { a: { advances: ['paid'] } } }, actual)).toEqual([
        'totalFen: expected "5", actual 5',
        'total: expected 5, actual nothing',
        'workers.a.advances: expected ["paid"], actual ["paid","repaid"]',
    ]);
    expect(differences({ refused: 'outside' }, undefined)).toHaveLength(1);
    expect(differences(undefined, { refused: 'outside' })).toHaveLength(1);
});
