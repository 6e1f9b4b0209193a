// The operator's work in the back office, with the app following along.
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { newEmployer, newOperator, submitCompany, submitPerson } from '../../dev/actors/accounts.js';
import { newIdNumber, newPhoneNumber } from '../../dev/actors/identities.js';
import { decideAdvance, settled } from '../../dev/actors/money.js';
import { specimensOf } from '../../dev/sample/specimens.js';
import { revokeOperator } from '../../functions/src/operator/role.js';
import { everyRecord, openDispute } from '../support/everyRecord.js';
import { storedDoc } from '../support/stored.js';
import { openVerification, sendForReview } from './steps/accounts.js';
import { test as base, expect } from './support/fixtures.js';
import { openOffice, RELEASE_FUNCTIONS } from './support/office.js';

const test = base.extend({
    newOffice: ({ browser, world, phones }, use) =>
        use(async (options) => {
            const { email } = await newOperator(world, { email: `${randomUUID().slice(0, 8)}@example.com` });
            const office = { ...(await openOffice(browser, world, { ...options, email })), email };
            phones.push(office);
            return office;
        }),
});

const signedIn = async (opening) => {
    const office = await opening;
    await office.tap('office.signIn.passcode.send');
    await office.sees('office.pages.log');
    return office;
};

// Opens the form whose strings are under `office.NAME`, fills it in and sends it.
const perform = async (office, name, fields = {}, choice) => {
    await office.tap(`office.${name}.button`);
    await office.sees(`office.${name}.effect`);
    for (const [label, typed] of Object.entries(fields)) {
        await office.type(label, typed);
    }
    if (choice) {
        await office.tap(choice);
    }
    await office.look(`form-${name}`);
    await office.tap(`office.${name}.confirm`);
    await office.seesNo(`office.${name}.effect`);
};

test('a person and a company are rejected, then verified', async ({ world, newPhone, newOffice }) => {
    const owner = await newEmployer(world, { verified: false });
    owner.photos = await specimensOf(owner);
    await submitPerson(owner);
    await submitCompany(owner);
    const [phone, office] = await Promise.all([newPhone({ as: owner }), signedIn(newOffice())]);
    await openVerification(phone);
    await phone.sees('account.verify.pending.title');

    await expect(office.page.locator('img[src^="data:image/jpeg"]')).toHaveCount(2);
    await office.type('office.verify.seenNumber', newIdNumber());
    await office.look('person');
    await office.tap('office.approve.button');
    await office.sees('refusals.id-differs');
    await perform(office, 'reject', { 'common.reason': '号码与照片不符' });
    await office.sees('office.verify.none');
    await office.look('queue-empty');
    await phone.sees('号码与照片不符');
    await sendForReview(phone, { legalName: owner.name, idNumber: owner.idNumber }, []);
    await phone.sees('account.verify.pending.title');

    await office.tap('office.pages.company');
    await office.sees(owner.creditCode);
    await expect(office.page.locator('img[src^="data:image/jpeg"]')).toHaveCount(1);
    await office.look('company');
    await perform(office, 'reject', {}, '营业执照模糊或不完整');
    await office.tap('office.pages.person');
    await office.type('office.verify.seenNumber', owner.idNumber.toLowerCase().replace(/.{6}/g, '$& '));
    await office.tap('office.approve.button');
    await office.sees('office.verify.none');

    await phone.sees('营业执照模糊或不完整');
    const { companyName, address, creditCode } = owner;
    await sendForReview(phone, { companyName, address, creditCode }, ['licence']);
    await phone.sees('account.verify.pending.title');
    await office.tap('office.pages.company');
    await office.sees('account.statuses.verified');
    await perform(office, 'approve');
    await phone.seesNo('account.verify.pending.title');
    await phone.sees('account.statuses.verified');

    await office.tap('office.pages.log');
    await office.sees('office.log.actions.verification-photo');
    await office.look('audit-log');
    await office.tap('office.log.kinds.action');
    await office.sees('号码与照片不符');
    await office.seesNo('office.log.actions.verification-photo');

    const { cookies, origins } = await office.page.context().storageState({ indexedDB: true });
    const kept = JSON.stringify([
        cookies,
        origins,
        await office.page.evaluate(() => ({ ...sessionStorage })),
    ]);
    expect(kept).toContain('persist:preferences');
    expect(kept).not.toMatch(new RegExp(`${owner.uid}|${owner.name}|operator-|Token`));

    await revokeOperator(office.email, world.server);
    await office.tap('office.pages.person');
    await office.sees('office.signIn.note');
});

test('a dispute is heard and settled, and a reported job is taken down', async ({
    world,
    newPhone,
    newOffice,
}) => {
    const { employer, worker, job, subjects } = await everyRecord(world);
    const [phone, boss, office] = await Promise.all([
        newPhone({ as: worker }),
        newPhone({ as: employer }),
        signedIn(newOffice()),
    ]);
    const complaint = '少算了两小时加班 <img src=x onerror=alert(1)> {{wage}}';

    await boss.tap('account.me.title');
    await boss.look('me');
    await boss.tap('disputes.title');
    await boss.sees('disputes.empty.title');
    await boss.look('disputes-empty');

    await phone.tap('wallet.title');
    await phone.tap('payroll.statuses.payout.failed');
    await phone.tap('disputes.start.payslip');
    await phone.type('disputes.what', complaint);
    await phone.look('dispute-opening');
    await phone.tap('disputes.send');
    await phone.seesNo('disputes.what');
    await phone.tap('disputes.follow');
    await phone.sees('disputes.dispute.waiting');

    await boss.sees('disputes.statuses.open');
    await boss.look('disputes');
    await boss.tap('disputes.statuses.open');
    await boss.sees(complaint);
    await boss.tap('disputes.add.title');
    await boss.type('disputes.add.label', '加班单还没交上来');
    await boss.tap('disputes.add.send');
    await phone.sees('加班单还没交上来');
    await phone.look('dispute-open');

    await office.tap('office.pages.disputes');
    await office.sees(complaint);
    await office.sees('payroll.dayByDay');
    await office.sees('wallet.failures.no-account');
    await office.look('dispute');
    await office.tap('office.disputes.ask');
    await office.type('disputes.add.label', '请企业核对加班单');
    await office.tap('disputes.add.send');
    await phone.sees('请企业核对加班单');
    await perform(
        office,
        'settle',
        { 'office.settle.grounds': '下次发薪补发75元' },
        'disputes.verdicts.upheld',
    );
    await office.sees('office.disputes.none.open');
    for (const party of [phone, boss]) {
        await party.sees('下次发薪补发75元');
        await party.seesNo('disputes.add.title');
    }
    await phone.look('dispute-settled');

    const evidence = {
        shift: 'attendance.punches.title',
        advance: '家里急用',
        contract: 'contracts.signature.hash',
        conversation: 'office.disputes.noMessages',
        job: job.description,
    };
    for (const [kind, words] of Object.entries(evidence)) {
        await openDispute(worker, subjects[kind]);
        await office.tap('office.pages.disputes');
        await office
            .text(`${office.t(`disputes.kinds.${kind}`)} · `)
            .first()
            .click();
        await office.text(words).last().scrollIntoViewIfNeeded();
        await office.look(`evidence-${kind}`);
    }
    await perform(office, 'takeDown', { 'common.reason': '违规收取押金' });
    expect(await storedDoc(world, `jobs/${job.id}`)).toMatchObject({ takenDown: true, status: 'closed' });

    await office.tap(employer.companyName);
    await office.sees('office.accounts.disputes');
    await office.look('account-disputes');
    await office.text('disputes.verdicts.upheld').click();
    await office.sees('下次发薪补发75元');
});

test('the operator moves money, closes a payout, reads the books, suspends and rebinds', async ({
    world,
    newPhone,
    newOffice,
}) => {
    const { employer, worker, subjects } = await everyRecord(world);
    await employer.call('wallet.stopPayout', { payoutId: subjects.payslip.id });
    const [phone, office] = await Promise.all([newPhone({ as: worker }), signedIn(newOffice())]);

    await office.tap('office.pages.accounts');
    await office.look('search-empty');
    await office.type('office.accounts.search', '深圳宏达');
    await office.tap('common.search');
    await perform(office, 'bankTopUp', {
        'wallet.amount': '5，000',
        'office.accounts.bankReference': 'icbc 0001',
    });
    await perform(office, 'returnMoney', {
        'wallet.amount': '200',
        'office.accounts.bankReference': 'ICBC0002',
    });
    await office.sees('¥5,500.00');
    await office.look('account');

    await office.tap('office.pages.payouts');
    await office.sees('office.payouts.stopped.advice');
    await office.look('payouts');
    world.payouts.failNext();
    await perform(office, 'resumePayout', { 'common.reason': '工人没有收到' });
    await settled(world);
    await office.tap('office.pages.books');
    await office.tap('office.pages.payouts');
    await office.sees('office.payouts.failed.advice');
    await perform(office, 'paidOutside', { 'office.paidOutside.proof': '现金，已电话确认' });
    await office.sees('office.payouts.failed.none');
    expect(await storedDoc(world, `employers/${employer.uid}`)).toMatchObject({
        walletBalanceFen: 580_000,
        heldFen: 0,
    });

    await world.db.doc(`employers/${employer.uid}`).update({ walletBalanceFen: 580_007 });
    await world.upkeep();
    await office.tap('office.pages.books');
    await office.sees(`${office.t('office.books.checks.walletBalanceFen')} +¥0.07`);
    await office.look('reconciliation');

    await decideAdvance(employer, subjects.advance, 'approve');
    await settled(world);
    const { payoutRef } = await storedDoc(world, `advances/${subjects.advance.id}`);
    await office.tap('office.pages.accounts');
    await office.type('office.accounts.search', worker.phone);
    await office.tap('common.search');
    await office.sees('payroll.statuses.payout.outside');
    await expect(office.page.getByTestId('item').filter({ hasText: payoutRef })).toContainText('¥100.00');
    await office.look('worker-account');
    await perform(office, 'suspend', { 'common.reason': '冒用他人身份' });
    await phone.sees('冒用他人身份');
    await phone.look('suspended');
    await perform(office, 'restore', { 'common.reason': '已核实是本人' });
    await phone.seesNo('account.suspended.records');
    await perform(office, 'rebind', {
        'account.verify.idNumber': worker.idNumber,
        'account.number.new': newPhoneNumber(),
        'office.rebind.how': '视频核对',
    });
    await phone.sees('common.motto');
    await phone.look('sign-in');
});

test('the release build runs as its function serves it', async ({ world, newOffice }) => {
    const settings = {
        FIREBASE_PROJECT_ID: world.address.projectId,
        FIREBASE_API_KEY: 'unused',
        FUNCTIONS_URL: RELEASE_FUNCTIONS,
        SUPPORT_PHONE: '400',
    };
    await promisify(execFile)('npm', ['run', 'backoffice'], { env: { ...process.env, ...settings } });
    const url = `${world.functionsUrl}/gongdao-backoffice`;
    await submitPerson(await newEmployer(world, { verified: false }));
    const { page } = await signedIn(newOffice({ release: true }));
    await expect(page.locator('img[src^="data:image/jpeg"]')).toHaveCount(2);
    expect(await page.evaluate(async () => (await document.fonts.load('16px Feather')).length)).toBe(1);
    expect((await fetch(url)).headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
    expect((await fetch(`${url}/assets/missing.js`)).status).toBe(404);
});
