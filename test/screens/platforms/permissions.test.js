import { native } from '../support/nativeModules.js';
import { Platform } from 'react-native';
import { permissions } from '../../../src/device/permissions.js';

const system = native.RNPermissions;

// The system's answers, by a part of the permission's name.
const systemSays = ({ accuracy = 'full', ...answers }) => {
    const answerTo = (permission) => Object.entries(answers).find(([part]) => permission.includes(part))[1];
    for (const verb of ['check', 'request']) {
        system[verb].mockImplementation(async (permission) => answerTo(permission));
        system[`${verb}Multiple`].mockImplementation(async (all) =>
            Object.fromEntries(all.map((one) => [one, answerTo(one)])),
        );
        system[`${verb}Notifications`].mockImplementation(async () => ({ status: answers.NOTIFICATIONS }));
    }
    system.checkLocationAccuracy.mockResolvedValue(accuracy);
};

const ROUGHLY = Platform.select({
    android: { FINE: 'denied', COARSE: 'granted' },
    ios: { LOCATION: 'granted', accuracy: 'reduced' },
});

test.each([
    ['camera', { CAMERA: 'granted' }, 'granted'],
    ['camera', { CAMERA: 'unavailable' }, 'blocked'],
    ['microphone', { AUDIO: 'denied', MICROPHONE: 'denied' }, 'denied'],
    ['location', { LOCATION: 'granted' }, 'granted'],
    ['location', ROUGHLY, 'approximate'],
    ['location', { LOCATION: 'blocked' }, 'blocked'],
    ['notifications', { NOTIFICATIONS: 'granted' }, 'granted'],
    ['notifications', { NOTIFICATIONS: 'blocked' }, 'blocked'],
])('%s, when the system says %j, is %s', async (name, answers, standing) => {
    systemSays(answers);
    expect([await permissions.check(name), await permissions.request(name)]).toEqual([standing, standing]);
});
