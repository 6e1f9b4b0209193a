import { emitNative, native } from '../support/nativeModules.js';
import fs from 'node:fs';
import { AppRegistry, Platform } from 'react-native';

const headless = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const { EventType } = require('react-native-notify-kit');
const { notifications } = require('../../../src/device/notifications.js');

const EVENT = 'app.notifee.notification-event';
const kit = native.NotifeeApiModule;
const android = Platform.OS === 'android';

const shown = async (payload) => {
    const channel = { id: 'work', name: '工作和工资', pressing: true };
    await notifications.show({
        id: 'one',
        title: '新岗位',
        body: '<b>A&B',
        at: 1_800_000_000_000,
        channel,
        payload,
    });
    return kit.displayNotification.mock.lastCall[0];
};

test('a notification passes the library’s checks, and typed text is not read as HTML', async () => {
    const notification = await shown({});
    expect(notification).toMatchObject({ id: 'one', body: android ? '&lt;b&gt;A&amp;B' : '<b>A&B' });
    if (android) {
        expect(kit.createChannel.mock.lastCall).toMatchObject([
            { id: notification.android.channelId, importance: 4 },
        ]);
        expect(fs.existsSync(`android/app/src/main/res/drawable/${notification.android.smallIcon}.xml`)).toBe(
            true,
        );
    }
});

test('a tap is reported from a cold start, from behind and from the front, and a dismissal is not', async () => {
    const eventOf = async (type, payload) => ({ type, detail: { notification: await shown(payload) } });
    const fromBehind = android
        ? headless.mock.calls.find(([task]) => task === EVENT)[1]()
        : (event) => emitNative(`${EVENT}-background`, event);
    const listener = jest.fn();
    kit.getInitialNotification.mockResolvedValue({ notification: await shown({ id: 'cold' }) });

    const stop = notifications.onTap(listener);
    fromBehind(await eventOf(EventType.PRESS, { id: 'behind' }));
    emitNative(EVENT, await eventOf(EventType.PRESS, { id: 'front' }));
    emitNative(EVENT, await eventOf(EventType.DISMISSED, { id: 'dismissed' }));
    stop();
    fromBehind(await eventOf(EventType.PRESS, { id: 'late' }));
    expect(listener.mock.calls.flat()).toEqual([{ id: 'cold' }, { id: 'behind' }, { id: 'front' }]);
});
