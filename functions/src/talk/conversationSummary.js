// A conversation's row: its last line and each side's unread count. Both are worked out afresh from
// the messages, so a trigger that runs twice or out of order cannot miscount.
import { Timestamp } from 'firebase-admin/firestore';
import { markReadSchema } from '../../domain/schemas/talk.js';
import { otherRole, partyIdOf, partyNameOf, ROLES, subjectOf } from '../../domain/talk/parties.js';
import { tidyLine } from '../../domain/text.js';
import { addAlert, dropAlert } from '../alerts/addAlert.js';
import { readDocs, rowsOf } from '../core/documents.js';
import { withoutLocks } from '../core/withoutLocks.js';
import { applicationRef, readAsParty } from './records.js';

const PREVIEW_CHARS = 60;
// A badge shows no more than "99+".
const MOST_COUNTED = 100;

const lastLineOf = ({ senderId, kind, body }) => ({
    senderId,
    kind,
    preview: Array.from(tidyLine(body)).slice(0, PREVIEW_CHARS).join(''),
});

const countSince = async (messages, senderId, readAt) => {
    const later = messages
        .where('senderId', '==', senderId)
        .where('sentAt', '>=', Timestamp.fromMillis(readAt + 1));
    return (await later.limit(MOST_COUNTED).count().get()).data().count;
};

// A conversation has one alert for each side, which shows the latest line and goes once that is read.
const keepAlert = (transaction, { id, before, after, role }, server) => {
    const alert = { to: partyIdOf(after, role), kind: 'message-received', key: id };
    const { senderId, kind, preview } = after.lastLine;
    const [had, has] = [before?.unread[role] ?? 0, after.unread[role]];
    if (has > had && kind === 'text' && senderId !== alert.to) {
        const params = { applicationId: id, name: partyNameOf(after, otherRole(role)), preview };
        addAlert(transaction, { ...alert, params, naming: senderId }, server);
    } else if (had > 0 && has === 0) {
        dropAlert(transaction, alert, server);
    }
};

const summarise = (id, server, reader) =>
    withoutLocks(server.db, async (transaction) => {
        const ref = server.db.doc(`conversations/${id}`);
        const messages = ref.collection('messages');
        const [application, before] = await readDocs(transaction, [applicationRef(id, server), ref]);
        const [last] = rowsOf(await messages.orderBy('sentAt', 'desc').limit(1).get());
        if (!application || !last) {
            return;
        }
        const lastAt = last.sentAt.toMillis();
        const readAt = { seeker: 0, employer: 0, ...before?.readAt };
        if (reader) {
            readAt[reader.role] = Math.max(readAt[reader.role], Math.min(reader.upTo, lastAt));
        }
        const [seeker, employer] = await Promise.all([
            countSince(messages, application.employerId, readAt.seeker),
            countSince(messages, application.seekerId, readAt.employer),
        ]);
        const after = {
            ...subjectOf(application),
            lastLine: lastLineOf(last),
            lastAt,
            readAt,
            unread: { seeker, employer },
        };
        transaction.set(ref, after);
        ROLES.forEach((role) => keepAlert(transaction, { id, before, after, role }, server));
    });

export const messageSent = {
    on: 'created',
    document: 'conversations/{conversationId}/messages/{messageId}',
    run: ({ params }, server) => summarise(params.conversationId, server),
};

// `upTo` is the time of the newest message on the caller's screen.
export const markRead = {
    who: 'member',
    whileSuspended: true,
    input: markReadSchema,
    async run({ input: { applicationId, upTo }, caller }, server) {
        await readAsParty(server.db, applicationRef(applicationId, server), caller);
        await summarise(applicationId, server, { role: caller.role, upTo });
        return {};
    },
};
