import VideoCallScreen from '../../screens/shared/call/VideoCallScreen.js';
import ConversationScreen from '../../screens/shared/messages/ConversationScreen.js';
import MessagesScreen from '../../screens/shared/messages/MessagesScreen.js';

const Messages = { screen: () => MessagesScreen, title: 'home.menu.messages', icon: 'message-circle' };

const itsThread = ({ applicationId }) => ['Conversation', { applicationId }];

export default {
    tabs: { Messages },
    employer: { Messages },
    shared: {
        Conversation: { screen: () => ConversationScreen, title: 'home.menu.messages' },
        VideoCall: { screen: () => VideoCallScreen, title: 'talk.interview.title' },
    },
    alerts: {
        'message-received': itsThread,
        'interview-invited': itsThread,
        'interview-moved': itsThread,
        'interview-accepted': itsThread,
        'interview-declined': itsThread,
        'interview-cancelled': itsThread,
        'interview-reminder': itsThread,
        'interview-waiting': itsThread,
        'interview-missed': itsThread,
    },
};
