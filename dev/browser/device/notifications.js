// The handset's tray of notifications, which outlasts the app. The panel and the tests read it and tap in it.
import { handset } from '../handset.js';

const others = (id) => handset.get().tray.filter((notification) => notification.id !== id);

export const notifications = {
    show: async (notification) => handset.set({ tray: [notification, ...others(notification.id)] }),
    withdraw: async (id) => handset.set({ tray: others(id) }),
    clear: async () => handset.set({ tray: [], tapped: null }),
    // As on Android, the last tap is reported again at every start.
    onTap: (listener) =>
        handset.follow('tapped', (payload) => payload && queueMicrotask(() => listener(payload))),
};

export const tapNotification = (id) => {
    const { payload } = handset.get().tray.find((notification) => notification.id === id);
    handset.set({ tray: others(id), tapped: payload, closed: false });
};
