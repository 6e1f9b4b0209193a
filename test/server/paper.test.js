import { test } from 'node:test';
import { expect } from 'expect';
import { newEmployer } from '../../dev/actors/accounts.js';
import { review, tally, work } from '../../dev/actors/attendance.js';
import { offerNewTerms } from '../../dev/actors/contracts.js';
import { decideAdvance, requestAdvance, runPayroll, topUp } from '../../dev/actors/money.js';
import { refusalOf } from '../support/outcomes.js';
import { readPdf, readSpreadsheet, unspaced } from '../support/paper.js';
import { storedRows } from '../support/stored.js';
import { testWorld } from '../support/testWorld.js';
import { workplace } from '../support/workplace.js';

const REFERENCE = '202703031100700015061';
const TYPED = '=1+1 <img src=x> {{wage}}';

const missingFrom = ({ text }, facts) => facts.filter((fact) => !text.includes(unspaced(fact)));

test('paper', async (t) => {
    const world = await testWorld(t);
    const { employer, site, workers } = await workplace(
        world,
        { name: '张𠮷安', jobTitle: '=1+1', wageFen: 2550 },
        { name: '刘䶮', payType: 'piece', wageFen: 35 },
    );
    const [zhang, liu] = workers;
    const rival = await newEmployer(world);
    await work(world, zhang, site, { dates: ['2027-03-01', '2027-03-02'], from: '08:00', to: '16:30' });
    await work(world, zhang, site, { dates: ['2027-03-03'], from: '22:00', to: '06:00' });
    await review(employer, zhang, { date: '2027-03-02', verdict: 'reject' });
    await tally(employer, liu, { date: '2027-03-02', count: 611 });
    await topUp(world, employer, 1_000_000);
    await decideAdvance(employer, await requestAdvance(zhang, employer, 10_000), 'approve');
    const run = await runPayroll(world, employer, {
        period: ['2027-03-01', '2027-03-04'],
        edits: [
            {
                worker: zhang,
                additions: [{ amountFen: 1999, reason: TYPED }],
                deductions: [{ amountFen: 3000 }],
            },
        ],
    });
    const idIn = async (path) =>
        (await storedRows(world, path)).find(({ workerId }) => workerId === zhang.uid).id;
    const [payslipId, contractId] = [await idIn('payslips'), await idIn('contracts')];
    await world.db.doc(`payslips/${payslipId}`).update({ payoutRef: REFERENCE });
    const refused = async (who, paper, input) =>
        (await refusalOf(who.download(paper, { language: 'zh', ...input })))?.reason;

    await t.test('a payslip traces every amount, for either party and in either language', async () => {
        const facts = [
            '张[U+20BB7]安',
            TYPED,
            REFERENCE,
            '¥216.75',
            '¥204.00',
            '¥19.99',
            '−¥30.00',
            '−¥100.00',
        ];
        const read = async (who, language) =>
            readPdf(await who.download('payslipPdf', { payslipId, language }));
        expect(
            missingFrom(await read(zhang, 'zh'), [
                ...facts,
                '16小时30分',
                '22:00 – 次日06:00',
                '字库里没有的字',
                '实发 ¥310.74',
            ]),
        ).toEqual([]);
        expect(missingFrom(await read(employer, 'en'), [...facts, 'Total ¥440.74', 'Net ¥310.74'])).toEqual(
            [],
        );
    });

    await t.test(
        'the wage ledger keeps names, references and formulas as text, and amounts as numbers',
        async () => {
            for (const which of [{ runId: run.id }, { month: '2027-03' }]) {
                const sheets = await readSpreadsheet(
                    await employer.download('wageLedger', { ...which, language: 'zh' }),
                );
                expect(sheets.工资台账).toMatchObject([
                    { 姓名: '刘䶮', 应发: 213.85, 实发: 213.85 },
                    {
                        姓名: '张𠮷安',
                        岗位和工资标准: '=1+1 · ¥25.50/小时 · 16小时30分',
                        奖金: 19.99,
                        应发: 440.74,
                        食宿: 30,
                        扣回预支: 100,
                        实发: 310.74,
                        状态: '已到账',
                        流水号: REFERENCE,
                        备注: expect.stringContaining(TYPED),
                    },
                    { 姓名: '合计', 实发: run.totalFen / 100 },
                ]);
            }
        },
    );

    await t.test(
        'the attendance sheet puts a night shift on its work date, and counts no rejected shift',
        async () => {
            const sheets = await readSpreadsheet(
                await employer.download('attendanceSheet', { month: '2027-03', language: 'en' }),
            );
            expect(sheets).toMatchObject({
                'Hours 2027-03': [
                    { Name: '刘䶮', Days: 1, Pieces: 611 },
                    {
                        Name: '张𠮷安',
                        Days: 2,
                        Hours: 16.5,
                        '03-01': 8.5,
                        '03-02': null,
                        '03-03': 8,
                        '03-04': null,
                    },
                    { Name: 'Total', Hours: 16.5 },
                ],
                Shifts: [
                    { In: '08:00', Site: site.name },
                    { Status: 'Rejected' },
                    { Out: '2027-03-04 06:00' },
                ],
                Tallies: [{ 'Work date': '2027-03-02', Pieces: 611 }],
            });
        },
    );

    await t.test('nobody else gets any of it', async () => {
        for (const other of [liu, rival]) {
            expect(await refused(other, 'payslipPdf', { payslipId })).toBe('not-found');
            expect(await refused(other, 'contractPdf', { contractId })).toBe('not-found');
            expect(await refusalOf(other.call('contracts.signature', { contractId }))).toEqual({
                reason: 'not-found',
            });
        }
        expect(await refused(rival, 'wageLedger', { runId: run.id })).toBe('nothing-to-export');
        expect(await refused(rival, 'attendanceSheet', { month: '2027-03' })).toBe('nothing-to-export');
        expect(await refused(zhang, 'wageLedger', { runId: run.id })).toBe('forbidden');
    });

    await t.test('there is no PDF of an unsigned contract, and no ledger of half a run', async () => {
        expect(
            await refused(employer, 'contractPdf', { contractId: await offerNewTerms(world, employer, liu) }),
        ).toBe('not-signed');
        await world.db.doc(`payslips/${payslipId}`).delete();
        expect(await refused(employer, 'wageLedger', { runId: run.id })).toBe('payslips-unfinished');
    });
});
