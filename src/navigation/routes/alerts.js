import InboxScreen from '../../screens/shared/inbox/InboxScreen.js';

export default { shared: { Inbox: { screen: () => InboxScreen, title: 'alerts.title' } } };
