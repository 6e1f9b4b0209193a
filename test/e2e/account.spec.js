import fs from 'node:fs';
import { unzipSync } from 'fflate';
import { newEmployer, newOperator, newSeeker } from '../../dev/actors/accounts.js';
import { endEmployment, hire } from '../../dev/actors/contracts.js';
import { storedDoc } from '../support/stored.js';
import { signIn, signOut } from './steps/accounts.js';
import { expect, test } from './support/fixtures.js';

const NUMBER = '138 0013 8000';

test.use({ settings: { CODE_GAP_SECONDS: 60 } });

test('signing in outlasts a lost signal, a wrong code and a step back', async ({
    world,
    newPhone,
    setTime,
}) => {
    const phone = await newPhone();
    const texted = () => world.sms.lastCodeFor('13800138000');
    await phone.sees('common.motto');
    await phone.look('sign-in');
    await phone.tap('account.privacy.title');
    await phone.sees('account.privacy.identity.text');
    await phone.look('privacy');
    await phone.back();

    await phone.type('account.phone', '138 0013');
    await phone.tap('account.code.send');
    await phone.sees('refusals.phone-unreadable');
    await phone.type('account.phone', NUMBER);
    await phone.goOffline({ wifi: true });
    await phone.tap('account.code.send');
    await phone.sees('refusals.unreachable');
    await expect(phone.field('account.phone')).toHaveValue(NUMBER);
    await phone.look('sign-in-unreachable');
    await phone.goOnline();
    await phone.tap('account.code.send');
    await expect(phone.control('account.code.resendIn', { seconds: 60 })).toBeDisabled();

    await phone.back();
    await setTime('2027-03-01T08:00:20');
    await phone.tap('account.code.send');
    await phone.sees('account.code.resendIn', { seconds: 40 });
    await phone.field('account.code.label').pressSequentially('042');
    await phone.look('sign-in-code');
    await phone.field('account.code.label').pressSequentially(texted() === '042917' ? '000' : '917');
    await phone.sees('refusals.code-wrong', { count: 4 });
    await phone.look('sign-in-code-wrong');

    await setTime('2027-03-01T08:06');
    await phone.type('account.code.label', texted());
    await phone.sees('refusals.code-expired');
    await phone.tap('account.code.resend');
    await phone.sees('account.code.resendIn', { seconds: 60 });
    expect(world.sms.texts).toHaveLength(2);

    const attempts = [];
    phone.page.on('request', (request) => request.postData()?.includes('"signIn"') && attempts.push(request));
    await phone.type('account.code.label', texted().replace(/^.../, '$& '));
    await phone.tap('account.role.seeker.title');
    await phone.look('role-choice');
    expect(attempts).toHaveLength(1);
});

test('Me changes the name, the number and the language, and follows the operator', async ({
    world,
    newPhone,
    setTime,
}) => {
    const seeker = await newSeeker(world, { phone: NUMBER });
    const { uid, idNumber } = seeker;
    const profile = () => storedDoc(world, `profiles/${uid}`);
    await world.db.doc(`profiles/${uid}`).update({ locationConsentAt: world.clock.now() });
    const phone = await newPhone({ as: seeker });
    await phone.tap('account.me.title');
    await phone.sees(NUMBER);
    await phone.look('me-worker');

    await phone.tap('account.me.displayName');
    await phone.type('account.me.displayName', '王师傅');
    await phone.look('me-name');
    await phone.tap('common.save');
    await phone.sees('王师傅');
    await phone.tap('account.location.label');
    await phone.look('me-location');
    await phone.tap('account.location.stop');
    await expect.poll(profile).toMatchObject({ locationConsentAt: null, legalName: seeker.name });

    await setTime('2027-03-01T09:00');
    await phone.tap('account.me.phone');
    await phone.text('account.code.send').first().click();
    await phone.sees('account.code.resendIn', { seconds: 60 });
    await phone.type(phone.t('account.code.for', { phone: NUMBER }), world.sms.lastCodeFor(seeker.phone));
    await phone.type('account.phone', '13700137000');
    await phone.tap('account.code.send');
    await phone.seesNo('account.code.send');
    await phone.type('account.number.newCode', world.sms.lastCodeFor('13700137000'));
    await phone.look('me-change-number');
    await phone.tap('account.number.change');
    await phone.sees('account.me.export');
    await phone.sees('137 0013 7000');

    const other = phone.language === 'zh' ? 'en' : 'zh';
    for (const [from, language] of [
        [phone.language, other],
        [other, phone.language],
    ]) {
        await phone.tap(`account.languages.${from}`);
        await phone.look(`me-language-${from}`);
        await phone.tap(`account.languages.${language}`);
        await expect.poll(profile).toMatchObject({ language });
        await expect(phone.page.getByRole('radio')).toHaveCount(0);
    }

    const operator = await newOperator(world);
    await operator.call('operator.rebindNumber', { uid, idNumber, phone: '13600136000', reason: '手机丢失' });
    await phone.sees('common.motto');
    await signIn(phone, world, '13600136000');

    await world.db.doc(`profiles/${uid}`).update({ suspended: true, suspendReason: '多次替他人打卡' });
    await phone.sees('多次替他人打卡');
    await phone.look('suspended');
    await phone.tap('account.suspended.records');
    await phone.tap('account.me.title');
    await expect(phone.control('account.deletion.title')).toBeDisabled();
    await phone.look('me-suspended');
    await phone.hasStored('王师傅');
    await signOut(phone);
    await expect.poll(() => phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('王师傅');
});

test('a worker exports their data, and deletes the account once the contract has ended', async ({
    world,
    newPhone,
    setTime,
}) => {
    const [employer, worker] = await Promise.all([newEmployer(world), newSeeker(world, { phone: NUMBER })]);
    const { crewId } = await hire(world, employer, worker);
    const phone = await newPhone({ as: worker });
    await phone.tap('account.me.title');
    const download = phone.page.waitForEvent('download');
    await phone.tap('account.me.export');
    const zip = unzipSync(fs.readFileSync(await (await download).path()));
    expect(Object.keys(zip)).toContain('contracts-1.json');

    await phone.tap('account.deletion.title');
    await phone.sees('account.deletion.obstacles.employment.title');
    await phone.look('me-delete-blocked');
    await phone.back();
    await endEmployment(worker, crewId, '2027-03-01');
    await setTime('2027-03-02T08:00');

    await phone.tap('account.deletion.title');
    await phone.tap('account.code.send');
    await phone.sees('account.code.resendIn', { seconds: 60 });
    await phone.type(phone.t('account.code.for', { phone: NUMBER }), world.sms.lastCodeFor(worker.phone));
    await phone.look('me-delete');
    await phone.tap('account.deletion.confirm');
    await phone.sees('account.deletion.done');
    await phone.sees('common.motto');
    expect(await storedDoc(world, `profiles/${worker.uid}`)).toMatchObject({ phone: null, legalName: '' });
});
