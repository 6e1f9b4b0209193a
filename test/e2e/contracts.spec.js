import { newEmployer, newSeeker } from '../../dev/actors/accounts.js';
import { hire, offer } from '../../dev/actors/contracts.js';
import { postJob } from '../../dev/actors/hiring.js';
import { sha256Of } from '../../dev/actors/training.js';
import { readPdf, unspaced } from '../support/paper.js';
import { storedDoc, storedRows } from '../support/stored.js';
import {
    contractFrame,
    contractsThatAre,
    drawOnPad,
    issueContract,
    openContract,
    openOwnContract,
    signOpenContract,
} from './steps/contracts.js';
import { savePaper } from './steps/paper.js';
import { expect, test } from './support/fixtures.js';

const TYPED = '<img src=x onerror=alert(1)> {{wage}} =1+1';

test('each template is issued and signed, its hash recomputes, and its PDF has the name, signature and hash', async ({
    world,
    newPhone,
    setTime,
}) => {
    const employer = await newEmployer(world);
    const worker = await newSeeker(world, { name: '阿依努尔·买买提' });
    await hire(world, employer, worker);
    const [boss, own] = [await newPhone({ as: employer }), await newPhone({ as: worker })];
    await boss.tap('home.menu.contracts');
    await own.tap('home.workTab');
    await own.tap('home.menu.contracts');

    for (const [month, kind, typed, capitals, downloader] of [
        ['04', 'part-time', '２５。５', '贰拾伍元伍角', own],
        ['05', 'piece-work', '0.35', '叁角伍分', boss],
        ['06', 'fixed-term', '6,200元', '陆仟贰佰元整', own],
        ['07', 'short-term', '¥280', '贰佰捌拾元整', boss],
    ]) {
        await setTime(`2027-03-01T09:${month}`);
        await openContract(boss, 'signed');
        await boss.tap('contracts.newTerms');
        await boss.tap(`contracts.kinds.${kind}.name`);
        await boss.look('contract-new-terms');
        await boss.tap('contracts.issue.preview');
        await boss.sees('refusals.required');
        await boss.page.locator('input[inputmode="decimal"]').fill(typed);
        await boss.sees(capitals);
        await boss.pick('contracts.fields.startDate', `2027-${month}-01`);
        await boss.look('contract-issue-pay');
        await boss.type('contracts.fields.extraTerms', kind === 'part-time' ? TYPED : '');
        await issueContract(boss);
        await boss.back();

        await openContract(own, 'sent');
        await expect(contractFrame(own).getByText(kind === 'part-time' ? TYPED : capitals)).toBeVisible();
        await own.look('contract-new-terms-to-sign');
        await signOpenContract(own);
        await expect(contractsThatAre(boss, 'sent')).toHaveCount(0);
        await openContract(boss, 'signed');

        const contract = (await storedRows(world, 'contracts')).find(
            ({ sentAt }) => sentAt === world.clock.now(),
        );
        expect(contract).toMatchObject({
            status: 'signed',
            templateId: `${kind}-zh`,
            docHash: sha256Of(contract.text),
        });
        await downloader.sees(contract.docHash.slice(0, 8));
        const pdf = await readPdf(await savePaper(downloader, 'contract'));
        for (const fact of [
            worker.name,
            capitals,
            contract.docHash,
            `2027-03-01 09:${month}`,
            contract.values.extraTerms,
        ]) {
            expect(pdf.text).toContain(unspaced(fact));
        }
        expect(pdf.lastImages).toHaveLength(1);
        expect(sha256Of(pdf.attached)).toBe(contract.docHash);
        await Promise.all([boss.back(), own.back()]);
    }
    await boss.look('contracts-employer');
    await boss.type('common.crewPicker.search', '李');
    await boss.sees('common.read.filtered.title');

    // The first contract has never been opened on this phone.
    await own.look('contracts-worker');
    await own.goOffline();
    await own.restart();
    await own.tap('home.workTab');
    await own.tap('home.menu.contracts');
    await own.tap('common.payRates.daily', { fen: 20_000 });
    await expect(contractFrame(own).getByText('贰佰元整')).toBeVisible();
    await own.look('contract-offline');
});

test('a worker declines one contract, sees the next voided, signs the third and later leaves', async ({
    world,
    newPhone,
}) => {
    const employer = await newEmployer(world);
    const worker = await newSeeker(world);
    const job = await postJob(employer);
    const [boss, own] = [await newPhone({ as: employer }), await newPhone({ as: worker, hasTouch: true })];
    await boss.tap('home.menu.contracts');
    await boss.sees('contracts.empty.all');
    await boss.look('contracts-empty');

    await offer(world, employer, worker, { job });
    await openOwnContract(own);
    await own.tap('contracts.decline.open');
    await own.tap('contracts.decline.reasons.distance');
    await own.look('contract-decline');
    await own.tap('contracts.decline.confirm');
    await openContract(boss, 'declined');
    await boss.sees('contracts.decline.reasons.distance');
    await expect(contractFrame(boss).getByText(worker.name)).toBeVisible();
    await boss.look('contract-declined');
    await own.seesNo('contracts.decline.title');
    await Promise.all([boss.back(), own.back()]);

    await offer(world, employer, worker, { job });
    await Promise.all([openContract(boss, 'sent'), openContract(own, 'sent')]);
    await boss.tap('contracts.void.open');
    await boss.look('contract-void');
    await boss.tap('contracts.void.confirm');
    await own.sees('contracts.voidCauses.employer');
    await own.back();

    const contractId = await offer(world, employer, worker, { job });
    await openContract(own, 'sent');
    await own.goOffline();
    await expect(own.control('contracts.sign.open')).toBeDisabled();
    await own.goOnline();
    await own.tap('contracts.sign.open');
    await own.look('contract-signature-empty');

    // A long upward stroke of a finger draws, and moves nothing.
    const pad = own.page.getByLabel(own.t('contracts.sign.pad'));
    const box = await pad.boundingBox();
    const finger = await own.page.context().newCDPSession(own.page);
    for (const [type, ...heights] of [
        ['touchStart', 0.9],
        ['touchMove', 0.5],
        ['touchMove', 0.1],
        ['touchEnd'],
    ]) {
        const touchPoints = heights.map((part) => ({ x: box.x + 100, y: box.y + part * box.height }));
        await finger.send('Input.dispatchTouchEvent', { type, touchPoints });
    }
    await own.tap('contracts.sign.clear');
    expect(await pad.boundingBox()).toEqual(box);
    await expect(own.control('contracts.sign.confirm')).toBeDisabled();

    await drawOnPad(own, [[0.5, 0.5, 0.51, 0.5]]);
    await own.tap('contracts.sign.confirm');
    await own.sees('refusals.signature-blank');
    await own.look('contract-signature-refused');
    expect(await storedRows(world, 'employments')).toEqual([]);
    await own.back();
    await signOpenContract(own);

    await own.tap('contracts.end.title.seeker');
    await own.pick('contracts.end.lastDate', '2027-03-15');
    await own.look('employment-end');
    await own.tap('contracts.end.confirm.seeker');
    await own.sees('contracts.ended.by.seeker');
    await own.look('employment-ended');
    expect(await storedDoc(world, `employments/${contractId}`)).toMatchObject({ endDate: '2027-03-15' });
});
