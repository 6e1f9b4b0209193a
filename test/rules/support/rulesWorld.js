// The rules on an empty project, with a cast of people who are there again before each test.
import '../../../dev/server/stayLocal.js';
import { randomBytes } from 'node:crypto';
import { after, beforeEach } from 'node:test';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { readRules } from '../../../dev/world/firestoreProject.js';

export { assertFails as denied, assertSucceeds as allowed } from '@firebase/rules-unit-testing';

setLogLevel('silent');

const profile = (role, changes) => ({
    role,
    verifyStatus: 'verified',
    suspended: false,
    sessionEpoch: 0,
    ...changes,
});
const company = (ownerProfileId, verifyStatus = 'verified') => ({
    ownerProfileId,
    verifyStatus,
    companyName: '宏达建筑',
    walletBalanceFen: 0,
});

const CAST = {
    'profiles/boss': profile('employer'),
    'employers/boss': company('boss'),
    'profiles/rival': profile('employer'),
    'employers/rival': company('rival'),
    'profiles/unverified': profile('employer'),
    'employers/unverified': company('unverified', 'pending'),
    'profiles/worker': profile('seeker'),
    'crew/boss_worker': { employerId: 'boss', workerId: 'worker' },
    'profiles/stranger': profile('seeker'),
};

export const rulesWorld = async () => {
    const environment = await initializeTestEnvironment({
        projectId: `demo-rules-${randomBytes(4).toString('hex')}`,
        firestore: { rules: readRules() },
    });
    const clients = new Map();

    // given({ 'sites/a': {...} }) writes past the rules.
    const given = (documents) =>
        environment.withSecurityRulesDisabled((context) => {
            const db = context.firestore();
            const batch = writeBatch(db);
            Object.entries(documents).forEach(([path, data]) => batch.set(doc(db, path), data));
            return batch.commit();
        });

    // as('boss') is that person's database, and as(null) that of someone signed out.
    const as = (uid) => {
        if (!clients.has(uid)) {
            const claims = { sessionEpoch: 0, ...(uid === 'operator' && { operator: true }) };
            const context = uid
                ? environment.authenticatedContext(uid, claims)
                : environment.unauthenticatedContext();
            clients.set(uid, context.firestore());
        }
        return clients.get(uid);
    };

    beforeEach(async () => {
        await environment.clearFirestore();
        await given(CAST);
    });
    after(() => environment.cleanup());
    return { as, given, docAs: (uid, path) => doc(as(uid), path) };
};
