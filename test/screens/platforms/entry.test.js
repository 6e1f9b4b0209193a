import { disk, native, SETTINGS } from '../support/nativeModules.js';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { stopReading } from '../support/stopReading.js';

// Jest compiles each screen as it opens.
const PATIENCE = { timeout: 300_000 };
const PROFILE = {
    id: 'wang',
    role: 'seeker',
    displayName: '王建国',
    phone: '+8613800138000',
    verifyStatus: 'verified',
};

const store = (slice, fields) =>
    disk.set(
        `persist:${slice}`,
        JSON.stringify(
            Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, JSON.stringify(value)])),
        ),
    );

const leaveSignedIn = () => {
    const stsTokenManager = {
        accessToken: 'token',
        refreshToken: 'token',
        expirationTime: Date.now() + 3_600_000,
    };
    const user = { uid: 'wang', emailVerified: false, isAnonymous: false, stsTokenManager };
    disk.set(`firebase:authUser:${SETTINGS.FIREBASE_API_KEY}:[DEFAULT]`, JSON.stringify(user));
    store('session', { uid: 'wang', known: true, serial: 1 });
    store('preferences', { language: 'zh' });
    store('seenAlerts', { uid: 'wang' });
    store('storedCopies', { uid: 'wang', copies: [{ key: 'profiles/wang', value: PROFILE }] });
};

const takeAwayWhatHermesLacks = () => {
    delete Intl.PluralRules;
    ['crypto', 'structuredClone', 'TextDecoder'].forEach((name) => delete global[name]);
};

const press = async (words) => fireEvent.press((await screen.findAllByText(words, {}, PATIENCE)).at(-1));

let outside;

afterAll(async () => {
    await stopReading(require('../../../src/store/storeFor.js').storeFor(outside));
    await require('firebase/app').deleteApp(outside.backend.auth.app);
});

test('the production entry starts offline from a notification, draws each tab, and signs out', async () => {
    // The phone's build of Firestore has no way out but these two.
    expect(require.resolve('@firebase/firestore')).toMatch(/\.rn\.js$/);
    expect(global.XMLHttpRequest).toBeUndefined();
    global.fetch = jest.fn(async () => new Response('', { status: 502 }));
    takeAwayWhatHermesLacks();
    leaveSignedIn();
    const payload = JSON.stringify({
        uid: 'wang',
        id: 'a',
        kind: 'person-verified',
        params: {},
        createdAt: 1,
    });
    native.NotifeeApiModule.getInitialNotification.mockResolvedValue({
        notification: { data: { payload } },
    });
    native.RNPermissions.requestNotifications.mockResolvedValue({ status: 'granted' });
    const [components, tasks] = ['registerComponent', 'registerHeadlessTask'].map((name) =>
        jest.spyOn(AppRegistry, name),
    );
    const { nativeDevice } = require('../../../src/device/index.js');
    const reportError = jest.spyOn(nativeDevice, 'reportError');
    const { t } = require('../../../src/i18n/createI18n.js').createI18n('zh', reportError);

    require('../../../index.js');
    const [name, rootOf] = components.mock.lastCall;
    const Root = rootOf();
    outside = Root().props;
    render(<Root />);

    await screen.findByText(t('account.verify.verified.title'), {}, PATIENCE);
    await press(t('common.done'));
    for (const tab of ['home.workTab', 'wallet.title', 'home.menu.messages', 'account.me.title']) {
        await press(t(tab));
    }
    await press(t('account.signOut.label'));
    await screen.findByText(t('account.signOut.title'), {}, PATIENCE);
    await press(t('account.signOut.label'));
    await screen.findByText(t('common.motto'), {}, PATIENCE);
    fireEvent.changeText(screen.getByLabelText(t('account.phone')), '13800138000');
    await press(t('account.code.send'));
    await waitFor(
        () =>
            expect(fetch).toHaveBeenCalledWith(
                `${SETTINGS.FUNCTIONS_URL}/gongdao-accounts`,
                expect.anything(),
            ),
        PATIENCE,
    );

    expect(name).toBe('Gongdao');
    expect(tasks).toHaveBeenCalledWith('BackgroundFetch', expect.any(Function));
    expect(native.RNBackgroundFetch.configure).toHaveBeenCalled();
    expect(native.NotifeeApiModule.cancelDisplayedNotifications).toHaveBeenCalled();
    expect([...disk.keys()].filter((key) => key.startsWith('firebase:authUser'))).toEqual([]);
    expect(await nativeDevice.deviceId()).toBe('this-phone');
    expect(t('alerts.unreadCount', { count: 1 })).toBe('1条未读');
    expect(reportError.mock.calls).toEqual([]);
});
