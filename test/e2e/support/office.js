// Opens the back office in a desktop browser, as far as typing the passcode that is mailed.
import { OFFICE_STRINGS } from '../../../backoffice/i18n/strings.js';
import { createI18n } from '../../../src/i18n/createI18n.js';
import { fingersOn } from './fingers.js';
import { errorsOn, lookAt } from './phone.js';

export const openOffice = async (browser, world, { url, email }) => {
    const language = process.env.E2E_LANGUAGE ?? 'zh';
    const context = await browser.newContext({
        viewport: { width: 1366, height: 860 },
        locale: language,
        timezoneId: 'Europe/London',
    });
    const page = await context.newPage();
    const office = {
        ...fingersOn(page, createI18n(language, console.error, OFFICE_STRINGS)),
        page,
        errors: errorsOn(page),
        look: lookAt(page, `${language}-office`),
        close: () => context.close(),
    };
    const query = new URLSearchParams({
        world: JSON.stringify({ address: world.address, clock: world.clock.setting() }),
    });
    await page.goto(url ?? `${process.env.E2E_APP_URL}/office.html?${query}`);
    await office.type('office.signIn.email.label', email);
    await office.tap('office.signIn.email.send');
    await office.sees('office.signIn.sentTo', { email });
    await office.type('office.signIn.passcode.label', world.mail.lastPasscodeFor(email));
    await office.look('sign-in');
    return office;
};
