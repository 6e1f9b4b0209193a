// Tells those who wait that a job has closed, filled, is over or was taken down. Their applications stay,
// in case a place opens again.
import { chinaDate } from '../../domain/dates.js';
import { applicationStandingOf, UNDECIDED, VACANCIES, vacancyOf } from '../../domain/jobs/applications.js';
import { addAlert, dropAlert } from '../alerts/addAlert.js';
import { readDoc } from '../core/documents.js';
import { jobInAlerts } from './jobInAlerts.js';

const PAGE = 200;

// The job is read afresh, since triggers can come out of order. Resolves to how many were told.
const tellPage = (jobId, server) =>
    server.db.runTransaction(async (transaction) => {
        const job = await readDoc(transaction, server.db.doc(`jobs/${jobId}`));
        if (!job) {
            return 0;
        }
        const vacancy = vacancyOf(job, chinaDate(server.clock.now()));
        const untold = await transaction.get(
            server.db
                .collection('applications')
                .where('jobId', '==', jobId)
                .where('status', 'in', UNDECIDED)
                .where(
                    'vacancy',
                    'in',
                    VACANCIES.filter((other) => other !== vacancy),
                )
                .limit(PAGE),
        );
        const params = jobInAlerts(job);
        for (const application of untold.docs) {
            const { seekerId, status, vacancy: told } = application.data();
            const alertOf = (news) => ({ to: seekerId, kind: `job-${news}`, key: jobId, params });
            transaction.update(application.ref, { vacancy });
            if (told !== 'open') {
                dropAlert(transaction, alertOf(told), server);
            }
            // A full or past job that is given places or dates is closed only until it is reopened.
            const isNews = vacancy !== 'closed' || told === 'open';
            if (isNews && applicationStandingOf({ status, vacancy }) === vacancy) {
                addAlert(transaction, alertOf(vacancy), server);
            }
        }
        return untold.size;
    });

export const tellApplicants = async (jobId, server) => {
    if ((await tellPage(jobId, server)) === PAGE) {
        await tellApplicants(jobId, server);
    }
};
