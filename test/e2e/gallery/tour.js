// Opens one person's screens in one variant, and resolves to the `name` and `faults` of each.
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { COMPANIES } from '../../../dev/sample/cast.js';
import { standing } from '../support/atWork.js';
import { openPhone } from '../support/phone.js';
import { faultsInText } from './faultsInText.js';
import { countInSight, enlargeText, heightOutOfSight, openRoute, stillness } from './inPage.js';
import { SCREENS } from './screens.js';
import { STATES } from './states.js';

const TALLEST_PICTURE = 2400;
const COMPANY_NAMES = COMPANIES.map(({ companyName }) => companyName);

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

const faultsInAccess = async (page) => {
    // Axe is large, so a page that has it is not sent it again.
    const axeSource = (await page.evaluate(() => 'axe' in window)) ? 'window.axe' : undefined;
    const { violations } = await new AxeBuilder({ page, axeSource })
        .setLegacyMode()
        .options({ resultTypes: ['violations'], iframes: false, preload: false })
        // A phone's scroll views take a keyboard by themselves.
        .disableRules('scrollable-region-focusable')
        .analyze();
    return violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ help, nodes }) => `${help}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '')}`);
};

const faultsInState = async (phone, { never }) => {
    const counts = await Promise.all(never.map((words) => phone.text(words).count()));
    return never.filter((_, index) => counts[index] > 0).map((words) => `says “${phone.t(words)}”`);
};

// The phone grows, so that the picture shows what would be scrolled to.
const photograph = async (page, path) => {
    const size = page.viewportSize();
    const height = Math.min(TALLEST_PICTURE, size.height + (await page.evaluate(heightOutOfSight)));
    await page.mouse.move(0, 0);
    await page.setViewportSize({ ...size, height });
    await page.evaluate(stillness);
    await page.screenshot({ path });
    await page.setViewportSize(size);
};

export const tour = async ({ browser, world, stage }, { who, variant, wanted, pictures }) => {
    const { language, width, fontScale } = variant;
    const state = STATES[variant.state];
    const ids = state.gone ? new Proxy({}, { get: () => 'gone' }) : stage.ids;
    const screens = SCREENS[who](ids, stage.site);
    const nameOf = (screen) => `${variant.name}/${who}-${screen}`;
    const chosen = Object.keys(screens).filter(
        (screen) => (state.withViews || !screen.includes('-')) && wanted.test(nameOf(screen)),
    );
    if (chosen.length === 0 || !(who in stage[state.cast])) {
        return [];
    }

    const phone = await openPhone(browser, world, {
        as: stage[state.cast][who],
        language,
        width,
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
    await page.evaluate(enlargeText, fontScale);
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

    const visits = [];
    const visit = async (screen) => {
        const [, ...taps] = screens[screen];
        await open(screen);
        for (const words of taps) {
            await phone.tap(words);
            await loaded();
        }
        const faults = [
            ...(await page.evaluate(faultsInText, COMPANY_NAMES)),
            ...(await faultsInState(phone, state)),
            ...(await faultsInAccess(page)),
        ];
        await (pictures && photograph(page, `${pictures}/${nameOf(screen)}.png`));
        if (taps.length > 0) {
            await phone.tap('common.close');
            await expect(page.locator('[aria-modal]')).toHaveCount(0);
        }
        return faults;
    };
    for (const screen of chosen) {
        const faults = await visit(screen).catch((error) => [error.message.split('\n')[0]]);
        visits.push({ name: nameOf(screen), faults: [...new Set([...faults, ...phone.errors.splice(0)])] });
    }
    await phone.close();
    return [
        ...visits,
        ...[...unlisted].map((route) => ({ name: nameOf(route), faults: ['has no entry in the gallery'] })),
    ];
};
