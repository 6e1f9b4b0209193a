import { STRINGS } from '../../src/i18n/strings.js';
import { targetOf } from '../../src/navigation/alertTargets.js';
import { routesFor } from '../../src/navigation/routes/index.js';
import { readersOf } from '../support/alertReaders.js';
import { foundIn } from '../support/sourceText.js';

const KINDS = Object.keys(routesFor('alerts'));

const exists = ([name, params], role) =>
    role === 'seeker' && name === 'Tabs'
        ? params.screen in routesFor('tabs')
        : name in routesFor(role === 'seeker' ? 'worker' : 'employer', 'shared');

test.each(Object.keys(STRINGS))(
    'every kind of alert has a screen, and a title and a body in %s',
    (language) => {
        const worded = Object.entries(STRINGS[language].alertKinds).filter(([, words]) =>
            ['title', 'body'].every((part) => words[part] ?? words[`${part}_other`]),
        );
        expect(worded.map(([kind]) => kind).sort()).toEqual([...KINDS].sort());
    },
);

test('every kind that the server spells out is one of them', () => {
    const spelt = foundIn(['functions/src'], /\bto: [^,]+,\s+kind: '([\w-]+)'/g);
    expect(spelt).toContain('job-match');
    expect(spelt.filter((kind) => !KINDS.includes(kind))).toEqual([]);
});

test('each kind’s screen exists for every role that gets it', () => {
    const deadEnds = KINDS.flatMap((kind) =>
        readersOf(kind)
            .filter((role) => !exists(targetOf({ kind, params: {} }, role), role))
            .map((role) => `${kind} for the role ${role}`),
    );
    expect(deadEnds).toEqual([]);
});
