// An employer turns down one application or many. Those who signed or withdrew meanwhile are left as they are.
import { UNDECIDED } from '../../domain/jobs/applications.js';
import { refuse } from '../../domain/refusal.js';
import { rejectSchema } from '../../domain/schemas/jobs.js';
import { addAlert } from '../alerts/addAlert.js';
import { readDocs } from '../core/documents.js';
import { endApplication } from './endApplication.js';

export const reject = {
    who: 'employer',
    input: rejectSchema,
    run: ({ input: { applicationIds, reason }, caller }, server) =>
        server.db.runTransaction(async (transaction) => {
            const refs = [...new Set(applicationIds)].map((id) => server.db.doc(`applications/${id}`));
            const applications = await readDocs(transaction, refs);
            if (applications.some((application) => application?.employerId !== caller.uid)) {
                refuse('not-found');
            }
            const hiredCount = applications.filter(({ status }) => status === 'hired').length;
            if (hiredCount === applications.length) {
                refuse('application-hired');
            }
            for (const application of applications.filter(({ status }) => UNDECIDED.includes(status))) {
                const { id, seekerId, jobId, jobTitle, companyName } = application;
                endApplication(
                    transaction,
                    application,
                    { status: 'rejected', rejectReason: reason },
                    server,
                );
                const params = { jobId, jobTitle, companyName };
                addAlert(
                    transaction,
                    { to: seekerId, kind: 'application-rejected', key: id, params },
                    server,
                );
            }
            return { hiredCount };
        }),
};
