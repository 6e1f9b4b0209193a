import { newEmployer } from '../../dev/actors/accounts.js';
import { entriesOn, punch } from '../../dev/actors/attendance.js';
import { hire } from '../../dev/actors/contracts.js';
import { metresNorthOf } from '../../dev/actors/places.js';
import { addSite } from '../../dev/actors/sites.js';
import { chinaInstant } from '../../functions/domain/dates.js';
import { openCheckIn, punchOn } from './steps/checkIn.js';
import { atWork, punchRecords, standing } from './support/atWork.js';
import { expect, test } from './support/fixtures.js';

test('each punch needs a fresh position, and the screen says what is wrong with it', async ({
    world,
    newPhone,
    setTime,
}) => {
    const { phone, employer, site } = await atWork({ world, newPhone }, 0);
    const reopenWith = async (changes) => {
        await phone.back();
        await phone.set(changes);
        await openCheckIn(phone);
    };
    await phone.tap('home.workTab');
    await phone.sees('checkIn.today.notYet.detail');
    await phone.look('work-today');
    await phone.tap('checkIn.open');
    await phone.sees('sites.consent.seeker.when');
    await phone.look('check-in-consent');
    await phone.tap('sites.consent.agree');
    await phone.sees('checkIn.inside', { radiusM: 100 });

    // The last position is still on the screen when the permission goes.
    await phone.set({ permissions: { location: 'blocked' } });
    await phone.control('checkIn.punch.in').dispatchEvent('click');
    await phone.tap('common.openSettings');
    await phone.sees('refusals.location-denied');
    await expect(phone.control('checkIn.punch.in')).toBeDisabled();
    expect(await phone.page.evaluate(() => window.handset.get().settingsOpened)).toBe(1);
    await phone.look('check-in-denied');

    await reopenWith({ permissions: {}, ...standing(0, { lat: 0, lng: 0 }) });
    await phone.sees('refusals.location-not-found');
    await expect(phone.control('checkIn.punch.in')).toBeDisabled();
    expect(await punchRecords(world)).toEqual([]);

    await reopenWith({ permissions: { location: 'approximate' }, ...standing(30, { accuracyM: 2000 }) });
    await phone.sees('checkIn.advice.approximate');
    await expect(phone.control('checkIn.punch.in')).toBeEnabled();
    await phone.look('check-in-approximate');

    await reopenWith({ permissions: {}, indoors: true, ...standing(30, { accuracyM: 150 }) });
    await phone.sees('checkIn.advice.rough');
    await punchOn(phone, 'in');
    await phone.sees('attendance.anomalies.accuracy');

    // Nearer the small site's pin, but inside only the large one's circle.
    const large = await addSite(employer, {
        name: '机场扩建区',
        ...metresNorthOf(site, 2000),
        radiusM: 3000,
    });
    await setTime('2027-03-01T12:00');
    await phone.set({ indoors: false, ...standing(150) });
    await phone.sees('checkIn.distanceTo', { name: large.name });
    await phone.tap('sites.map.enlarge');
    await expect(phone.page.locator('iframe').nth(1).contentFrame().getByText(large.name)).toBeVisible();
    await phone.look('check-in-large-map');
    await phone.tap('common.close');
    await punchOn(phone, 'out');
    expect(await punchRecords(world)).toMatchObject([
        { siteId: site.id, status: 'suspect', reasons: ['accuracy'] },
        { siteId: large.id, status: 'ok' },
    ]);
});

test('a worker with two employers chooses one, and can mend a forgotten check-out', async ({
    world,
    newPhone,
    setTime,
}) => {
    const { phone, worker, employer, site } = await atWork({ world, newPhone }, 0);
    const second = await newEmployer(world, { companyName: '深圳顺达物流有限公司' });
    await hire(world, second, worker, { payType: 'daily', wageFen: 28_000, startDate: '2027-03-01' });
    await openCheckIn(phone);
    await phone.choose('checkIn.employer', second.companyName);
    await phone.sees('checkIn.advice.noSite');
    await addSite(second, { name: '西乡分拣中心' });
    await punchOn(phone, 'in');

    await setTime('2027-03-01T20:00');
    await phone.tap('checkIn.swap.working');
    await phone.sees('checkIn.advice.forgot');
    await phone.look('check-in-forgot');
    await punchOn(phone, 'in');

    await setTime('2027-03-02T13:00');
    await phone.set(standing(5));
    await phone.tap('checkIn.swap.lapsed');
    await punchOn(phone, 'out');
    await phone.sees('checkIn.earned.review');
    expect(await punchRecords(world)).toMatchObject(
        [[], ['missed-out'], [], ['too-long']].map((reasons) => ({ employerId: second.uid, reasons })),
    );

    await phone.back();
    await phone.look('work-forgotten');
    await phone.tap('checkIn.forgotten.on', { date: '2027-03-01' });
    await phone.tap('attendance.ask.send');
    await phone.seesNo('checkIn.forgotten.on', { date: '2027-03-01' });
    expect(await entriesOn(second, worker, '2027-03-01', 'requests')).toMatchObject([
        { outAt: chinaInstant('2027-03-01', '17:00') },
    ]);

    // Still checked in with the first employer, the worker comes to a site of the second's.
    await punch(worker, site, 'in');
    const far = await addSite(second, { name: '福永仓', ...metresNorthOf(site, 3000) });
    await phone.sees('checkIn.today.working.label');
    await phone.set(standing(3000));
    await phone.tap('checkIn.open');
    await phone.sees('checkIn.distanceTo', { name: far.name });
    await phone.choose('checkIn.employer', employer.companyName);
    await phone.sees('checkIn.forgotten.left');
    await phone.look('check-in-left');
    await phone.tap('checkIn.forgotten.left');
    await expect(phone.field('attendance.ask.what')).toHaveValue(phone.t('attendance.ask.forgot'));
});
