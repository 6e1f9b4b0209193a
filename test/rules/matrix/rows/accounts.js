import { blankEmployer, blankProfile } from '../../../../functions/src/accounts/blankRecords.js';
import { BOSS, readByNobody, SIGNED_IN } from '../people.js';

const profile = (uid, role, edits) => ({
    path: `profiles/${uid}`,
    data: {
        ...blankProfile({ role, phone: '+8613800138000', language: 'zh', createdAt: 1 }),
        verifyStatus: 'verified',
        displayName: '王建国',
        submittedName: '王建国',
        sessionEpoch: 1,
        city: '440300',
        suspendReason: null,
        payoutAccount: null,
        appliedPayTypes: [],
        deletedAt: null,
        eraseAt: null,
    },
    get: [uid],
    missing: [uid],
    writer: uid,
    edits: { displayName: '老王', language: 'en', locationConsentAt: 1, ...edits },
    whileSuspended: ['language', 'locationConsentAt'],
});

export default [
    profile('worker', 'seeker', {
        city: '441900',
        trades: ['care'],
        prefersFlexible: true,
        jobAlerts: false,
        findable: true,
    }),
    profile('boss', 'employer'),
    {
        path: 'employers/boss',
        data: { ...blankEmployer('boss'), companyName: '宏达建筑', verifyStatus: 'verified' },
        get: BOSS,
        missing: BOSS,
    },
    {
        path: 'companyCards/boss',
        data: { companyName: '宏达建筑', address: '宝安区', verifiedAt: 1 },
        get: SIGNED_IN,
        missing: SIGNED_IN,
    },
    ...['verifications/worker_person', 'phones/a', 'idNumbers/a', 'codes/a', 'rateCounters/a'].map(
        readByNobody,
    ),
];
