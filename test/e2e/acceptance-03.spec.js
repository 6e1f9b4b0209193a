import { newEmployer } from '../../dev/actors/accounts.js';
import { SHENZHEN } from '../../dev/actors/places.js';
import { storedRows } from '../support/stored.js';
import { dropPinHere } from './steps/checkIn.js';
import { expect, test } from './support/fixtures.js';

test('3: a site with a radius of 30 is refused, and one of 50 is saved', async ({ world, newPhone }) => {
    const employer = await newEmployer(world);
    const phone = await newPhone({ as: employer });
    await phone.tap('home.menu.sites');
    await phone.sees('sites.empty.title');
    await phone.look('sites-empty');

    await phone.tap('sites.add');
    await phone.type('sites.name', '宝安中心工地');
    await phone.look('site-editor-new');
    await dropPinHere(phone);
    await phone.type('sites.radius', '30');
    await phone.tap('sites.save');
    await phone.sees('refusals.radius-range', { min: 50, max: 5000 });
    await phone.look('site-editor-refused');
    expect(await storedRows(world, 'sites')).toEqual([]);

    await phone.type('sites.radius', '50');
    await phone.tap('sites.save');
    await phone.sees('sites.within', { radiusM: 50 });
    expect(await storedRows(world, 'sites')).toMatchObject([
        { employerId: employer.uid, name: '宝安中心工地', ...SHENZHEN, radiusM: 50 },
    ]);
});
