import { test } from 'node:test';
import { expect } from 'expect';
import { march, payWorld } from './payWorld.js';
import { addCrew } from '../../../bench/support/bulk.js';
import { runPayroll } from '../../../dev/actors/money.js';
import { seededRandom } from '../../../dev/seededRandom.js';
import { chinaInstant } from '../../../functions/domain/dates.js';
import { companyCardOf } from '../../../src/services/jobs.service.js';
import { wagesDueOf } from '../../../src/services/wages.service.js';

const shiftOn = (date) => ({ date, inAt: chinaInstant(date, '08:00'), outAt: chinaInstant(date, '17:00') });

test('the pay record follows paydays, counts wages never run as late, and reminds the employer', async (t) => {
    const pay = await payWorld(t);
    const { world, employer } = pay;
    // Paid each Friday for the week before: one day falls due on the 12th, and three on the 19th.
    const termsOf = () => ({ payType: 'daily', wageFen: 10000, payCycle: 'week', payday: 5 });
    await addCrew(world, employer, {
        count: 5,
        random: seededRandom(1),
        termsOf,
        shiftsOf: () => march(1, 8, 9, 10).map(shiftOn),
    });
    const at = async (when) => {
        world.clock.stopAt(when);
        await world.upkeep();
        const alerts = await pay.alertsOf(employer, /^(payday-soon|wages-overdue)/);
        return {
            ...(await employer.read(companyCardOf(employer.uid))).payRecord,
            told: alerts.map(({ kind, params }) => `${kind} ${params.amountFen}`).sort(),
        };
    };

    expect(await at('2027-03-08T08:00')).toEqual({
        workerCount: 0,
        onTimePercent: null,
        overdue: false,
        told: [],
    });
    expect(await at('2027-03-12T00:00')).toMatchObject({ told: [] });
    expect(await at('2027-03-12T23:59')).toMatchObject({ overdue: false, told: ['payday-soon 50000'] });
    expect((await employer.read(wagesDueOf(employer.uid))).paydays).toEqual([
        { payday: '2027-03-12', first: '2027-03-01', last: '2027-03-01', amountFen: 50000, workerCount: 5 },
        { payday: '2027-03-19', first: '2027-03-08', last: '2027-03-10', amountFen: 150000, workerCount: 5 },
    ]);
    expect(await at('2027-03-13T08:00')).toEqual({
        workerCount: 0,
        onTimePercent: 0,
        overdue: true,
        told: ['wages-overdue 50000'],
    });

    expect((await at('2027-03-19T23:00')).told).toEqual(['payday-soon 150000', 'wages-overdue 50000']);
    await runPayroll(world, employer, { period: march(1, 14) });
    expect(await at('2027-03-19T23:01')).toEqual({
        workerCount: 5,
        onTimePercent: 75,
        overdue: false,
        told: [],
    });
    expect(await at('2027-09-20T08:00')).toMatchObject({ workerCount: 0, onTimePercent: null });
});
