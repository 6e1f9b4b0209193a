import { decideWaiting, newEmployer, newOperator, newSeeker } from '../../dev/actors/accounts.js';
import { newIdNumber } from '../../dev/actors/identities.js';
import { cameraPhoto, CLEANED, factsOfPhoto } from '../support/photos.js';
import { addPhoto, openVerification, photoField, pickPhoto, sendForReview } from './steps/accounts.js';
import { expect, test } from './support/fixtures.js';

test('a worker gets verified in spite of slips, a blocked camera and a lost signal', async ({
    world,
    newPhone,
}) => {
    const seeker = await newSeeker(world, { verified: false });
    const { uid, idNumber } = seeker;
    const phone = await newPhone({ as: seeker, handset: { permissions: { camera: 'blocked' } } });
    await openVerification(phone);
    await phone.sees('account.consent.title');
    await phone.look('verification-consent');
    await phone.tap('account.consent.agree');
    await phone.look('verification-person-empty');

    await phone.type('account.verify.idNumber', '110105491231002');
    await phone.tap('account.verify.submit');
    await phone.sees('refusals.id-old-style');
    await phone.sees('refusals.photo-missing');
    await phone.type('account.verify.idNumber', '110105194912310021');
    await phone.sees('refusals.id-mistyped');
    await phone.tap('account.photo.camera');
    await phone.sees('refusals.photo-camera-denied');
    await pickPhoto(phone, 'front', { bytes: Buffer.from('not a photo') });
    await phone.sees('refusals.photo-unreadable');
    await phone.look('verification-person-faults');

    await phone.set({ permissions: {} });
    await addPhoto(phone, 'back', { source: 'camera' });
    await phone.goOffline();
    await pickPhoto(phone, 'front', { bytes: await cameraPhoto(10_000_000) });
    await phone.sees('account.photo.failed');
    await phone.look('verification-upload-failed');
    await phone.goOnline();
    await phone.page.route(
        /verificationPhoto/,
        async (route) => {
            await expect(photoField(phone, 'front').getByRole('progressbar')).toBeVisible();
            await phone.look('verification-uploading');
            await route.continue();
        },
        { times: 1 },
    );
    await phone.tap('account.photo.retry');
    await expect(photoField(phone, 'front')).toContainText(phone.t('account.photo.sent'));

    await sendForReview(phone, { legalName: '阿依努尔.买买提', idNumber: newIdNumber('2011-06-01') }, []);
    await phone.sees('refusals.id-too-young', { age: 16 });
    await sendForReview(phone, { idNumber }, []);
    await phone.sees('account.verify.pending.title');
    await phone.look('verification-pending');
    const stored = await (await newOperator(world)).download('verificationPhoto', { uid, slot: 'front' });
    expect(await factsOfPhoto(stored)).toEqual(CLEANED);

    await decideWaiting(world, 'person', { uid, verdict: 'reject', reason: '人像面反光，看不清号码' });
    await phone.sees('人像面反光，看不清号码');
    await phone.look('verification-rejected');
    await sendForReview(phone, { idNumber }, ['front']);
    await phone.sees('account.verify.pending.title');
    await decideWaiting(world, 'person', { uid, idNumber });
    await phone.sees('account.me.export');
    await phone.sees('阿依努尔·买买提');
});

test('an employer is verified only when both the owner and the company are', async ({ world, newPhone }) => {
    const employer = await newEmployer(world, { verified: false });
    const { uid, name, idNumber, companyName, address, creditCode } = employer;
    const phone = await newPhone({ as: employer });
    await openVerification(phone);
    await phone.tap('account.consent.agree');
    await sendForReview(phone, { legalName: name, idNumber }, ['front', 'back']);
    await phone.sees('account.verify.companyName');
    await phone.look('verification-company-empty');
    await phone.type('account.verify.companyName', companyName);
    await decideWaiting(world, 'person', { uid, verdict: 'reject', reason: '国徽面不清楚' });
    await phone.hasStored('国徽面不清楚');
    await sendForReview(phone, { address, creditCode: creditCode.toLowerCase() }, ['licence']);
    await phone.sees('国徽面不清楚');
    await sendForReview(phone, { legalName: name, idNumber }, ['back']);
    await phone.sees('account.verify.pending.title');

    await decideWaiting(world, 'person', { uid, idNumber });
    await phone.sees(name);
    await phone.sees('account.statuses.verified');
    await phone.sees('account.verify.pending.title');
    await phone.look('verification-company-pending');
    await decideWaiting(world, 'company', { uid, verdict: 'reject', reason: '营业执照已过期' });
    await phone.sees('营业执照已过期');
    await expect(phone.field('account.verify.creditCode')).toHaveValue(creditCode);
    await sendForReview(phone, {}, ['licence']);
    await phone.tap('common.done');
    await decideWaiting(world, 'company', { uid });
    await phone.sees('account.statuses.verified');
    await phone.look('me-employer');
    await phone.tap('account.verify.title');
    await phone.sees('account.verify.verified.employer');
    await phone.look('verification-verified');
});
