import AxeBuilder from '@axe-core/playwright';
import { newEmployer, newSeeker } from '../../dev/actors/accounts.js';
import { offer } from '../../dev/actors/contracts.js';
import { postJob, prefer } from '../../dev/actors/hiring.js';
import { inboxOf } from '../../src/services/alerts.service.js';
import { signOut } from './steps/accounts.js';
import { apply, chooseCity } from './steps/hiring.js';
import { expect, test } from './support/fixtures.js';

const bell = (phone, count) =>
    phone.control(`${phone.t('alerts.title')}, ${phone.t('alerts.unreadCount', { count })}`);

const lastAsked = (phone) => phone.page.evaluate(() => window.handset.get().lastAsked);

test('a posted job reaches a matching seeker as a notification that opens it, three times a day', async ({
    world,
    newPhone,
    setTime,
}) => {
    const [employer, seeker] = [await newEmployer(world), await newSeeker(world)];
    await prefer(seeker, { trades: ['warehouse'], findable: false });
    await setTime('2027-03-02T08:00');
    const phone = await newPhone({ as: seeker });
    const newsOf = (jobTitle) => phone.t('alertKinds.job-match.title', { jobTitle });

    await test.step('what was waiting at sign-in is counted, and not raised', async () => {
        await phone.tap('home.workTab');
        await expect(bell(phone, 1)).toBeVisible();
        await postJob(employer, { title: '电焊工', trade: 'welder' });
        await postJob(employer, { title: '夜班分拣员', description: '夜班有夜宵。' });
        await expect.poll(phone.tray).toEqual([newsOf('夜班分拣员')]);
        await phone.look('bell');
    });

    await test.step('a tap opens the job and marks the alert read', async () => {
        await phone.tapNotification(newsOf('夜班分拣员'));
        await phone.sees('夜班有夜宵。');
        await phone.back();
        await expect(bell(phone, 1)).toBeVisible();
    });

    await test.step('a closed app hears in a background fetch, and a tap starts it on the job', async () => {
        await phone.set({ closed: true });
        await phone.restart();
        await setTime('2027-03-02T09:30');
        await postJob(employer, { title: '装卸工', description: '按车结算。' });
        await postJob(employer, { title: '打包员' });
        await expect.poll(() => seeker.read(inboxOf(seeker.uid))).toHaveLength(4);

        // A newcomer is alerted in the same commit as the seeker would be.
        const newcomer = await newSeeker(world, { verified: false });
        await prefer(newcomer, { findable: false });
        await postJob(employer, { title: '理货员' });
        await expect
            .poll(() => newcomer.read(inboxOf(newcomer.uid)))
            .toMatchObject([{ params: { jobTitle: '理货员' } }]);

        await phone.wake();
        expect((await phone.tray()).sort()).toEqual([newsOf('装卸工'), newsOf('打包员')].sort());
        await phone.tapNotification(newsOf('装卸工'));
        await phone.sees('按车结算。');
        await phone.back();
        await phone.tap('home.workTab');
        await expect(bell(phone, 2)).toBeVisible();
    });

    await test.step('the next start does not open it again, and other alerts have no cap', async () => {
        await phone.restart();
        await phone.tap('home.workTab');
        await setTime('2027-03-02T14:05');
        await offer(world, employer, seeker);
        await expect.poll(phone.tray).toEqual([phone.t('alertKinds.contract-sent.title'), newsOf('打包员')]);
    });

    await test.step('the inbox holds them by day, and reading one withdraws its notification', async () => {
        await bell(phone, 3).click();
        await phone.sees('alerts.yesterday');
        await phone.seesNo('理货员');
        await phone.look('inbox');
        const rows = new AxeBuilder({ page: phone.page })
            .include('[data-testid="list-row"]')
            .withTags(['wcag2a', 'wcag2aa']);
        expect((await rows.analyze()).violations).toEqual([]);
        await phone.tap('alertKinds.contract-sent.title');
        await phone.sees('contracts.title');
        await expect.poll(phone.tray).toEqual([newsOf('打包员')]);
        await phone.back();
        await phone.tap('alerts.markAll');
        await expect.poll(phone.tray).toEqual([]);
        await phone.seesNo('alerts.markAll');
    });
});

test('a seeker who can be found reaches the employer, whose Dashboard follows along', async ({
    world,
    newPhone,
}) => {
    const [employer, seeker] = [await newEmployer(world), await newSeeker(world)];
    const job = await postJob(employer);
    const [office, phone] = [await newPhone({ as: employer }), await newPhone({ as: seeker })];
    await expect(bell(office, 2)).toBeVisible();

    await chooseCity(phone);
    await phone.tap('jobs.findMe.yes');
    const suits = office.t('alertKinds.seeker-match.title');
    await expect.poll(office.tray).toEqual([suits]);
    await office.tapNotification(suits);
    await office.sees(seeker.name);
    await office.back();

    // The Dashboard's own refresh is a minute away.
    await apply(phone);
    await office.sees('home.waiting.applicants');
    await expect.poll(office.tray).toEqual([office.t('alertKinds.application-received.title')]);
    await office.look('dashboard-bell');

    // The list in view tells of the next applicant by itself.
    const next = await newSeeker(world, { name: '赵小龙' });
    await office.tapNotification(office.t('alertKinds.application-received.title'));
    await office.sees('jobs.applicants.verified');
    await office.tap('common.close');
    await office.sees(seeker.name);
    await next.call('hiring.apply', { jobId: job.id });
    await office.sees(next.name);
    await prefer(next, { findable: true });
    await expect.poll(office.tray).toEqual([suits]);

    await office.back();
    await office.tap('home.menu.me');
    await signOut(office);
    await expect.poll(office.tray).toEqual([]);
});

test('a newcomer is asked about notifications on choosing a city, and the inbox says when they are off', async ({
    world,
    newPhone,
}) => {
    const phone = await newPhone({
        as: await newSeeker(world, { verified: false }),
        handset: { permissions: { notifications: 'blocked' } },
    });
    await phone.sees('jobs.city.choose');
    expect(await lastAsked(phone)).toBeNull();
    await chooseCity(phone);
    await expect.poll(() => lastAsked(phone)).toBe('notifications');

    await phone.tap('home.workTab');
    await phone.tap('alerts.title');
    await phone.sees('alerts.empty.title');
    await phone.look('inbox-empty');
    await phone.tap('alerts.off.turnOn');
    await phone.page.waitForFunction(() => window.handset.get().settingsOpened === 1);
    await phone.set({ permissions: {} });
    await phone.tap('alerts.off.turnOn');
    await phone.seesNo('alerts.off.title');
});
