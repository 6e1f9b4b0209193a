export default {
    title: 'Alerts',
    today: 'Today',
    yesterday: 'Yesterday',
    unread: 'Unread',
    unreadCount: '{{count}} unread',
    markAll: 'Mark all read',
    empty: {
        title: 'No alerts yet',
        seeker: 'News of jobs, contracts and your pay will show here.',
        employer: 'News of applicants, contracts and payments will show here.',
    },
    off: {
        title: 'Notifications are off',
        message: 'With them on, your phone tells you when a contract or your pay arrives.',
        turnOn: 'Turn them on',
    },
    channels: { work: 'Work and pay', suggestions: 'Suggested jobs and people' },
    unknown: { title: 'News from Gongdao', body: 'Update the app to read it.' },
};
