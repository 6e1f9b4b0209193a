import { test } from 'node:test';
import { collection, deleteDoc, getDoc, getDocs, query, setDoc, updateDoc, where } from 'firebase/firestore';
import { WALLET_FIELDS } from '../../functions/domain/pay/ledger.js';
import { allowed, denied, rulesWorld } from './support/rulesWorld.js';

const { as, docAs, given } = await rulesWorld();

const PARTIES = { employerId: 'boss', workerId: 'worker' };
const EVERYONE = ['boss', 'worker', 'rival', 'stranger', 'operator', null];

const READERS = {
    'payrollRuns/a': ['boss'],
    'employers/boss/drafts/a/lines/worker': ['boss'],
    'employers/boss/ledger/a': ['boss'],
    'topUps/a': ['boss'],
    'payslips/a': ['boss', 'worker'],
    'advances/a': ['boss', 'worker'],
    'crew/boss_worker': ['boss', 'worker'],
    'employers/boss/drafts/a': [],
    'employers/boss/drafts/a/parts/a': [],
    'payrollTurns/boss': [],
    'payouts/a': [],
    'payoutJobs/a': [],
    'bankTransfers/a': [],
    'reconciliations/2027-03-01': [],
    'reconciliations/2027-03-01/findings/boss': [],
};

for (const [path, readers] of Object.entries(READERS)) {
    test(`${path} is read by ${readers.join(' and ') || 'nobody'}, and written by nobody`, async () => {
        await given({ [path]: PARTIES });
        await Promise.all(
            EVERYONE.map(async (uid) => {
                await (readers.includes(uid) ? allowed : denied)(getDoc(docAs(uid, path)));
                await denied(setDoc(docAs(uid, `${path}-new`), PARTIES));
                await denied(updateDoc(docAs(uid, path), { amountFen: 1 }));
                await denied(deleteDoc(docAs(uid, path)));
            }),
        );
    });
}

test('an employer reads the wallet and cannot change it', async () => {
    await allowed(getDoc(docAs('boss', 'employers/boss')));
    for (const field of WALLET_FIELDS) {
        await denied(updateDoc(docAs('boss', 'employers/boss'), { [field]: 1 }));
    }
});

test('a worker changes their language, and not where their wages go', async () => {
    const profile = docAs('worker', 'profiles/worker');
    await allowed(updateDoc(profile, { language: 'en' }));
    await denied(updateDoc(profile, { payoutAccount: { channel: 'wechat', phone: '+8613800138000' } }));
});

test("lists of money are open for one's own, and closed for anyone else's", async () => {
    const list = (uid, path, ...filter) => getDocs(query(collection(as(uid), path), where(...filter)));
    for (const path of ['payrollRuns', 'payslips', 'advances', 'topUps']) {
        await allowed(list('boss', path, 'employerId', '==', 'boss'));
        await denied(list('rival', path, 'employerId', '==', 'boss'));
        await denied(list('worker', path, 'employerId', '==', 'boss'));
        await denied(getDocs(collection(as('boss'), path)));
    }
    await allowed(list('worker', 'payslips', 'workerId', '==', 'worker'));
    await denied(list('boss', 'payslips', 'workerId', '==', 'worker'));
});
