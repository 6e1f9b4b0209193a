// A seeker takes back an application, at any time before signing.
import { UNDECIDED } from '../../domain/jobs/applications.js';
import { refuse } from '../../domain/refusal.js';
import { withdrawSchema } from '../../domain/schemas/jobs.js';
import { addAlert } from '../alerts/addAlert.js';
import { readOwnDoc } from '../core/documents.js';
import { endApplication } from './endApplication.js';

export const withdraw = {
    who: 'seeker',
    input: withdrawSchema,
    run: ({ input: { applicationId }, caller }, server) =>
        server.db.runTransaction(async (transaction) => {
            const ref = server.db.doc(`applications/${applicationId}`);
            const application = await readOwnDoc(transaction, ref, caller.uid, 'seekerId');
            const { status, employerId, jobId, jobTitle, seekerName } = application;
            if (status === 'hired') {
                refuse('application-hired');
            }
            if (!UNDECIDED.includes(status)) {
                return {};
            }
            endApplication(transaction, application, { status: 'withdrawn' }, server);
            // An employer who has not answered yet was not counting on this person.
            if (status !== 'applied') {
                const params = { applicationId, jobId, jobTitle, seekerName };
                addAlert(
                    transaction,
                    {
                        to: employerId,
                        kind: 'application-withdrawn',
                        key: applicationId,
                        params,
                        naming: caller.uid,
                    },
                    server,
                );
            }
            return {};
        }),
};
