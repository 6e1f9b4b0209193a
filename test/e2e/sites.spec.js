import { newEmployer, newSeeker } from '../../dev/actors/accounts.js';
import { hire } from '../../dev/actors/contracts.js';
import { SHENZHEN } from '../../dev/actors/places.js';
import { metresBetween } from '../../functions/domain/distance.js';
import { storedDoc, storedRows } from '../support/stored.js';
import { makeSite } from './steps/checkIn.js';
import { expect, test } from './support/fixtures.js';

const MARKUP = '<img src=x onerror=alert(1)>';

test('an employer pins, resizes, staffs, archives and restores a site', async ({ world, newPhone }) => {
    const [employer, worker] = await Promise.all([newEmployer(world), newSeeker(world)]);
    const { crewId } = await hire(world, employer, worker);
    const phone = await newPhone({ as: employer });
    const map = phone.page.locator('iframe').last().contentFrame();
    const stored = async (name) => (await storedRows(world, 'sites')).find((site) => site.name === name);
    await makeSite(phone);

    await phone.tap('home.menu.sites');
    await phone.tap('sites.add');
    await phone.type('sites.name', MARKUP);
    await phone.tap('sites.save');
    await phone.sees('refusals.pin-missing');

    await expect(map.getByText('Natural Earth')).toBeVisible();
    await map.locator('#map').click({ position: { x: 200, y: 90 } });
    const slider = phone.page.getByRole('slider');
    const { width } = await slider.boundingBox();
    await slider.dragTo(slider, { targetPosition: { x: width - 1, y: 24 } });
    await expect(phone.field('sites.radius')).toHaveValue('5000');
    await phone.tap('sites.save');
    await phone.sees('sites.within', { radiusM: 5000 });
    expect(metresBetween(await stored(MARKUP), SHENZHEN)).toBeLessThan(20_000);
    await expect(map.getByText(MARKUP)).toBeVisible();
    await expect(map.locator('img')).toHaveCount(0);

    await phone.tap(MARKUP);
    await phone.type('sites.name', '西乡仓库');
    await phone.type('sites.radius', '３００米');
    await phone.tap('sites.pin.paste');
    await phone.type('sites.pin.coordinates', '113.8700，22.5900');
    await phone.tap('sites.pin.datums.GCJ02');
    await phone.look('site-editor-coordinates');
    await phone.tap('sites.pin.place');
    await phone.seesNo('sites.pin.source');
    await phone.look('site-editor');
    await phone.tap('sites.save');
    await phone.sees('sites.within', { radiusM: 300 });
    await phone.look('sites');
    const site = await stored('西乡仓库');
    expect(site).toMatchObject({ lat: expect.closeTo(22.593, 3), lng: expect.closeTo(113.865, 3) });

    await phone.tap(site.name);
    await phone.tap('sites.workers.title');
    await phone.tap(worker.name);
    await phone.sees('sites.workers.onlyHere');
    await phone.look('site-workers');
    await phone.tap('common.save');
    await phone.tap('sites.archive.label');
    expect((await storedDoc(world, `crew/${crewId}`)).siteIds).toEqual([site.id]);
    await phone.look('site-archive');
    await phone.tap('sites.archive.confirm');

    await phone.tap('sites.archived');
    await phone.tap(site.name);
    expect(await stored(site.name)).toEqual({ ...site, archived: true });
    await phone.tap('sites.restore');
    await phone.sees('sites.noneArchived.title');
    expect(await stored(site.name)).toEqual(site);
});
