// A pass lets one seeker take one job's contract at once. It comes of a code or an invitation back.
import { applicationIdOf } from '../../domain/jobs/applications.js';
import { readDocs } from '../core/documents.js';

export const passRefOf = (jobId, seekerId, { db }) => db.doc(`jobPasses/${applicationIdOf(jobId, seekerId)}`);

export const codeRefOf = (jobId, { db }) => db.doc(`crewCodes/${jobId}`);

export const newPass = ({ job, seekerId, code = null }, { clock }) => ({
    jobId: job.id,
    seekerId,
    employerId: job.employerId,
    jobTitle: job.title,
    companyName: job.companyName,
    code,
    createdAt: clock.now(),
});

// A pass from a code lasts only as long as that code.
export const holdsPass = async (jobId, seekerId, server) => {
    const [pass, shared] = await readDocs(server.db, [
        passRefOf(jobId, seekerId, server),
        codeRefOf(jobId, server),
    ]);
    return Boolean(pass) && (pass.code === null || pass.code === shared?.code);
};
