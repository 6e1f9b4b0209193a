// Opens the app on a pretend phone, in a browser context of its own.
import { randomUUID } from 'node:crypto';
import { createI18n } from '../../../src/i18n/createI18n.js';
import { fingersOn } from './fingers.js';
import { startRadio } from './radio.js';

// The browser and the SDK report each request that a cut line or a refusal fails, and
// react-native-modal asks for Android's back button everywhere. A full disk is one that a test filled.
const NOT_OURS =
    /Failed to load resource|@firebase\/|WebChannelConnection|BackHandler is not supported|The disk is full/;

export const errorsOn = (page) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on(
        'console',
        (line) => line.type() === 'error' && !NOT_OURS.test(line.text()) && errors.push(line.text()),
    );
    return errors;
};

// With E2E_SHOTS=1, saves a picture under test-results/shots.
export const lookAt = (page, folder) => async (what) => {
    if (process.env.E2E_SHOTS) {
        await page.waitForTimeout(400);
        await page.screenshot({ path: `test-results/shots/${folder}/${what}.png` });
    }
};

// Runs in the page. A finger's tap stays with what it touched, while a mouse's is lost if that moves
// between the press and the release, as a row does when something loads above it.
const tapAsAFinger = () =>
    addEventListener('pointerdown', ({ target, pointerId }) => target.setPointerCapture(pointerId), true);

export const openPhone = async (browser, world, options = {}) => {
    const {
        as: person,
        language = process.env.E2E_LANGUAGE ?? 'zh',
        width = Number(process.env.E2E_WIDTH ?? 390),
        handset,
        prepare,
        ...contextOptions
    } = options;
    const name = randomUUID();
    const radio = await startRadio(world.address);
    const context = await browser.newContext({
        viewport: { width, height: width < 360 ? 640 : 844 },
        locale: language === 'zh' ? 'zh-CN' : 'en-GB',
        // Far from China, so that a date taken from the phone's own zone shows up as wrong.
        timezoneId: 'America/Los_Angeles',
        ...contextOptions,
    });
    const page = await context.newPage();
    const errors = errorsOn(page);

    await prepare?.(page);
    await page.addInitScript(tapAsAFinger);
    await page.addInitScript(
        ([key, state]) =>
            window === window.top && !localStorage.getItem(key) && localStorage.setItem(key, state),
        [`handset ${name}`, JSON.stringify({ clock: world.clock.setting(), ...handset })],
    );
    await page.goto(
        `${process.env.E2E_APP_URL}/phone.html?${new URLSearchParams({ name, world: JSON.stringify(radio.address) })}`,
    );

    const set = (changes) => page.evaluate((next) => window.handset.set(next), changes);
    const signIn = ({ customToken }) => page.evaluate((token) => window.handset.signIn(token), customToken);
    if (person) {
        await signIn(person);
    }

    const i18n = createI18n(language, (error) => {
        throw error;
    });
    return {
        ...fingersOn(page, i18n),
        page,
        errors,
        language,
        set,
        signIn,
        // `wifi` leaves the phone connected to a network on which the server cannot be reached.
        async goOffline({ wifi = false } = {}) {
            radio.set(false);
            await set({ signal: wifi });
        },
        async goOnline() {
            radio.set(true);
            await set({ signal: true });
        },
        // Waits until the phone's storage holds this text, as it must before a restart can show it.
        hasStored: (text) =>
            page.waitForFunction(
                (part) =>
                    Object.entries(localStorage).some(
                        ([key, value]) => !key.startsWith('handset ') && value.includes(part),
                    ),
                text,
            ),
        // Grants a background fetch, and waits for its tasks.
        wake: () => page.evaluate(() => window.handset.wake()),
        // The titles of the phone's notifications, newest first.
        tray: () => page.evaluate(() => window.handset.get().tray.map(({ title }) => title)),
        // A tap starts the app if it is closed.
        async tapNotification(title) {
            const { tray, closed } = await page.evaluate(() => window.handset.get());
            const { id } = tray.find((notification) => notification.title === title);
            await page.evaluate((tapped) => window.handset.tapNotification(tapped), id);
            await (closed && page.reload());
        },
        restart: () => page.reload(),
        look: lookAt(page, `${language}-${width}`),
        async close() {
            await context.close();
            radio.stop();
        },
    };
};
