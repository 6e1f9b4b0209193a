// Opens the back office in a desktop browser, as far as typing the passcode that is mailed.
import { OFFICE_STRINGS } from '../../../backoffice/i18n/strings.js';
import { createI18n } from '../../../src/i18n/createI18n.js';
import { fingersOn } from './fingers.js';
import { errorsOn, lookAt } from './phone.js';

// A release build's addresses, which the browser's requests never reach: the world answers in their place.
export const RELEASE_FUNCTIONS = 'https://functions.example';
const RELEASE_AUTH = 'identitytoolkit.googleapis.com';

const answerForRelease = async (context, { functionsUrl, address: { host, authPort } }) => {
    const standIns = {
        [RELEASE_FUNCTIONS]: functionsUrl,
        [`https://${RELEASE_AUTH}`]: `http://${host}:${authPort}/${RELEASE_AUTH}`,
    };
    for (const [origin, standIn] of Object.entries(standIns)) {
        await context.route(`${origin}/**`, async (route) =>
            route.fulfill({
                response: await route.fetch({ url: route.request().url().replace(origin, standIn) }),
            }),
        );
    }
};

export const openOffice = async (browser, world, { release, email }) => {
    const language = process.env.E2E_LANGUAGE ?? 'zh';
    const context = await browser.newContext({
        viewport: { width: 1366, height: 860 },
        locale: language,
        timezoneId: 'Europe/London',
    });
    if (release) {
        await answerForRelease(context, world);
    }
    const page = await context.newPage();
    const office = {
        ...fingersOn(page, createI18n(language, console.error, OFFICE_STRINGS)),
        page,
        errors: errorsOn(page),
        look: lookAt(page, `${language}-office`),
        close: () => context.unrouteAll({ behavior: 'ignoreErrors' }).then(() => context.close()),
    };
    const query = new URLSearchParams({
        world: JSON.stringify({ address: world.address, clock: world.clock.setting() }),
    });
    await page.goto(
        release
            ? `${RELEASE_FUNCTIONS}/gongdao-backoffice`
            : `${process.env.E2E_APP_URL}/office.html?${query}`,
    );
    await office.type('office.signIn.email.label', email);
    await office.tap('office.signIn.email.send');
    await office.sees('office.signIn.sentTo', { email });
    await office.type('office.signIn.passcode.label', world.mail.lastPasscodeFor(email));
    await office.look('sign-in');
    return office;
};
