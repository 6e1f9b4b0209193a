// Reading an application or an interview as one of its parties, and changing an interview.
import { PARTY_FIELDS } from '../../domain/talk/parties.js';
import { readDoc, readOwnDoc } from '../core/documents.js';
import { withoutLocks } from '../core/withoutLocks.js';

export const interviewRef = (id, { db }) => db.doc(`interviews/${id}`);

export const applicationRef = (id, { db }) => db.doc(`applications/${id}`);

export const readAsParty = (reader, ref, { uid, role }) => readOwnDoc(reader, ref, uid, PARTY_FIELDS[role]);

// `change` gets the transaction and the interview, unless that has gone with an account.
export const changeInterview = (id, server, change) =>
    withoutLocks(server.db, async (transaction) => {
        const interview = await readDoc(transaction, interviewRef(id, server));
        return interview && change(transaction, interview);
    });

// The `run` of a call that changes the caller's own interview.
export const onOwnInterview =
    (change) =>
    async ({ input, caller }, server) => {
        await withoutLocks(server.db, async (transaction) => {
            const ref = interviewRef(input.interviewId, server);
            const interview = await readAsParty(transaction, ref, caller);
            await change({ transaction, ref, interview, input, role: caller.role }, server);
        });
        return {};
    };
