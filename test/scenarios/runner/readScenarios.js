// Reads a file into entries of { name, where, scenario }. What cannot be played has `faults` instead.
import fs from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { LineCounter, parseDocument, stringify } from 'yaml';
import { scenarioSchema } from './grammar.js';

const UNREADABLE = {
    ENOENT: 'there is no such file',
    EISDIR: 'this is a folder; name the files in it',
    ERR_ENCODING_INVALID_ENCODED_DATA: 'the file is not UTF-8 text; save it as UTF-8',
};

const namesIn = (step) =>
    [step.worker ?? [], step.workers ?? [], Object.keys({ ...step.add, ...step.deduct })].flat();

const strangersIn = (steps, workers, above) =>
    steps.flatMap((step, index) => {
        const here = [...above, 'steps', index];
        return [
            ...namesIn(step)
                .filter((name) => !Object.hasOwn(workers, name))
                .map((name) => ({ keys: here, message: `"${name}" is not among the scenario's workers` })),
            ...strangersIn(step.steps ?? [], workers, here),
        ];
    });

const worded = ({ expected, input, message }, key) => {
    if (expected === 'never') {
        return `unknown key "${key}"`;
    }
    if (!key || key === 'do') {
        return message;
    }
    return input === undefined ? `"${key}" is missing` : `${key}: ${JSON.stringify(input)}: ${message}`;
};

const faultOf = (issue) => {
    const keys = issue.path?.map(({ key }) => key) ?? [];
    const lastName = keys.findLast((key) => typeof key === 'string');
    return { keys, message: worded(issue, lastName) };
};

const parse = (file) => {
    const lineCounter = new LineCounter();
    const text = new TextDecoder('utf-8', { fatal: true }).decode(fs.readFileSync(file));
    // Pasted or Chinese-keyboard text has spaces and line ends that look right, and that YAML does not know.
    const plain = text.replace(/[\u00a0\u3000]/g, ' ').replace(/\r\n?/g, '\n');
    const document = parseDocument(plain, { lineCounter, merge: true });
    if (document.errors.length > 0) {
        throw document.errors[0];
    }
    const written = document.toJS();
    if (!Array.isArray(written) || written.length === 0) {
        throw new Error('a file must be a list of one or more scenarios');
    }
    // A missing key has no line of its own, so that of its nearest parent serves.
    const lineOf = (keys) => {
        const range = document.getIn(keys, true)?.range;
        return range ? lineCounter.linePos(range[0]).line : lineOf(keys.slice(0, -1));
    };
    return { written, lineOf };
};

const entryOf = (written, index, placeOf) => {
    const entry = { name: String(written?.name ?? `Scenario ${index + 1}`), where: placeOf([]) };
    const { output: data, issues } = v.safeParse(scenarioSchema, written);
    const faults = issues?.map(faultOf) ?? strangersIn(data.steps, data.workers, []);
    if (faults.length > 0) {
        return { ...entry, faults: faults.map(({ keys, message }) => `${placeOf(keys)}: ${message}`) };
    }
    const steps = data.steps.map((step, number) => {
        const text = stringify(written.steps[number], { collectionStyle: 'flow', lineWidth: 0 }).trim();
        return { ...step, label: `${placeOf(['steps', number])}: ${text}` };
    });
    return { ...entry, scenario: { ...data, steps } };
};

export const readScenarios = (file, folder = '.') => {
    let source;
    try {
        source = parse(path.resolve(folder, file));
    } catch (error) {
        return [{ name: file, where: file, faults: [UNREADABLE[error.code] ?? error.message.trim()] }];
    }
    return source.written.map((written, index) =>
        entryOf(written, index, (keys) => {
            const step = keys[0] === 'steps' && keys.length > 1 ? `, step ${keys[1] + 1}` : '';
            return `${file}:${source.lineOf([index, ...keys])}${step}`;
        }),
    );
};
