// Making a site and punching, on the screens.
import { expect } from '@playwright/test';

// Consent is asked for only the first time; `next` is what shows once it is given.
const agreeIfAsked = async (phone, next) => {
    const agree = phone.control('sites.consent.agree');
    await expect(agree.or(next).first()).toBeVisible();
    if (await agree.isVisible()) {
        await agree.click();
    }
};

export const dropPinHere = async (phone) => {
    const pinned = phone.text(phone.t('sites.pin.at', { replace: { lat: '|', lng: '' } }).split('|')[0]);
    await phone.tap('sites.pin.useMine');
    await agreeIfAsked(phone, pinned);
    await expect(pinned).toBeVisible();
};

// From the Dashboard and back to it. The pin goes where the phone is.
export const makeSite = async (phone, { name = '宝安中心工地', radiusM = 100 } = {}) => {
    await phone.tap('home.menu.sites');
    await phone.tap('sites.add');
    await phone.type('sites.name', name);
    await dropPinHere(phone);
    await phone.type('sites.radius', String(radiusM));
    await phone.tap('sites.save');
    await phone.sees('sites.within', { radiusM });
    await phone.back();
};

// From any of the worker's tabs.
export const openCheckIn = async (phone) => {
    await phone.tap('home.workTab');
    await phone.tap('checkIn.open');
    await agreeIfAsked(phone, phone.control('checkIn.punch.in').or(phone.control('checkIn.punch.out')));
};

// On Check-in, with the clock at least two minutes on from the last punch.
export const punchOn = async (phone, type) => {
    await phone.tap(`checkIn.punch.${type}`);
    await expect(phone.control(type === 'in' ? 'checkIn.punch.out' : 'checkIn.punch.in')).toBeVisible();
};

const visitToPunch = (type) => async (phone) => {
    await openCheckIn(phone);
    await punchOn(phone, type);
    await phone.back();
};

// From any of the worker's tabs, ending on the Work tab.
export const checkIn = visitToPunch('in');
export const checkOut = visitToPunch('out');
