// A picked date is that date in China, whatever the phone's zone.
import { newEmployer } from '../../dev/actors/accounts.js';
import { storedRows } from '../support/stored.js';
import { draftPayroll } from './steps/money.js';
import { expect, test } from './support/fixtures.js';

for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
    test(`1 March picked at 00:15 is 1 March in ${timezoneId}`, async ({ world, newPhone, setTime }) => {
        await setTime('2027-03-01T00:15');
        const phone = await newPhone({ as: await newEmployer(world), timezoneId });
        await draftPayroll(phone, async () => {
            await phone.tap('payroll.setup.presets.dates');
            await phone.pick('payroll.setup.first', '2027-02-20');
            await phone.pick('payroll.setup.last', '2027-03-01');
        });
        expect(await storedRows(world, 'payrollRuns')).toMatchObject([
            { periodStart: '2027-02-20', periodEnd: '2027-03-01' },
        ]);
    });
}
