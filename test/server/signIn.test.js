import { test } from 'node:test';
import { expect } from 'expect';
import { newOperator, newSeeker, signIn } from '../../dev/actors/accounts.js';
import { newIdNumber, newPhoneNumber } from '../../dev/actors/identities.js';
import { callerIn } from '../../dev/actors/person.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/domain/dates.js';
import { CODE } from '../../functions/domain/identity/code.js';
import { refusalOf } from '../support/outcomes.js';
import { storedDoc, storedRows } from '../support/stored.js';
import { testWorld } from '../support/testWorld.js';

const PHONE = '13800138000';
const REAL_LIMITS = { settings: { CODE_GAP_SECONDS: CODE.gapSeconds, CODES_PER_NUMBER_DAY: CODE.perDay } };

const reasonOf = async (attempt) => (await refusalOf(attempt))?.reason ?? 'done';
const atOnce = (count, attempt) => Promise.all(Array.from({ length: count }, (_, index) => attempt(index)));
const otherThan = (code, step = 1) => String((Number(code) + step) % 1_000_000).padStart(6, '0');

const visitorIn = (world) => ({
    ask: (phone = PHONE, options) =>
        reasonOf(callerIn(world).call('accounts.sendCode', { phone, language: 'en' }, options)),
    enter: (code, options) =>
        reasonOf(callerIn(world).call('accounts.signIn', { phone: PHONE, code }, options)),
    texted: () => world.sms.lastCodeFor(PHONE),
});

test('a number is one account however it is typed, and the reply does not tell that it has one', async (t) => {
    const world = await testWorld(t);
    const ask = () => callerIn(world).call('accounts.sendCode', { phone: PHONE, language: 'zh' });
    const toStranger = await ask();
    const { uid } = await newSeeker(world, { phone: '138 0013 8000', verified: false });
    expect(uid).not.toContain(PHONE);
    expect(await ask()).toEqual(toStranger);
    for (const typed of ['+86 138-0013-8000', '008613800138000', '＋８６１３８００１３８０００']) {
        expect((await signIn(world, typed)).uid).toBe(uid);
    }
});

test('a code lasts five minutes and works once, but a lost answer can be asked for again', async (t) => {
    const world = await testWorld(t);
    const { ask, enter, texted } = visitorIn(world);
    await ask();
    world.clock.advance(5 * MINUTE_MS);
    expect(await enter(texted())).toBe('code-expired');

    await ask();
    world.clock.advance(5 * MINUTE_MS - 1);
    const outcomes = await atOnce(3, (index) => enter(texted(), { requestId: `try${index}` }));
    expect(outcomes.toSorted()).toEqual(['code-expired', 'code-expired', 'done']);
    expect(await enter(texted(), { requestId: `try${outcomes.indexOf('done')}` })).toBe('done');
});

test('20 wrong codes sent at once use five tries, and then the right one fails too', async (t) => {
    const world = await testWorld(t);
    const { ask, enter, texted } = visitorIn(world);
    await ask();
    const outcomes = await atOnce(20, (index) => enter(otherThan(texted(), index + 1)));
    expect(outcomes.toSorted()).toEqual([...Array(16).fill('code-locked'), ...Array(4).fill('code-wrong')]);
    expect(await storedRows(world, 'codes')).toMatchObject([{ wrongTries: 5 }]);
    expect(await enter(texted())).toBe('code-locked');

    await ask();
    await atOnce(4, () => enter(otherThan(texted())));
    expect(await enter(texted())).toBe('done');
});

test('a number gets one code a minute and ten a day', async (t) => {
    const world = await testWorld(t, REAL_LIMITS);
    const { ask } = visitorIn(world);
    const first = await atOnce(3, (index) => ask(PHONE, { requestId: `ask${index}` }));
    expect(first.toSorted()).toEqual(['code-too-soon', 'code-too-soon', 'done']);
    expect(await ask(PHONE, { requestId: `ask${first.indexOf('done')}` })).toBe('done');
    for (let sent = 1; sent < 10; sent++) {
        world.clock.advance(MINUTE_MS - 1);
        expect(await ask()).toBe('code-too-soon');
        world.clock.advance(1);
        expect(await ask()).toBe('done');
    }
    world.clock.advance(DAY_MS - 9 * MINUTE_MS - 1);
    expect(await ask()).toBe('codes-used-up');
    expect(world.sms.texts).toHaveLength(10);
    world.clock.advance(1);
    expect(await ask()).toBe('done');
});

test("one caller address cannot use up the whole service's hour", async (t) => {
    const world = await testWorld(t, { settings: { CODES_PER_ADDRESS_HOUR: 2, CODES_PER_HOUR: 3 } });
    const from = (address) =>
        visitorIn(world).ask(newPhoneNumber(), { headers: { 'X-Forwarded-For': address } });
    const story = [
        ['2001:db8:1:2::a', 'done'],
        ['2001:db8:1:2::b', 'done'],
        ['2001:db8:1:2:3:4:5:6', 'codes-busy'],
        ['192.0.2.9, 2001:db8:1:2::a', 'codes-busy'],
        ['192.0.2.1', 'done'],
        ['192.0.2.2', 'codes-busy'],
    ];
    for (const [address, outcome] of story) {
        expect([address, await from(address)]).toEqual([address, outcome]);
    }
    world.clock.advance(HOUR_MS);
    expect(await from('2001:db8:1:2::a')).toBe('done');
});

test('a text that could not be sent costs nothing, and the last code still works', async (t) => {
    const world = await testWorld(t, REAL_LIMITS);
    const { ask, enter, texted } = visitorIn(world);
    await ask();
    world.clock.advance(MINUTE_MS);
    world.sms.down = true;
    expect([await ask(), await ask('13900139000')]).toEqual(['sms-failed', 'sms-failed']);
    world.sms.down = false;
    expect([await enter(texted()), await ask(), await ask('13900139000')]).toEqual(['done', 'done', 'done']);
});

test('the role is written once, and never as operator', async (t) => {
    const world = await testWorld(t);
    const person = await signIn(world);
    const choose = (role) => reasonOf(person.call('accounts.chooseRole', { role, language: 'en' }));
    expect(await choose('operator')).toBe('invalid');
    expect([await choose('employer'), await choose('employer'), await choose('seeker')]).toEqual([
        'done',
        'done',
        'role-chosen',
    ]);
    expect(await storedRows(world, 'profiles')).toMatchObject([
        { role: 'employer', phone: person.phone, verifyStatus: 'none' },
    ]);
    expect(await storedRows(world, 'employers')).toMatchObject([
        { ownerProfileId: person.uid, walletBalanceFen: 0 },
    ]);
});

test('changing the number takes a code on both, and leaves other accounts alone', async (t) => {
    const world = await testWorld(t);
    const [seeker, other] = await atOnce(2, () => newSeeker(world, { verified: false, language: 'en' }));
    const newcomer = await signIn(world, PHONE);
    const codesFor = async (phone) => {
        await seeker.call('accounts.sendOwnCode');
        await seeker.call('accounts.sendNewNumberCode', { phone });
        return { phone, oldCode: world.sms.lastCodeFor(seeker.phone), newCode: world.sms.lastCodeFor(phone) };
    };
    const change = (input) => refusalOf(seeker.call('accounts.changeNumber', input));
    expect(await change(await codesFor(other.phone))).toMatchObject({ reason: 'phone-taken' });

    const input = await codesFor(PHONE);
    expect(world.sms.texts.at(-1)).toMatchObject({ template: 'new-number-code', language: 'en' });
    expect(await visitorIn(world).enter(input.newCode)).toBe('code-wrong');
    for (const field of ['oldCode', 'newCode']) {
        expect(await change({ ...input, [field]: otherThan(input[field]) })).toMatchObject({
            reason: 'code-wrong',
            field,
        });
    }
    expect([await change(input), await change(input)]).toEqual([null, null]);
    expect((await signIn(world, PHONE)).uid).toBe(seeker.uid);
    expect((await signIn(world, seeker.phone)).uid).not.toBe(seeker.uid);
    expect(await reasonOf(newcomer.call('accounts.chooseRole', { role: 'seeker', language: 'zh' }))).toBe(
        'signed-out',
    );
});

test('the operator rebinds a lost number after an identity check, which signs out every device', async (t) => {
    const world = await testWorld(t);
    const [seeker, operator] = await Promise.all([newSeeker(world), newOperator(world)]);
    const input = { uid: seeker.uid, phone: PHONE, idNumber: seeker.idNumber, reason: '手机丢失' };
    const rebind = (person, changes) =>
        reasonOf(person.call('operator.rebindNumber', { ...input, ...changes }));
    expect(await rebind(seeker)).toBe('forbidden');
    expect(await rebind(operator, { idNumber: newIdNumber() })).toBe('id-differs');
    expect([await rebind(operator), await rebind(operator)]).toEqual(['done', 'done']);

    expect(await storedDoc(world, `profiles/${seeker.uid}`)).toMatchObject({
        phone: `+86${PHONE}`,
        sessionEpoch: 1,
    });
    expect(await reasonOf(seeker.call('accounts.sendOwnCode'))).toBe('signed-out');
    const returned = await signIn(world, PHONE);
    expect([returned.uid, await reasonOf(returned.call('accounts.sendOwnCode'))]).toEqual([
        seeker.uid,
        'done',
    ]);
    const log = await storedRows(world, 'auditLog');
    expect(log.filter(({ action }) => action === 'number-rebound')).toMatchObject([
        { subjectId: seeker.uid },
    ]);
});
