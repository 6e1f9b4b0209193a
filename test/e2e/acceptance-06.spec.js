import { say } from '../../dev/actors/talk.js';
import { withApplicant } from '../support/applicant.js';
import { storedRows } from '../support/stored.js';
import { expect, test } from './support/fixtures.js';
import { cameraPhone, capturing, seesAndHears } from './support/onCall.js';
import { joinCall, openThread } from './steps/talk.js';

const audioRoute = ({ page }) => page.evaluate(() => window.handset.get().callAudio);

test('both join an interview: video connects, and it is live, then done after the hang-up', async ({
    world,
    newPhone,
}) => {
    const { employer, seeker, job, applicationId } = await withApplicant(world);
    const phones = await Promise.all([employer, seeker].map((person) => cameraPhone(newPhone, person)));
    const [boss, worker] = phones;
    const statuses = async () => (await storedRows(world, 'interviews')).map(({ status }) => status);

    await boss.tap('home.waiting.applicants');
    await boss.tap(seeker.name);
    await boss.look('applicant-to-invite');
    await boss.tap('talk.invite.button');
    await boss.tap('talk.invite.times.now');
    await boss.look('invite-dialog');
    await boss.tap('talk.invite.send');
    await boss.sees('talk.thread.advice.employer');

    await worker.tap('jobs.feed.toApplications');
    await worker.sees('talk.next.invited', { at: world.clock.now() });
    await worker.tap(job.title);
    await worker.look('application-invited');
    await worker.tap('talk.interview.accept');
    await joinCall(worker);
    await worker.sees('talk.call.states.waiting');
    await worker.look('call-waiting');
    expect(await statuses()).toEqual(['scheduled']);

    await test.step('a message opened over the call leads back to that same call', async () => {
        const title = worker.t('alertKinds.message-received.title', { name: job.companyName });
        await say(employer, applicationId, '等我一分钟');
        await expect.poll(worker.tray).toContain(title);
        await worker.tapNotification(title);
        await worker.tap('talk.interview.join');
        await worker.sees('talk.call.states.waiting');
    });

    await boss.sees('talk.standings.waiting');
    // All of it happened in the open thread.
    expect(await boss.tray()).toEqual([]);
    await boss.tap('talk.interview.join');
    await boss.sees('talk.call.join');
    await boss.look('call-preview');
    await boss.tap('talk.call.join');
    await Promise.all(phones.map(seesAndHears));
    expect(await statuses()).toEqual(['live']);
    expect(await audioRoute(worker)).toBe('loudspeaker');
    await boss.look('call-live');

    await test.step('mute, camera off and the earpiece', async () => {
        for (const control of ['microphone', 'camera', 'loudspeaker']) {
            await worker.tap(`talk.call.${control}`);
        }
        await boss.sees('talk.call.theyMuted');
        await boss.sees('talk.call.states.cameraOff');
        expect([await capturing(worker), await audioRoute(worker)]).toEqual([[], 'earpiece']);
        await worker.look('call-muted');
    });

    await test.step('the call goes on after one app has died', async () => {
        await worker.restart();
        await boss.sees('talk.call.states.reconnecting');
        await boss.look('call-reconnecting');
        await openThread(worker, job.companyName);
        await joinCall(worker);
        await seesAndHears(worker);
        await seesAndHears(boss);
        expect(await capturing(worker)).toEqual(['audio', 'video']);
    });

    await worker.tap('talk.call.hangUp');
    for (const phone of phones) {
        await phone.sees('talk.over.done');
        await expect.poll(() => capturing(phone)).toEqual([]);
        expect(await audioRoute(phone)).toBeNull();
    }
    expect(await statuses()).toEqual(['done']);
    await boss.look('call-over');
    await boss.tap('jobs.applicants.hire');
    await boss.sees('contracts.issue.title');
});
