// Loosens each `allow` to `true` in turn, and fails unless the matrix notices every one.
import { withEmulators } from '../../../dev/world/emulators.js';
import { readRules } from '../../../dev/world/firestoreProject.js';
import { faultsOf } from './faultsOf.js';
import { startProject } from './project.js';
import { collectionOf, ROWS } from './rows.js';

const rules = readRules();

const allows = [...rules.matchAll(/^( +)(allow [a-z, ]+):[^;]+;/gm)].map(
    ({ 0: whole, 1: indent, 2: head, index }) => {
        const before = rules.slice(0, index);
        const enclosing = [...before.matchAll(/^( +)match (\S+)/gm)].findLast(
            (match) => match[1].length < indent.length,
        );
        return {
            name: `line ${before.split('\n').length}, ${head}`,
            rows: ROWS.filter((row) => collectionOf(row) === collectionOf({ path: enclosing[2] })),
            loosened: `${before}${head}: if true;${rules.slice(index + whole.length)}`,
        };
    },
);

const firstFaultIn = async (rows, project) => {
    for (const row of rows) {
        const [fault] = await faultsOf(row, project, { most: 1 });
        if (fault) {
            return `${row.path}: ${fault}`;
        }
    }
};

const missed = await withEmulators(async () => {
    const project = await startProject();
    const already = await firstFaultIn(new Set(allows.flatMap(({ rows }) => rows)), project);
    if (already) {
        throw new Error(`The matrix is red before anything is loosened. ${already}`);
    }
    let count = 0;
    for (const { name, rows, loosened } of allows) {
        await project.setRules(loosened);
        const fault = await firstFaultIn(rows, project);
        console.log(fault ? `red     ${name} → ${fault}` : `MISSED  ${name}`);
        count += Number(!fault);
    }
    await project.stop();
    return count;
});
console.log(`${allows.length - missed} of ${allows.length} loosened rules turned the matrix red`);
process.exit(missed === 0 ? 0 : 1);
