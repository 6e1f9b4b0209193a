import { punch } from '../../dev/actors/attendance.js';
import { refusalOf } from '../support/outcomes.js';
import { openCheckIn } from './steps/checkIn.js';
import { atWork, punchRecords } from './support/atWork.js';
import { expect, test } from './support/fixtures.js';

test('4: a check-in 120 m from a 100 m site is refused, with the distance shown', async ({
    world,
    newPhone,
}) => {
    const { phone, worker, site } = await atWork({ world, newPhone }, 120);
    await openCheckIn(phone);
    await phone.sees('common.units.metres', { metres: 120 });
    await phone.sees('checkIn.advice.outside', { walkM: 20 });
    await expect(phone.control('checkIn.punch.in')).toBeDisabled();
    await phone.control('checkIn.punch.in').click({ force: true });

    const map = phone.page.frameLocator('iframe');
    await expect(map.locator('.circle')).toBeVisible();
    await expect(map.getByText(phone.t('common.units.metres', { metres: 120 }))).toBeVisible();
    await phone.look('check-in-outside');

    expect(await refusalOf(punch(worker, site, 'in', { metres: 120 }))).toMatchObject({ reason: 'outside' });
    expect(await punchRecords(world)).toEqual([]);
});
