import { addCrew } from '../../bench/support/bulk.js';
import { punch, work } from '../../dev/actors/attendance.js';
import { runPayroll, topUp } from '../../dev/actors/money.js';
import { addSite } from '../../dev/actors/sites.js';
import { seededRandom } from '../../dev/seededRandom.js';
import { refusalOf } from '../support/outcomes.js';
import { unpaidFenOf, workplace } from '../support/workplace.js';
import { expect, test } from './support/fixtures.js';

const rowsOn = (phone) => phone.page.getByTestId('list-row').filter({ visible: true });

// A dialog that is sliding away still holds its buttons.
const dialogsOn = (phone, count) =>
    expect(phone.page.getByLabel(phone.t('common.close'), { exact: true })).toHaveCount(count);

const closeDialog = async (phone) => {
    await dialogsOn(phone, 1);
    await phone.tap('common.close');
    await dialogsOn(phone, 0);
};

test('an employer reads the table, clears what waits, enters work and manages a worker', async ({
    world,
    newPhone,
}) => {
    const { employer, site, workers } = await workplace(
        world,
        { name: '王建国' },
        { name: '李秀英', payType: 'daily', wageFen: 28000 },
        { name: '阿依努尔·买买提', payType: 'piece', wageFen: 35 },
        { name: '赵铁柱', payType: 'piece', wageFen: 40 },
    );
    const [wang, li, ayi, zhao] = workers;
    const store = await addSite(employer, { name: '西乡仓库' });
    await punch(wang, site, 'in');
    await work(world, li, site, { dates: ['2027-03-01', '2027-03-03'], accuracyM: 300 });
    await punch(ayi, store, 'in');

    const phone = await newPhone({ as: employer });
    await phone.tap('home.menu.attendance');
    await expect(rowsOn(phone)).toHaveText([/李秀英/, /阿依努尔/]);
    await phone.sees('attendance.anomalies.accuracy');
    await phone.look('attendance-day');
    for (const [group, names] of [
        ['open', [/阿依努尔/]],
        ['odd', [/李秀英/]],
        ['absent', [/赵铁柱/, /王建国/]],
        ['came', [/李秀英/, /阿依努尔/]],
    ]) {
        await phone.page.getByRole('tab', { name: phone.t(`attendance.table.groups.${group}`) }).click();
        await expect(rowsOn(phone)).toHaveText(names);
    }
    await phone.tap('attendance.table.by.month');
    await phone.sees('attendance.table.waiting', { number: 3 });
    await phone.look('attendance-month');
    await phone.choose('attendance.site', store.name);
    await expect(rowsOn(phone)).toHaveText([/阿依努尔/]);
    await phone.type('common.crewPicker.search', '建国');
    await phone.sees('common.read.filtered.title');
    await phone.choose('attendance.site', 'attendance.table.allSites');
    await expect(rowsOn(phone)).toHaveText([/王建国/]);
    await phone.tap('common.clear');
    await phone.tap('attendance.table.by.day');

    await phone.tap('attendance.review.workers');
    await expect(rowsOn(phone)).toHaveCount(4);
    await phone.look('attendance-review');
    await phone.tap('attendance.standings.lapsed');
    await phone.tap('attendance.actions.correct');
    await expect(phone.control('attendance.end')).toContainText('17:00');
    await phone.pick('attendance.end', '16:00');
    await phone.look('attendance-correct');
    await phone.tap('common.save');
    await phone.sees('¥200.00');
    await closeDialog(phone);
    await phone.tap(li.name);
    await phone.sees('¥280.00');
    await phone.sees('attendance.punches.out');
    await phone.look('attendance-shift');
    await phone.tap('attendance.actions.reject');
    await phone.type('common.reason', '当天停工');
    await phone.look('attendance-reject');
    await phone.tap('attendance.actions.reject');
    await phone.sees('attendance.decisions');
    await closeDialog(phone);
    await phone.tap('attendance.review.several');
    await phone.tap('attendance.review.all', { number: 2 });
    await phone.look('attendance-approve-several');
    await phone.tap('attendance.review.approve', { number: 2 });
    await phone.sees('attendance.review.emptyTitle');
    await phone.look('attendance-review-empty');
    expect(await unpaidFenOf(world, li)).toBe(56000);
    await phone.back();

    await phone.tap('attendance.tally.title');
    await phone.type(ayi.name, '6,100');
    await phone.type(zhao.name, '59.5');
    await phone.tap('common.save');
    await phone.sees('refusals.number-not-whole');
    await phone.type(zhao.name, '５９０');
    await phone.look('attendance-tallies');
    await phone.tap('common.save');
    await phone.text('attendance.pieces', { count: 6100 }).click();
    await phone.tap('attendance.tally.mend');
    await phone.type('attendance.tally.count', '610');
    await phone.type('common.reason', '多写了一个0');
    await phone.tap('common.save');
    await phone.sees('¥213.50');
    await phone.look('attendance-tally');
    await closeDialog(phone);
    expect(await unpaidFenOf(world, zhao)).toBe(23600);
    await phone.tap('attendance.tally.title');
    await phone.sees('attendance.tally.already', { pieces: 610 });
    await phone.sees('attendance.tally.already', { pieces: 590 });
    await phone.look('attendance-tallies-entered');
    await phone.back();

    await phone.tap('attendance.actions.add');
    await phone.tap(wang.name);
    await phone.pick('attendance.start', '09:00');
    await phone.pick('attendance.end', '18:00');
    await phone.tap('common.save');
    await phone.sees('refusals.shift-in-future');
    await phone.look('attendance-add');
    await phone.pick('attendance.end', '13:00');
    await phone.tap('common.save');
    await dialogsOn(phone, 0);
    await phone.back();
    await phone.sees('09:00 – 13:00');
    await phone.back();

    await phone.tap('home.menu.crew');
    await phone.sees('attendance.crew.working');
    await phone.look('crew');
    await phone.tap(wang.name);
    await phone.sees('¥300.00');
    await phone.look('crew-member');
    await phone.tap('attendance.member.sites');
    await phone.tap(store.name);
    await phone.look('crew-member-sites');
    await phone.tap('common.save');
    await dialogsOn(phone, 0);
    expect(await refusalOf(punch(wang, site, 'in'))).toEqual({ reason: 'outside' });
    await phone.tap('attendance.calendar.title');
    await phone.sees('attendance.decided.add');
    await phone.look('calendar-for-employer');
    await phone.tap('attendance.member.title');
    await phone.tap('attendance.member.end');
    await phone.tap('contracts.end.confirm.employer');
    await dialogsOn(phone, 0);
    await phone.sees('contracts.end.lastDate');
});

test('a worker reads their calendar, asks for a correction and sees the decision', async ({
    world,
    newPhone,
}) => {
    const { employer, site, worker } = await workplace(world, {});
    await work(world, worker, site, { dates: ['2027-03-01', '2027-03-02'] });
    await topUp(world, employer, 100_000);
    await runPayroll(world, employer, { period: ['2027-03-01', '2027-03-02'] });
    await work(world, worker, site, { dates: ['2027-03-03'], from: '20:00', to: '06:30' });
    world.clock.stopAt('2027-03-05T08:00');
    await punch(worker, site, 'in');
    await work(world, worker, site, { dates: ['2027-03-08'] });

    const phone = await newPhone({ as: worker });
    const tapDay = (day) => phone.tap(phone.language === 'zh' ? `3月${day}日` : `${day} Mar`);
    await phone.tap('home.workTab');
    await phone.tap('home.menu.calendar');
    await phone.sees('¥937.50');
    const daysThatAre = (state) =>
        phone.page.getByRole('radio', { name: new RegExp(`, ${phone.t(`attendance.days.${state}`)}$`) });
    for (const [state, count] of Object.entries({ paid: 2, unpaid: 2, review: 1 })) {
        await expect(daysThatAre(state)).toHaveCount(count);
    }
    await tapDay(3);
    await phone.sees('¥262.50');
    await phone.look('calendar');
    await tapDay(5);
    await phone.sees('attendance.standings.missed');
    await phone.tap('attendance.ask.title');
    await phone.type('attendance.ask.what', '手机没电，下班没打上卡');
    await phone.pick('attendance.end', '18:00');
    await phone.look('calendar-ask');
    await phone.tap('attendance.ask.send');
    await phone.sees('attendance.request.waiting');

    const office = await newPhone({ as: employer });
    await office.tap('home.menu.attendance');
    await office.tap('attendance.review.workers');
    await office.tap('attendance.request.waiting');
    await office.sees('attendance.request.recorded');
    await office.look('attendance-request');
    await office.tap('attendance.actions.correct');
    await office.sees('08:00 – 18:00');
    await office.type('common.reason', '已向班长核实');
    await office.tap('common.save');

    await phone.tap('08:00 – 18:00');
    await phone.sees('已向班长核实');
    await phone.sees('¥250.00');
    await phone.look('calendar-shift');
    await closeDialog(phone);
    await expect(daysThatAre('review')).toHaveCount(0);
    await phone.tap('attendance.previous.month');
    await phone.sees('attendance.calendar.emptyDay');
    await phone.look('calendar-empty');

    // On a small phone the grid fills the screen, yet an alert opens with its shift in sight.
    await phone.page.setViewportSize({ width: 320, height: 640 });
    await phone.back();
    await phone.tap('alerts.title');
    await phone.tap('alertKinds.shift-corrected.title');
    await expect(phone.control('08:00 – 18:00')).toBeInViewport({ ratio: 1 });
    await phone.look('calendar-from-alert');

    // More workers wait than the list's first page holds.
    const outAt = world.clock.now();
    const shiftsOf = (index) => [
        {
            date: '2027-03-08',
            inAt: outAt - 3_600_000,
            outAt,
            reasons: index === 0 ? ['mocked', 'late'] : ['late'],
        },
    ];
    await addCrew(world, employer, { count: 25, random: seededRandom(1), shiftsOf });
    await closeDialog(office);
    await office.tap('attendance.review.several');
    await office.sees('attendance.review.all', { number: 25 });
    await office.tap(`${office.t('attendance.anomalies.late')} 24`);
    await office.tap('attendance.review.approve', { number: 24 });
    await expect(rowsOn(office)).toHaveCount(1);
    await office.sees('attendance.anomalies.mocked');
});
