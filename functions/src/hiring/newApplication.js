// What applying and booking have in common.
import { FieldValue } from 'firebase-admin/firestore';
import { chinaDate } from '../../domain/dates.js';
import { personCardOf } from '../../domain/jobs/applications.js';
import { takesApplications } from '../../domain/jobs/places.js';
import { refuse } from '../../domain/refusal.js';
import { searchTermsOf } from '../../domain/searchTerms.js';
import { readDoc } from '../core/documents.js';

export const isEmployerActive = async ({ employerId }, { db }) => {
    const owner = await readDoc(db, db.doc(`profiles/${employerId}`));
    return Boolean(owner) && !owner.suspended;
};

export const checkJobOpen = async (job, server) => {
    if (!job || job.status === 'draft') {
        refuse('not-found');
    }
    const open =
        takesApplications(job, chinaDate(server.clock.now())) && (await isEmployerActive(job, server));
    return open ? job : refuse('job-not-open');
};

export const readOpenJob = async (reader, jobId, server) =>
    checkJobOpen(await readDoc(reader, server.db.doc(`jobs/${jobId}`)), server);

export const newApplication = (job, seeker, { clock }) => ({
    jobId: job.id,
    jobTitle: job.title,
    seekerName: seeker.legalName,
    nameTerms: searchTermsOf(seeker.legalName),
    seekerId: seeker.id,
    employerId: job.employerId,
    companyName: job.companyName,
    payType: job.payType,
    payFen: job.payFen,
    card: personCardOf(seeker),
    status: 'applied',
    vacancy: 'open',
    contractId: null,
    appliedAt: clock.now(),
    updatedAt: clock.now(),
});

export const notePayType = (transaction, { payType }, seeker, { db }) => {
    if (!seeker.appliedPayTypes?.includes(payType)) {
        transaction.update(db.doc(`profiles/${seeker.id}`), {
            appliedPayTypes: FieldValue.arrayUnion(payType),
        });
    }
};
