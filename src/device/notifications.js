// The system's notifications. One with the id of another takes its place.
import notifee, { AndroidImportance, AndroidStyle, EventType } from 'react-native-notify-kit';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import { hue } from '../theme/look.js';

const listeners = new Set();

const report = (notification) =>
    listeners.forEach((listener) => listener(JSON.parse(notification.data.payload)));

const onEvent = async ({ type, detail }) => void (type === EventType.PRESS && report(detail.notification));

// Android reads the words as HTML, and they hold names that other people typed.
const plain = (text) => (Platform.OS === 'android' ? escapeHtml(text) : text);

// The library wants this before any screen exists. A tap that brings the app forward comes this way.
notifee.onBackgroundEvent(onEvent);

export const notifications = {
    async show({ id, title, body, at, channel, payload }) {
        await notifee.createChannel({
            id: channel.id,
            name: channel.name,
            importance: channel.pressing ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
            sound: 'default',
        });
        await notifee.displayNotification({
            id,
            title: plain(title),
            body: plain(body),
            data: { payload: JSON.stringify(payload) },
            android: {
                channelId: channel.id,
                smallIcon: 'ic_notification',
                color: hue.accent,
                sound: 'default',
                timestamp: at,
                showTimestamp: true,
                style: { type: AndroidStyle.BIGTEXT, text: plain(body) },
                pressAction: { id: 'default' },
            },
            ios: { sound: 'default', threadId: channel.id },
        });
    },
    withdraw: (id) => notifee.cancelDisplayedNotification(id),
    clear: () => notifee.cancelDisplayedNotifications(),

    // `listener` gets the payload of each tap, and of the one that started the app, perhaps more than once.
    onTap(listener) {
        listeners.add(listener);
        const stop = notifee.onForegroundEvent(onEvent);
        notifee.getInitialNotification().then((initial) => initial && report(initial.notification));
        return () => {
            listeners.delete(listener);
            stop();
        };
    },
};
