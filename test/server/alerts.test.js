import { test } from 'node:test';
import { expect } from 'expect';
import { newEmployer, newSeeker } from '../../dev/actors/accounts.js';
import { hire, offer, signContract } from '../../dev/actors/contracts.js';
import { addSite } from '../../dev/actors/sites.js';
import { addAlert } from '../../functions/src/alerts/addAlert.js';
import { textUnread } from '../../functions/src/alerts/textUnread.js';
import { changeProfile } from '../../src/services/account.service.js';
import { markInboxRead, unreadAlertCount, unreadAlerts } from '../../src/services/alerts.service.js';
import { testWorld } from '../support/testWorld.js';

const fallbackTexts = (world) => world.sms.texts.filter(({ key }) => key);

const readAll = (world, person) => person.act(markInboxRead, { upTo: world.clock.now() });

const failPayouts = ({ db, server }, { uid }, keys) => {
    const batch = db.batch();
    const params = { amountFen: 100, failure: 'declined' };
    keys.forEach((key) =>
        addAlert(batch, { to: uid, kind: 'wages-failed', key, params, urgent: true }, server),
    );
    return batch.commit();
};

const sweepAt = (world, time, changes) => {
    world.clock.stopAt(time);
    return textUnread({ ...world.server, ...changes });
};

test('a contract unread for 15 minutes is texted once, and one that was read or signed is not', async (t) => {
    const world = await testWorld(t, { triggers: false });
    const employer = await newEmployer(world);
    const [away, reader, signer] = [await newSeeker(world), await newSeeker(world), await newSeeker(world)];
    await away.act(changeProfile, { language: 'en' });
    await offer(world, employer, away);
    await offer(world, employer, reader);
    await readAll(world, reader);
    await signContract(world, signer, await offer(world, employer, signer));

    // Counted before the gateway, which would hide a repeat.
    const sent = [];
    const counting = { sms: { send: async (text) => void sent.push(text) } };
    await sweepAt(world, '2027-03-01T08:14', counting);
    expect(sent).toEqual([]);
    await Promise.all([1, 2, 3].map(() => sweepAt(world, '2027-03-01T08:15', counting)));
    await sweepAt(world, '2027-03-01T09:00', counting);
    expect(sent).toEqual([
        {
            key: expect.any(String),
            phone: away.phone,
            template: 'contract-waiting',
            language: 'en',
            params: {},
        },
    ]);
});

test('a text outlasts a gateway that is down and a sweep that dies, but not a day', async (t) => {
    const world = await testWorld(t, { triggers: false });
    const worker = await newSeeker(world);
    await failPayouts(world, worker, ['first']);
    world.sms.down = true;
    await sweepAt(world, '2027-03-01T08:15');
    world.sms.down = false;
    world.clock.stopAt('2027-03-01T08:20');
    await world.upkeep();
    expect(fallbackTexts(world)).toMatchObject([{ phone: worker.phone, template: 'payout-failed' }]);

    await failPayouts(world, worker, ['second']);
    const dying = {
        send: (text) => world.server.sms.send(text).then(() => Promise.reject(new Error('died'))),
    };
    await expect(sweepAt(world, '2027-03-01T08:35', { sms: dying })).rejects.toThrow('died');
    await sweepAt(world, '2027-03-01T08:40');
    await failPayouts(world, worker, ['third']);
    await sweepAt(world, '2027-03-02T08:40');
    expect(fallbackTexts(world)).toHaveLength(2);
});

test('marking all read goes past one page, and spares what came after the screen was drawn', async (t) => {
    const world = await testWorld(t, { triggers: false });
    const worker = await newSeeker(world);
    await failPayouts(world, worker, [...Array(210).keys()]);
    const upTo = world.clock.now();
    world.clock.stopAt('2027-03-01T08:01');
    await failPayouts(world, worker, ['later']);
    await worker.act(markInboxRead, { upTo });
    expect(await worker.read(unreadAlertCount(worker.uid))).toBe(1);
    await sweepAt(world, '2027-03-01T08:30');
    expect(fallbackTexts(world)).toHaveLength(1);
});

test('a worker hears of each change to their sites, and of no repeat', async (t) => {
    const world = await testWorld(t, { triggers: false });
    const [employer, worker] = [await newEmployer(world), await newSeeker(world)];
    await hire(world, employer, worker);
    const { id: siteId } = await addSite(employer, {});
    const newsAfter = async (call, input) => {
        await readAll(world, worker);
        await employer.call(`attendance.${call}`, input);
        return (await worker.read(unreadAlerts(worker.uid))).map(({ kind }) => kind);
    };
    const onto = { siteId, workerIds: [worker.uid], assigned: true };
    const anywhere = { workerId: worker.uid, siteIds: [] };
    expect(await newsAfter('assignWorkers', onto)).toEqual(['sites-changed']);
    expect(await newsAfter('assignWorkers', onto)).toEqual([]);
    expect(await newsAfter('assignSites', anywhere)).toEqual(['sites-changed']);
    expect(await newsAfter('assignSites', anywhere)).toEqual([]);
});
