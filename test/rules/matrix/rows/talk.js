import { serverTimestamp } from 'firebase/firestore/lite';
import { PARTIES, readByParties } from '../people.js';

const ofPair = (path, fields) => readByParties(path, fields, 'seekerId');

const sentOnce = (path, fields, forgeries = []) => ({
    path,
    data: { senderId: 'worker', sentAt: serverTimestamp(), ...fields },
    get: PARTIES,
    missing: PARTIES,
    lists: [[{}, PARTIES]],
    writer: 'worker',
    create: true,
    forgeries: [{ senderId: 'boss' }, { sentAt: new Date(0) }, ...forgeries],
});

export default [
    { ...ofPair('conversations/open_worker', { lastLine: {}, unread: {}, readAt: {} }), missing: PARTIES },
    sentOnce(
        'conversations/open_worker/messages/a',
        { conversationId: 'open_worker', kind: 'text', body: '你好' },
        [{ kind: 'invite' }],
    ),
    { ...ofPair('blocks/boss_worker', { by: ['worker'] }), missing: PARTIES, lists: [], apart: true },
    {
        ...ofPair('interviews/a', { status: 'live', accepted: true, scheduledAt: 1, presence: {} }),
        lists: [],
    },
    sentOnce('interviews/a/signals/a', { kind: 'hello', from: 'one', to: '', body: '' }),
];
