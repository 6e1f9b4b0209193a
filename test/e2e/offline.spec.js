import { newSeeker } from '../../dev/actors/accounts.js';
import { entriesOn } from '../../dev/actors/attendance.js';
import { editSite } from '../../dev/actors/sites.js';
import { chinaInstant } from '../../functions/domain/dates.js';
import { storedDoc } from '../support/stored.js';
import { checkIn, checkOut, openCheckIn, punchOn } from './steps/checkIn.js';
import { atWork, punchRecords } from './support/atWork.js';
import { expect, test } from './support/fixtures.js';

const at = (time, date = '2027-03-01') => chinaInstant(date, time);

test('punches made offline outlast a restart, and arrive with the phone’s times or stay with their reason', async ({
    world,
    newPhone,
    setTime,
}) => {
    const { phone, employer, worker, site } = await atWork({ world, newPhone }, 80);

    // Check-in has never been opened, and consent never given.
    await phone.hasStored(site.id);
    await phone.goOffline();
    await phone.restart();
    await phone.sees('common.offlineBanner');
    await checkIn(phone);
    await setTime('2027-03-01T17:00');
    await checkOut(phone);

    await phone.restart();
    await phone.sees('checkIn.waitingCount', { count: 2 });
    await phone.look('work-punches-waiting');
    await openCheckIn(phone);
    await phone.sees('checkIn.queue.out', { at: at('17:00') });
    await phone.sees('checkIn.earned.unsent');
    await phone.sees('¥225.00');
    await phone.look('check-in-offline');
    await phone.back();
    expect(await punchRecords(world)).toEqual([]);

    await setTime('2027-03-01T17:05');
    await phone.goOnline();
    await expect
        .poll(() => punchRecords(world))
        .toMatchObject([
            { type: 'in', at: at('08:00'), status: 'suspect', reasons: ['late'] },
            { type: 'out', at: at('17:00'), status: 'ok' },
        ]);
    await expect
        .poll(() => storedDoc(world, `profiles/${worker.uid}`))
        .toMatchObject({ locationConsentAt: at('08:00') });
    await openCheckIn(phone);
    await phone.sees('checkIn.queue.sent');
    await phone.sees('checkIn.earned.review');
    await phone.sees('¥225.00');
    await phone.look('check-in-sent');

    // Next day the Wi-Fi leads nowhere, and meanwhile the circle shrinks.
    await setTime('2027-03-02T08:00');
    await phone.goOffline({ wifi: true });
    await punchOn(phone, 'in');
    await phone.sees('checkIn.saved');
    await phone.sees('common.offlineBanner');
    await editSite(employer, site, { radiusM: 50 });
    await setTime('2027-03-02T18:00');
    await punchOn(phone, 'out');
    await phone.goOnline();
    await phone.restart();
    await openCheckIn(phone);
    await phone.sees('checkIn.refused.reasons.outside');
    await phone.seesNo('checkIn.queue.note');
    await phone.look('check-in-refused');

    await phone.tap('attendance.ask.title');
    await phone.tap('attendance.ask.send');
    await phone.seesNo('checkIn.refused.reasons.outside');
    expect(await entriesOn(employer, worker, '2027-03-02', 'requests')).toMatchObject([
        { inAt: at('08:00', '2027-03-02'), outAt: at('18:00', '2027-03-02') },
    ]);
    expect(await punchRecords(world)).toHaveLength(2);
});

test('a waiting punch is on the disk, is its owner’s alone, and is sent with the app closed', async ({
    world,
    newPhone,
}) => {
    const { phone, employer, worker, site } = await atWork({ world, newPhone }, 0);
    await phone.hasStored(site.id);
    await openCheckIn(phone);
    await phone.page.route('**/gongdao-attendance', (route) => route.abort());

    await phone.set({ storageFull: true });
    await phone.tap('checkIn.punch.in');
    await phone.sees('refusals.punch-not-saved');
    await phone.seesNo('checkIn.saved');
    await phone.look('check-in-storage-full');
    await phone.set({ storageFull: false });
    await punchOn(phone, 'in');
    await phone.sees('checkIn.saved');

    await phone.signIn(await newSeeker(world, { name: '李秀英' }));
    await phone.tap('home.workTab');
    await phone.sees('李秀英');
    await phone.page.unrouteAll();
    await phone.wake();
    await phone.seesNo(employer.companyName);
    await phone.seesNo('checkIn.waitingCount', { count: 1 });
    expect(await punchRecords(world)).toEqual([]);

    await phone.set({ closed: true });
    await phone.restart();
    await phone.signIn(worker);
    expect(await punchRecords(world)).toEqual([]);
    await phone.wake();
    expect(await punchRecords(world)).toMatchObject([{ workerId: worker.uid, type: 'in', at: at('08:00') }]);
});
