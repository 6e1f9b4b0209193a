// npm run dev, as someone who has just cloned the project meets it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, test } from '@playwright/test';
import { OFFICE_STRINGS } from '../../backoffice/i18n/strings.js';
import { createI18n } from '../../src/i18n/createI18n.js';
import { catchUpListeners } from './support/catchUp.js';
import { fingersOn } from './support/fingers.js';

// Runs `work` with the address that the command prints, then presses Ctrl-C.
const whileRunning = async (folder, work) => {
    const dev = spawn('node', ['dev/start.js'], {
        env: { ...process.env, DEV_DATA_IN: folder },
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const ended = once(dev, 'exit');
    const printed = new Promise((resolve, reject) => {
        dev.stdout.on('data', (text) => /http:\S+/.test(text) && resolve(/http:\S+/.exec(text)[0]));
        ended.then(() => reject(new Error('It ended without printing an address.')));
    });
    try {
        return await work(await printed);
    } finally {
        dev.kill('SIGINT');
        await ended;
    }
};

const phoneIn = async (page, name, holder) => {
    const stand = page.getByRole('region', { name });
    const accounts = stand.getByLabel('Signed in as');
    await accounts.selectOption(await accounts.locator('option', { hasText: holder }).getAttribute('value'));
    const frame = await (await stand.locator('iframe').elementHandle()).contentFrame();
    return { stand, ...fingersOn(frame, createI18n('zh')) };
};

test.use({ locale: 'zh-CN', viewport: { width: 1280, height: 1000 }, actionTimeout: 120_000 });

test('the sample week opens on two phones, obeys the panel and survives a restart', async ({ page }, {
    outputDir,
}) => {
    test.slow();
    const report = async (address) => (await fetch(`${address}/panel/world`)).json();

    const before = await whileRunning(outputDir, async (address) => {
        await catchUpListeners(page);
        await page.goto(address);
        const boss = await phoneIn(page, 'Left phone', '陈志远');
        const worker = await phoneIn(page, 'Right phone', '王建国');

        await worker.tap('home.workTab');
        await worker.tap('checkIn.open');
        await worker.tap('sites.consent.agree');
        await worker.stand.getByLabel('Position').selectOption('120 m away');
        await worker.sees('common.units.metres', { metres: 120 });
        await worker.stand.getByLabel('Position').selectOption('80 m away');
        await worker.tap('checkIn.punch.in');
        await worker.sees('checkIn.punch.out');
        await worker.stand.getByLabel('Offline').check();
        await worker.sees('common.offlineBanner');

        await page.getByRole('button', { name: 'Make the next payout fail' }).click();
        await boss.tap('home.waiting.advances');
        await boss.tap('刘桂芳');
        await boss.tap('common.approve');
        await boss.sees('payroll.statuses.advance.failed');

        const opening = page.context().waitForEvent('page');
        await page.getByRole('link', { name: 'Open it as the sample operator' }).click();
        const officePage = await opening;
        const office = fingersOn(officePage, createI18n('zh', console.error, OFFICE_STRINGS));
        await office.tap('郑家乐');
        await office.tap('office.pages.disputes');
        await office.sees('attendance.punches.title');
        await officePage.close();
        await expect(page.getByRole('list', { name: 'Mail' })).toContainText('待处理');

        await page.getByRole('button', { name: '+1 day' }).click();
        await page.getByRole('button', { name: 'Approve' }).click();
        await expect(page.getByText('Nobody is waiting.')).toBeVisible();
        await page.goto('about:blank');
        return report(address);
    });
    await expect(fetch(`http://127.0.0.1:${before.address.firestorePort}`)).rejects.toThrow();

    const { id, accounts, clock } = before;
    expect(clock.offsetMs).toBeGreaterThan(23 * 3_600_000);
    expect(await whileRunning(outputDir, report)).toMatchObject({ id, accounts, clock, verifications: [] });
});
