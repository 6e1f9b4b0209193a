import { openCheckIn, punchOn } from './steps/checkIn.js';
import { atWork, punchRecords } from './support/atWork.js';
import { expect, test } from './support/fixtures.js';

test('5: a check-in at 80 m is saved as ok, and the check-out shows what it earned', async ({
    world,
    newPhone,
    setTime,
}) => {
    const { phone, worker, site } = await atWork({ world, newPhone }, 80);
    await openCheckIn(phone);
    await phone.sees('common.units.metres', { metres: 80 });
    await phone.look('check-in-inside');
    await punchOn(phone, 'in');
    expect(await punchRecords(world)).toMatchObject([
        { workerId: worker.uid, siteId: site.id, type: 'in', status: 'ok', distanceM: expect.closeTo(80, 1) },
    ]);

    // A second tap lands on what has become the check-out button.
    await phone.tap('checkIn.punch.out');
    await phone.sees('checkIn.again.out');
    await phone.look('check-in-second-tap');
    await phone.tap('checkIn.again.no');

    await setTime('2027-03-01T17:30');
    await punchOn(phone, 'out');
    await phone.sees('¥237.50');
    await phone.look('check-in-earned');
    expect(await punchRecords(world)).toMatchObject([{ type: 'in' }, { type: 'out', at: world.clock.now() }]);
});
