import { employer, LAST, seeker, verifiedEmployer, verifiedSeeker } from '../audiences.js';

export default ({ job: { id: jobId }, applicationId, workerId }) => ({
    'hiring.apply': verifiedSeeker(),
    'hiring.withdraw': seeker({ applicationId }, LAST),
    'hiring.reject': employer({ applicationIds: [applicationId] }, LAST),
    'hiring.suggestPeople': verifiedEmployer({ jobId, limit: 10 }),
    'hiring.inviteToApply': verifiedEmployer({ jobId, seekerId: workerId }),
});
