// Each kind of alert that a test caused went to the right role, and fills its wording in both languages.
import { expect } from 'expect';
import { STRINGS } from '../../src/i18n/strings.js';
import { readersOf } from './alertReaders.js';

const faultsOf = ({ kind, params }, role) => [
    ...(role && !readersOf(kind).includes(role) ? [`${kind} went to the role ${role}`] : []),
    ...Object.entries(STRINGS).flatMap(
        ([
            language,
            {
                alertKinds: { [kind]: wording },
            },
        ]) =>
            wording
                ? [...JSON.stringify(wording).matchAll(/{{(\w+)/g)]
                      .filter(([, name]) => params[name] == null)
                      .map(([, name]) => `${kind} lacks ${name} for its wording in ${language}`)
                : [`${kind} has no wording in ${language}`],
    ),
];

export const checkAlertsIn = async ({ db }) => {
    const { docs } = await db.collectionGroup('alerts').get();
    const oneOfEach = [...new Map(docs.map((alert) => [alert.get('kind'), alert])).values()];
    const faults = oneOfEach.map(async (alert) =>
        faultsOf(alert.data(), (await alert.ref.parent.parent.get()).get('role')),
    );
    expect((await Promise.all(faults)).flat()).toEqual([]);
};
