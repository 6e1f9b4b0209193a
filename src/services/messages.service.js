// Conversations and their messages. A conversation has the id of its application.
import { blockIdOf, PARTY_FIELDS } from '@gongdao/functions/domain/talk/parties.js';
import { serverTimestamp } from 'firebase/firestore';
import { commitWrites, serverCall } from './calls.service.js';
import { countOf, forBadge, liveDoc, liveQuery } from './sources.service.js';

const own = ({ uid, role }) => [PARTY_FIELDS[role], '==', uid];

const unreadBy = (account) => ({ where: [own(account), [`unread.${account.role}`, '>', 0]] });

export const conversationsOf = (account) =>
    liveQuery('conversations', { where: [own(account)], orderBy: [['lastAt', 'desc']] });

export const unreadConversations = (account, limit) =>
    liveQuery('conversations', { ...unreadBy(account), limit });

export const unreadConversationCount = (account) => forBadge(countOf('conversations', unreadBy(account)));

// Null until the first message.
export const conversationById = (applicationId) => liveDoc(`conversations/${applicationId}`);

export const messagesIn = (applicationId) =>
    liveQuery(`conversations/${applicationId}/messages`, { orderBy: [['sentAt', 'desc']] });

export const blockBetween = (application) => liveDoc(`blocks/${blockIdOf(application)}`);

// The request id is the message's, so one that is sent again after a lost reply arrives once.
export const deliverMessage = ({ applicationId, body }, { backend, uid, requestId }) =>
    commitWrites(backend, async (transaction, at) => {
        const ref = at(`conversations/${applicationId}/messages/${requestId}`);
        if (!(await transaction.get(ref)).exists()) {
            transaction.set(ref, {
                conversationId: applicationId,
                senderId: uid,
                kind: 'text',
                body,
                sentAt: serverTimestamp(),
            });
        }
    });

export const markConversationRead = serverCall('talk.markRead');

export const setBlocked = serverCall('talk.block');
