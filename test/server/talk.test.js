import { createHmac } from 'node:crypto';
import { test } from 'node:test';
import { expect } from 'expect';
import { strFromU8, unzipSync } from 'fflate';
import { newEmployer, newSeeker } from '../../dev/actors/accounts.js';
import { apply, postJob } from '../../dev/actors/hiring.js';
import { invite, say } from '../../dev/actors/talk.js';
import { DEV_SECRET, devSettings } from '../../dev/server/settings.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/domain/dates.js';
import { readSettings } from '../../functions/src/settings.js';
import { messageSent } from '../../functions/src/talk/conversationSummary.js';
import { roomOf } from '../../src/services/interviews.service.js';
import {
    conversationsOf,
    deliverMessage,
    unreadConversationCount,
} from '../../src/services/messages.service.js';
import { withApplicant } from '../support/applicant.js';
import { eventually, reasonOf } from '../support/outcomes.js';
import { alertKindsOf, everythingStored, storedDoc, storedRows } from '../support/stored.js';
import { testWorld } from '../support/testWorld.js';

const talkWorld = async (t, options) => {
    const world = await testWorld(t, options);
    const cast = await withApplicant(world);
    return {
        ...cast,
        world,
        stored: ({ interviewId }) => storedDoc(world, `interviews/${interviewId}`),
        applicationStatus: async () => (await storedDoc(world, `applications/${cast.applicationId}`)).status,
        alertsOf: async (person) =>
            (await alertKindsOf(world, person)).filter((kind) => /^(interview|message)/.test(kind)),
        pass(minutes) {
            world.clock.advance(minutes * MINUTE_MS);
            return world.upkeep();
        },
    };
};

test('unread counts are exact through repeats, and messages leave with their writer', async (t) => {
    const { world, employer, seeker, applicationId, alertsOf } = await talkWorld(t);
    const account = { uid: employer.uid, role: 'employer' };
    const summary = async () => (await employer.read(conversationsOf(account)))[0];
    const comesTo = (preview, unread) =>
        eventually(async () => expect(await summary()).toMatchObject({ lastLine: { preview }, unread }));

    await say(employer, applicationId, '你好');
    const again = { backend: await seeker.backend(), uid: seeker.uid, requestId: 'once' };
    await deliverMessage({ applicationId, body: '还招人吗' }, again);
    await deliverMessage({ applicationId, body: '还招人吗' }, again);
    await messageSent.run({ params: { conversationId: applicationId } }, world.server);
    await comesTo('还招人吗', { seeker: 1, employer: 1 });
    const { lastAt: seen } = await summary();
    await say(seeker, applicationId, '包吃\n住吗');
    await comesTo('包吃 住吗', { employer: 2 });
    expect(await alertsOf(employer)).toEqual(['message-received']);

    await employer.call('talk.markRead', { applicationId, upTo: seen });
    expect((await summary()).unread).toEqual({ seeker: 1, employer: 1 });
    expect(await employer.read(unreadConversationCount(account))).toBe(1);
    await employer.call('talk.markRead', { applicationId, upTo: seen + DAY_MS });
    expect([await alertsOf(employer), await employer.read(unreadConversationCount(account))]).toEqual([
        [],
        0,
    ]);
    await say(seeker, applicationId, '谢谢');
    await comesTo('谢谢', { employer: 1 });

    const exported = unzipSync(await seeker.download('myData', {}))['messages-1.json'];
    expect(
        JSON.parse(strFromU8(exported))
            .map(({ body }) => body)
            .sort(),
    ).toEqual(['包吃\n住吗', '谢谢', '还招人吗']);
    await invite(employer, applicationId, world.clock.now());
    await comesTo('', { seeker: 2 });
    await seeker.call('accounts.sendOwnCode');
    await seeker.call('accounts.deleteAccount', { code: world.sms.lastCodeFor(seeker.phone) });
    expect(
        Object.keys(await everythingStored(world)).filter((path) => /^(conversations|interviews)/.test(path)),
    ).toEqual([]);
});

test('an interview is moved, accepted, recalled, joined by both at once and hung up; nobody else gets in', async (t) => {
    const settings = { ICE_URLS: ['stun:127.0.0.1:3478', 'turn:127.0.0.1:3478'] };
    const { world, employer, seeker, applicationId, stored, applicationStatus, alertsOf, pass } =
        await talkWorld(t, { settings });
    const inviteIn = (ms) => invite(employer, applicationId, world.clock.now() + ms);
    expect(await reasonOf(inviteIn(-HOUR_MS))).toBe('interview-past');
    expect(await reasonOf(inviteIn(31 * DAY_MS))).toBe('interview-too-far');
    const send = () =>
        employer.call(
            'talk.invite',
            { applicationId, date: '2027-03-02', time: '10:00' },
            { requestId: 'once' },
        );
    const [first] = await Promise.all([send(), send()]);
    expect(await storedRows(world, `conversations/${applicationId}/messages`)).toMatchObject([
        { kind: 'invite', ...first },
    ]);
    expect([await applicationStatus(), await alertsOf(seeker)]).toEqual([
        'interviewing',
        ['interview-invited'],
    ]);

    const interview = await inviteIn(HOUR_MS);
    expect([(await stored(first)).calledOff, await alertsOf(seeker)]).toEqual(['moved', ['interview-moved']]);
    expect(await reasonOf(seeker.call('talk.accept', first))).toBe('interview-over');
    expect(await reasonOf(seeker.call('talk.join', interview))).toBe('interview-unanswered');
    expect(await reasonOf(employer.call('talk.accept', interview))).toBe('forbidden');
    await seeker.call('talk.accept', interview);
    await pass(29);
    expect([await alertsOf(seeker), await alertsOf(employer)]).toEqual([[], ['interview-accepted']]);
    await pass(1);
    expect(await alertsOf(seeker)).toEqual(['interview-reminder']);

    const [stranger, rival] = await Promise.all([newSeeker(world), newEmployer(world)]);
    const input = { ...interview, applicationId, upTo: 0, blocked: true, date: '2027-03-02', time: '10:00' };
    for (const [outsider, own] of [
        [stranger, ['accept', 'decline']],
        [rival, ['invite', 'cancel']],
    ]) {
        for (const action of [...own, 'join', 'leave', 'iceServers', 'markRead', 'block']) {
            expect([action, await reasonOf(outsider.call(`talk.${action}`, input))]).toEqual([
                action,
                'not-found',
            ]);
        }
    }

    const username = `${(world.clock.now() + HOUR_MS) / 1000}:${seeker.uid}`;
    const credential = createHmac('sha1', DEV_SECRET).update(username).digest('base64');
    expect((await seeker.call('talk.iceServers', interview)).iceServers).toEqual([
        { urls: settings.ICE_URLS[0] },
        { urls: settings.ICE_URLS[1], username, credential },
    ]);

    await Promise.all([employer, seeker].map((person) => person.call('talk.join', interview)));
    expect((await stored(interview)).status).toBe('live');
    expect(await reasonOf(inviteIn(HOUR_MS))).toBe('interview-under-way');
    await seeker.call('talk.leave', interview);
    expect([(await stored(interview)).status, await applicationStatus()]).toEqual(['done', 'interviewing']);
    for (const action of ['talk.join', 'talk.iceServers']) {
        expect(await reasonOf(employer.call(action, interview))).toBe('interview-over');
    }
});

test('an interview at which the two never meet is missed, and an abandoned call does not stay live', async (t) => {
    const { employer, seeker, agreeToMeet, stored, applicationStatus, alertsOf, pass } = await talkWorld(t);
    const missed = await agreeToMeet();
    await seeker.call('talk.join', missed);
    await seeker.call('talk.leave', missed);
    await employer.call('talk.join', missed);
    expect(await alertsOf(seeker)).toEqual(['interview-waiting']);
    await pass(29);
    await seeker.call('talk.join', missed);
    expect((await stored(missed)).status).toBe('scheduled');
    await pass(1);
    expect(await stored(missed)).toMatchObject({ status: 'missed', calledOff: null });
    expect([await applicationStatus(), await alertsOf(seeker)]).toEqual(['applied', ['interview-missed']]);

    const abandoned = await agreeToMeet();
    await employer.call('talk.join', abandoned);
    await seeker.call('talk.join', abandoned);
    const room = await seeker.act(roomOf, { roomId: abandoned.interviewId, theirId: seeker.uid });
    await room.send({ kind: 'hello', from: 'a', to: '', body: '' });
    await pass(1.5);
    await employer.call('talk.join', abandoned);
    await pass(1.5);
    expect([(await stored(abandoned)).status, (await employer.read(room.signals)).length]).toEqual([
        'live',
        1,
    ]);
    await pass(0.5);
    expect([(await stored(abandoned)).status, await employer.read(room.signals)]).toEqual(['done', []]);
});

test('declining, cancelling, blocking and rejecting each call an interview off', async (t) => {
    const { employer, seeker, applicationId, agreeToMeet, stored, applicationStatus } = await talkWorld(t);
    const block = (person, blocked) => person.call('talk.block', { applicationId, blocked });
    for (const [calledOff, act] of [
        ['declined', (interview) => seeker.call('talk.decline', interview)],
        ['cancelled', (interview) => employer.call('talk.cancel', interview)],
        ['cancelled', () => block(seeker, true)],
    ]) {
        const interview = await agreeToMeet();
        await act(interview);
        await act(interview);
        expect([(await stored(interview)).calledOff, await applicationStatus()]).toEqual([
            calledOff,
            'applied',
        ]);
    }

    const otherThread = await apply(seeker, await postJob(employer));
    await block(employer, false);
    expect(await reasonOf(say(employer, otherThread, '在吗'))).toBe('forbidden');
    expect(await reasonOf(agreeToMeet())).toBe('talk-blocked');
    await block(seeker, false);
    await say(employer, otherThread, '在吗');

    const interview = await agreeToMeet();
    await employer.call('hiring.reject', { applicationIds: [applicationId] });
    await eventually(async () => expect((await stored(interview)).calledOff).toBe('cancelled'));
    expect(await applicationStatus()).toBe('rejected');
});

test('the STUN and TURN servers come from settings, and a wrong address is named', () => {
    const environment = devSettings({ dir: '/volume', standInsUrl: 'https://gateway.example' });
    const read = (ICE_URLS) => () => readSettings({ ...environment, ICE_URLS });
    expect(read('stun:a.example, turns:a.example:443?transport=tcp')).not.toThrow('ICE_URLS');
    expect(read('turn://a.example')).toThrow('ICE_URLS must list addresses');
    expect(read(undefined)).toThrow('ICE_URLS is missing');
});
