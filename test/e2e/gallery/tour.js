// Opens one person's screens in one language and state, and resolves to the `name` and `faults` of each
// screen on each phone.
import { expect } from '@playwright/test';
import { standing } from '../support/atWork.js';
import { openPhone } from '../support/phone.js';
import { countInSight, followFontScale, openRoute, stillness } from './inPage.js';
import { faultsInAccess, faultsInLayout, faultsInState, photograph, resize } from './inspect.js';
import { SCREENS } from './screens.js';
import { GONE, neverSaid, STATES } from './states.js';

// Returns a wait for the screen to have all its answers. Listeners never end, so their spinners tell.
const watchLoading = ({ page, t }) => {
    const asking = new Set();
    page.on('request', (request) => /gongdao-\w+$|\/documents:/.test(request.url()) && asking.add(request));
    page.on('requestfinished', (request) => asking.delete(request));
    page.on('requestfailed', (request) => asking.delete(request));
    const spinners = page.locator(`[role="progressbar"][aria-label="${t('common.loading')}"]`);
    const waiting = async () => {
        await page.evaluate(stillness);
        return asking.size || spinners.evaluateAll(countInSight);
    };
    return () =>
        expect.poll(waiting, { message: 'never stops loading', intervals: [50], timeout: 30_000 }).toBe(0);
};

const closeDialogs = (page) => {
    const dismiss = async () => {
        await page.keyboard.press('Escape');
        return page.locator('[aria-modal]').count();
    };
    return expect
        .poll(dismiss, { message: 'its dialog never closes', intervals: [200], timeout: 30_000 })
        .toBe(0);
};

export const tour = async ({ browser, world, stage }, plan) => {
    const { who, language, sizes, wanted, pictures } = plan;
    const state = STATES[plan.state];
    const ids = state.gone ? new Proxy({}, { get: () => GONE }) : stage.ids;
    const listed = Object.entries(SCREENS[who](ids, stage.site));
    const screens = {
        ...Object.fromEntries(listed.filter(([screen]) => state.withViews || !screen.includes('-'))),
        ...state.moreViews?.[who],
    };
    const nameOf = (screen, size) => `${language}-${size.name}-${plan.state}/${who}-${screen}`;
    const sizesOf = (screen) => sizes.filter((size) => wanted.test(nameOf(screen, size)));
    const chosen = Object.keys(screens).filter((screen) => sizesOf(screen).length > 0);
    if (chosen.length === 0 || !(who in stage[state.cast])) {
        return [];
    }

    const phone = await openPhone(browser, world, {
        as: stage[state.cast][who],
        language,
        width: sizes[0].width,
        handset: standing(18),
        permissions: ['camera', 'microphone'],
    });
    const { page } = phone;
    const loaded = watchLoading(phone);
    const [home] = Object.keys(screens);
    await page.waitForFunction((name) => {
        const navigation = window.handset.navigationRef.current;
        return navigation?.isReady() && navigation.getCurrentRoute().name === name;
    }, home);
    await page.evaluate(followFontScale);
    await loaded();

    const unlisted = new Set();
    const open = async (screen) => {
        const routes = await page.evaluate(openRoute, [screen.split('-')[0], screens[screen][0]]);
        routes.filter((route) => !screens[route]).forEach((route) => unlisted.add(route));
        await loaded();
    };
    for (const screen of state.seenOnline ? chosen : []) {
        await open(screen);
    }
    await state.before?.(phone);

    const found = {};
    const note = (name, faults) =>
        (found[name] = [...(found[name] ?? []), ...faults, ...phone.errors.splice(0)]);
    const visit = async (screen) => {
        const [params, ...taps] = screens[screen];
        const itsSizes = sizesOf(screen);
        await resize(page, itsSizes[0]);
        await open(screen);
        for (const words of taps) {
            await phone.tap(words);
            await page.mouse.move(0, 0);
            await loaded();
        }
        for (const size of itsSizes) {
            if (size !== itsSizes[0]) {
                await resize(page, size);
                await loaded();
            }
            note(nameOf(screen, size), [
                ...(await faultsInLayout(page, size)),
                ...(await faultsInState(phone, neverSaid(state, params))),
                // Contrast is most of axe's work. Colours are the same on each phone, and small text needs most.
                ...(await faultsInAccess(page, { colours: size === itsSizes.at(-1) })),
            ]);
            await (pictures && photograph(page, size, `${pictures}/${nameOf(screen, size)}.png`));
        }
        await (taps.length > 0 && closeDialogs(page));
    };
    for (const screen of chosen) {
        await visit(screen).catch((error) =>
            note(nameOf(screen, sizesOf(screen)[0]), [error.message.split('\n')[0]]),
        );
    }
    unlisted.forEach((route) => note(nameOf(route, sizes[0]), ['has no entry in the gallery']));
    await phone.close();
    return Object.entries(found).map(([name, faults]) => ({ name, faults: [...new Set(faults)] }));
};
