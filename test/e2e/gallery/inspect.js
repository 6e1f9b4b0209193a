// The checks of the screen that a phone is showing, and its picture.
import AxeBuilder from '@axe-core/playwright';
import { COMPANIES } from '../../../dev/sample/cast.js';
import { faultsInText } from './faultsInText.js';
import { scrollingPart, setFontScale, stillness } from './inPage.js';

const TALLEST_PICTURE = 2400;
const LEAST_SHARE_TO_SCROLL = 0.5;
const LONGEST_SLIDE_MS = 1000;
const COMPANY_NAMES = COMPANIES.map(({ companyName }) => companyName);

export const resize = async (page, { width, height, fontScale }) => {
    await page.evaluate(setFontScale, fontScale);
    await page.setViewportSize({ width, height });
};

const measureLayout = async (page, { height }) => {
    const { shown } = await page.evaluate(scrollingPart);
    const cramped = shown < LEAST_SHARE_TO_SCROLL * height;
    return [
        ...(await page.evaluate(faultsInText, COMPANY_NAMES)),
        ...(cramped ? [`its pinned parts leave only ${shown} of ${height} dp to scroll in`] : []),
    ];
};

// A dialog whose slide has stalled looks still, so only a fault that lasts counts.
export const faultsInLayout = async (page, size) => {
    if ((await measureLayout(page, size)).length === 0) {
        return [];
    }
    await page.waitForTimeout(LONGEST_SLIDE_MS);
    await page.evaluate(stillness);
    return measureLayout(page, size);
};

export const faultsInAccess = async (page, { colours }) => {
    // Axe is large, so a page that has it is not sent it again.
    const axeSource = (await page.evaluate(() => 'axe' in window)) ? 'undefined' : undefined;
    const { violations } = await new AxeBuilder({ page, axeSource })
        .setLegacyMode()
        .options({ reporter: 'no-passes', iframes: false, preload: false })
        // A phone's scroll views take a keyboard by themselves.
        .disableRules(['scrollable-region-focusable', ...(colours ? [] : ['color-contrast'])])
        .analyze();
    return violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ help, nodes }) => `${help}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '')}`);
};

export const faultsInState = async (phone, never) => {
    const counts = await Promise.all(never.map((words) => phone.text(words).count()));
    return never.filter((_, index) => counts[index] > 0).map((words) => `says “${phone.t(words)}”`);
};

// The phone grows, so that the picture shows what would be scrolled to.
export const photograph = async (page, { width, height }, path) => {
    const { hidden } = await page.evaluate(scrollingPart);
    if (hidden > 0) {
        await page.setViewportSize({ width, height: Math.min(TALLEST_PICTURE, height + hidden) });
        await page.evaluate(stillness);
    }
    await page.screenshot({ path });
};
