// Signing in and being verified, on the screens.
import { expect } from '@playwright/test';
import { decideWaiting } from '../../../dev/actors/accounts.js';
import { newCreditCode, newIdNumber, newPhoneNumber } from '../../../dev/actors/identities.js';
import { readPhone } from '../../../functions/domain/identity/phone.js';
import { cameraPhoto } from '../../support/photos.js';
import { storedRows } from '../../support/stored.js';

export const signIn = async (phone, world, number = newPhoneNumber()) => {
    await phone.type('account.phone', number);
    await phone.tap('account.code.send');
    await phone.sees('account.code.title');
    await phone.type('account.code.label', world.sms.lastCodeFor(readPhone(number)));
    await phone.seesNo('account.code.title');
    return number;
};

const chooseRole = async (phone, role) => {
    await phone.tap(`account.role.${role}.title`);
    await phone.tap('account.role.go');
    await expect(phone.control('account.me.title')).toBeVisible();
};

// Both of the above, with a new number. Resolves to { uid, number }.
export const signUp = async (phone, world, role) => {
    const number = await signIn(phone, world);
    await chooseRole(phone, role);
    const profiles = await storedRows(world, 'profiles');
    return { number, uid: profiles.find((profile) => profile.phone === readPhone(number)).id };
};

export const photoField = (phone, slot) =>
    phone.page.getByRole('group', { name: phone.t(`account.photo.slots.${slot}`) });

let usualPhoto;

export const pickPhoto = async (phone, slot, { source = 'library', bytes } = {}) => {
    const buffer = bytes ?? (await (usualPhoto ??= cameraPhoto()));
    const chooser = phone.page.waitForEvent('filechooser');
    await photoField(phone, slot)
        .getByRole('button', { name: phone.t(`account.photo.${source}`) })
        .click();
    await (await chooser).setFiles({ name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer });
};

export const addPhoto = async (phone, slot, options) => {
    await pickPhoto(phone, slot, options);
    await expect(photoField(phone, slot)).not.toContainText(phone.t('account.photo.kept'));
    await expect(photoField(phone, slot)).toContainText(phone.t('account.photo.sent'));
};

// From a home screen.
export const openVerification = async (phone) => {
    await phone.tap('account.me.title');
    await phone.tap('account.verify.title');
};

export const sendForReview = async (phone, fields, slots) => {
    for (const [field, typed] of Object.entries(fields)) {
        await phone.type(`account.verify.${field}`, typed);
    }
    for (const slot of slots) {
        await addPhoto(phone, slot);
    }
    await phone.tap('account.verify.submit');
};

// From the Verification screen, through the operator's approval, back to the screen that opened it.
// An employer has a `companyName`.
export const verify = async (phone, world, { uid, name, idNumber = newIdNumber(), companyName }) => {
    await phone.tap('account.consent.agree');
    await sendForReview(phone, { legalName: name, idNumber }, ['front', 'back']);
    if (companyName) {
        const company = { companyName, address: '深圳市宝安区创业一路88号', creditCode: newCreditCode() };
        await sendForReview(phone, company, ['licence']);
    }
    await phone.sees('account.verify.pending.title');
    await decideWaiting(world, 'person', { uid, idNumber });
    if (companyName) {
        await decideWaiting(world, 'company', { uid });
    }
    await phone.seesNo('account.verify.person');
};

// From Me.
export const signOut = async (phone) => {
    await phone.tap('account.signOut.label');
    await phone.sees('account.signOut.title');
    await phone.look('me-sign-out');
    await phone.tap('account.signOut.label');
    await phone.sees('common.motto');
};
