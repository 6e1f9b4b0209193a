import { randomUUID } from 'node:crypto';
import { withApplicant } from '../support/applicant.js';
import { storedRows } from '../support/stored.js';
import { joinCall, openThread } from './steps/talk.js';
import { expect, test } from './support/fixtures.js';
import { cameraPhone, received, seesAndHears } from './support/onCall.js';
import { hasCoturn, startRelay } from './support/relay.js';

test.describe('with coturn', () => {
    test.skip(!hasCoturn, 'coturn is not installed');
    test.use({
        // eslint-disable-next-line no-empty-pattern
        async settings({}, use) {
            const secret = randomUUID();
            const relay = await startRelay(secret);
            await use({ ICE_URLS: [relay.url], ICE_POLICY: 'relay', TURN_SECRET: secret });
            await relay.stop();
        },
    });

    test('a call connects through the relay alone, on the credentials that the function issues', async ({
        world,
        newPhone,
    }) => {
        // coturn judges their expiry by the real time.
        world.clock.runFrom(Date.now());
        const { employer, seeker, job, agreeToMeet } = await withApplicant(world);
        await agreeToMeet();
        const phones = await Promise.all([employer, seeker].map((person) => cameraPhone(newPhone, person)));
        await Promise.all([openThread(phones[0], seeker.name), openThread(phones[1], job.companyName)]);
        await Promise.all(phones.map(joinCall));
        for (const phone of phones) {
            await seesAndHears(phone);
            expect((await received(phone)).route).toEqual(['relay', 'relay']);
        }
    });
});

test('without permission the screen says how to give it, and offers the text thread', async ({
    world,
    newPhone,
}) => {
    const { seeker, job, applicationId, agreeToMeet } = await withApplicant(world);
    await agreeToMeet();
    // The handset refuses the microphone, and the browser, granted nothing, refuses both.
    const phone = await newPhone({
        as: seeker,
        permissions: [],
        handset: { permissions: { microphone: 'blocked' } },
    });
    await openThread(phone, job.companyName);
    await phone.tap('talk.interview.join');
    await phone.sees('talk.call.steps.allow');
    await phone.look('call-denied');
    await phone.tap('common.openSettings');
    expect(await phone.page.evaluate(() => window.handset.get().settingsOpened)).toBe(1);

    await phone.back();
    await phone.set({ permissions: {} });
    await phone.tap('talk.interview.join');
    await phone.sees('refusals.call-denied');
    await phone.tap('talk.call.writeInstead');
    await phone.tap('talk.quick.ok');
    await expect.poll(() => storedRows(world, `conversations/${applicationId}/messages`)).toHaveLength(2);
    const [{ status, presence }] = await storedRows(world, 'interviews');
    expect([status, presence]).toEqual(['scheduled', {}]);
});
