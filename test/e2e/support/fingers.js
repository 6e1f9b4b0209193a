// Uses a page as a person does, by the words on it. Each `words` is a string's key (with its values),
// or else plain text, so that one test runs in both languages.
import { expect } from '@playwright/test';

const TAPPABLE = ['button', 'tab', 'link', 'checkbox', 'radio', 'switch'];

export const fingersOn = (page, i18n) => {
    const t = (words, values) =>
        /^\w+\.[\w.-]+$/.test(words) && /^[a-z]/.test(words) ? i18n.t(words, values) : words;
    // Screens under the top one, and other tabs, stay in the page.
    const showing = (locator) =>
        locator.and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
    const text = (...words) => showing(page.getByText(t(...words)));
    const field = (label) =>
        showing(
            page.getByLabel(t(label), { exact: true }).and(page.locator('input, textarea, select')),
        ).last();

    // The last match, because a dialog comes after the screen that it covers.
    const control = (...words) => {
        const name = t(...words);
        const tappable = page.locator(TAPPABLE.map((role) => `[role="${role}"]`).join(', '));
        const named = page.locator(
            `[aria-label=${JSON.stringify(name)}], [aria-label^=${JSON.stringify(`${name}, `)}]`,
        );
        return showing(
            tappable.filter({ has: page.getByText(name, { exact: true }) }).or(tappable.and(named)),
        ).last();
    };

    return {
        t,
        text,
        field,
        control,
        tap: (...words) => control(...words).click(),
        type: (label, typed) => field(label).fill(typed),
        choose: (label, ...option) => field(label).selectOption({ label: t(...option) }),
        // A date as "2027-03-01", or a time as "08:00".
        async pick(label, value) {
            await control(label).click();
            await field(label).fill(value);
            await field(label).press('Enter');
        },
        back: () => showing(page.getByLabel(/back$/i)).last().click(),
        sees: (...words) => expect(text(...words).first()).toBeVisible(),
        seesNo: (...words) => expect(text(...words)).toHaveCount(0),
    };
};
