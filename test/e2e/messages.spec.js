import { say } from '../../dev/actors/talk.js';
import { withApplicant } from '../support/applicant.js';
import { storedDoc, storedRows } from '../support/stored.js';
import { openThread } from './steps/talk.js';
import { expect, test } from './support/fixtures.js';

const QUESTION = '请问几点上班？<b>{{wage}}</b>';
const FROM_THE_BASEMENT = '我在地下室，信号不好';

test('a conversation: unread counts, a lost signal, a moved invitation, a report and a block', async ({
    world,
    newPhone,
}) => {
    const { employer, seeker, job, applicationId } = await withApplicant(world);
    const [boss, worker] = await Promise.all([newPhone({ as: employer }), newPhone({ as: seeker })]);
    const thread = `conversations/${applicationId}`;
    const write = async (phone, text) => {
        await phone.type('talk.thread.field', text);
        await phone.tap('talk.thread.send');
    };

    await worker.tap('home.menu.messages');
    await worker.sees('talk.list.empty');
    await worker.look('messages-empty');
    await worker.tap('talk.list.seeker.go');
    await worker.tap(job.title);
    await worker.tap('talk.write');
    await worker.sees('talk.thread.empty');
    await worker.look('thread-empty');
    await worker.tap('talk.quick.stillHiring');
    await worker.type('talk.thread.field', '工'.repeat(2001));
    await worker.sees('refusals.too-long', { max: 2000 });
    await write(worker, QUESTION);

    await expect(boss.control('home.menu.messages')).toContainText('1');
    await boss.tap('home.menu.messages');
    await expect(boss.control(QUESTION).getByText('2', { exact: true })).toBeVisible();
    await boss.look('messages');
    await boss.tap(seeker.name);
    await expect.poll(async () => (await storedDoc(world, thread)).unread.employer).toBe(0);
    await write(boss, '早上八点');
    await worker.sees('早上八点');

    await test.step('a failed message and a draft outlast the app', async () => {
        await worker.goOffline();
        await write(worker, FROM_THE_BASEMENT);
        await worker.tap('talk.thread.resend');
        await worker.sees('talk.thread.failed');
        await worker.look('thread-unsent');
        await worker.type('talk.thread.field', '还没写完');
        await worker.hasStored('还没写完');
        await worker.hasStored('早上八点');
        await worker.restart();
        await worker.tap('home.menu.messages');
        await worker.sees('talk.list.unsent');
        await write(boss, '还在吗？');
        await worker.goOnline();
        await boss.sees(FROM_THE_BASEMENT);
        await expect(worker.control('home.menu.messages')).toContainText('1');
        await worker.look('messages-unread');
        await worker.tap(job.companyName);
        await expect(worker.field('talk.thread.field')).toHaveValue('还没写完');
        await expect(worker.text(FROM_THE_BASEMENT)).toHaveCount(1);
    });

    await test.step('an invitation is moved, and then declined', async () => {
        await boss.tap('talk.invite.button');
        await boss.tap('talk.invite.send');
        await boss.tap('talk.invite.move');
        await boss.tap('talk.invite.times.now');
        await boss.type('talk.invite.note', '大约十分钟');
        await boss.tap('talk.invite.send');
        await worker.sees('talk.standings.moved');
        await worker.sees('大约十分钟');
        await worker.look('thread-invited');
        await boss.look('thread-inviting');
        await worker.tap('talk.callOff.seeker.button');
        await worker.look('interview-decline');
        await worker.tap('talk.callOff.seeker.confirm');
        await boss.sees('talk.standings.declined');
    });

    await test.step('the thread leads to the applicant’s card', async () => {
        await boss.tap(job.title);
        await expect(boss.control('jobs.applicants.hire')).toBeVisible();
        await boss.tap('talk.write');
    });

    await test.step('report, block and unblock', async () => {
        await worker.tap('talk.menu.open');
        await worker.look('thread-menu');
        await worker.tap('talk.menu.report');
        await worker.type('disputes.what', '对方要我先交押金');
        await worker.tap('disputes.send');
        await expect.poll(() => storedRows(world, 'disputes')).toHaveLength(1);
        await worker.tap('talk.menu.open');
        await worker.tap('talk.block.button');
        await worker.look('thread-block');
        await worker.tap('talk.block.confirm');
        await boss.sees('talk.blocked.theirs');
        await expect(boss.field('talk.thread.field')).toHaveCount(0);
        await worker.look('thread-blocked');
        await worker.tap('talk.menu.open');
        await worker.tap('talk.unblock.button');
        await worker.tap('talk.unblock.confirm');
        await expect(boss.field('talk.thread.field')).toBeVisible();
    });
});

test('a long thread opens at its end and pages backwards', async ({ world, newPhone }) => {
    const { employer, seeker, job, applicationId } = await withApplicant(world);
    for (let number = 1; number <= 25; number += 1) {
        await say(employer, applicationId, `第${number}条`);
    }
    const phone = await newPhone({ as: seeker });
    await openThread(phone, job.companyName);
    await expect(phone.text('第24条')).toBeInViewport();
    await phone.text('第6条').scrollIntoViewIfNeeded();
    await phone.sees('第1条');
});
