import { newEmployer, newSeeker } from '../../dev/actors/accounts.js';
import { apply, postJob } from '../../dev/actors/hiring.js';
import { storedRows } from '../support/stored.js';
import { contractFrame, issueContract, openOwnContract, signOpenContract } from './steps/contracts.js';
import { startHiring } from './steps/hiring.js';
import { expect, test } from './support/fixtures.js';

test('a hired applicant signs: the contract is signed and read-only, and an Employment exists', async ({
    world,
    newPhone,
}) => {
    const employer = await newEmployer(world);
    const worker = await newSeeker(world);
    const job = await postJob(employer, { payType: 'monthly', payFen: 620_000 });
    await apply(worker, job);

    const boss = await newPhone({ as: employer });
    await startHiring(boss, worker.name);
    await expect(boss.field('contracts.fields.wage.monthly')).toHaveValue('6200');
    await boss.look('contract-issue');
    await issueContract(boss);
    expect(await storedRows(world, 'employments')).toEqual([]);

    const own = await newPhone({ as: worker });
    await openOwnContract(own);
    await own.sees('common.payRates.monthly', { fen: 620_000 });
    await expect(contractFrame(own).getByText('人民币陆仟贰佰元整')).toBeVisible();
    await own.look('contract-to-sign');
    // The frame grows to hold the text, so that the screen scrolls to its last line.
    await own.page.locator('iframe').scrollIntoViewIfNeeded();
    await expect
        .poll(() =>
            contractFrame(own)
                .locator('body')
                .evaluate((body) => body.offsetHeight <= innerHeight),
        )
        .toBe(true);
    await own.look('contract-text');
    await signOpenContract(own);

    await expect(
        own.page.getByLabel(own.t('contracts.signature.of', { workerName: worker.name })),
    ).toBeVisible();
    await own.look('contract-signed');
    await expect(own.control('contracts.sign.open')).toHaveCount(0);
    await expect(own.control('contracts.decline.open')).toHaveCount(0);
    const [contract] = await storedRows(world, 'contracts');
    expect(contract).toMatchObject({ status: 'signed', signedAt: world.clock.now() });
    expect(await storedRows(world, 'employments')).toMatchObject([
        {
            employerId: employer.uid,
            workerId: worker.uid,
            contractId: contract.id,
            wageFen: 620_000,
            payType: 'monthly',
            active: true,
        },
    ]);
});

test('several applicants are hired at once, each with a contract in their own name', async ({
    world,
    newPhone,
}) => {
    const employer = await newEmployer(world);
    const job = await postJob(employer, { flexible: true, firstDate: '2027-03-05', lastDate: '2027-03-07' });
    const names = ['张𠮷安', '李秀英'];
    for (const name of names) {
        await apply(await newSeeker(world, { name }), job);
    }
    const boss = await newPhone({ as: employer });
    for (const words of [
        'home.menu.jobs',
        job.title,
        'jobs.posted.review',
        'jobs.applicants.select',
        'jobs.applicants.selectAll',
        'jobs.applicants.hire',
        'contracts.issue.writtenIn.en',
        'contracts.issue.preview',
    ]) {
        await boss.tap(words);
    }
    await expect(contractFrame(boss).getByText('from 5 March 2027 to 7 March 2027')).toBeVisible();
    await boss.look('contract-preview');
    await boss.tap('contracts.issue.sendToMany', { people: 2 });
    await boss.sees('contracts.issue.done');
    const sent = (await storedRows(world, 'contracts')).map(
        ({ text }) => /^Short-term.*The Worker: (\S+)/s.exec(text)[1],
    );
    expect(sent.sort()).toEqual(names);
});
