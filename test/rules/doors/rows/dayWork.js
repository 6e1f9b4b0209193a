import { employer, evenSuspended, member, seeker, verifiedEmployer, verifiedSeeker } from '../audiences.js';

const OWN_RECORD = seeker(undefined, { whileSuspended: true });

export default ({ job: { id: jobId }, signed: { id: contractId } }) => ({
    'dayWork.book': verifiedSeeker(),
    'dayWork.cancelBooking': member({ contractId }),
    'dayWork.makeCode': verifiedEmployer({ jobId }),
    'dayWork.stopCode': employer({ jobId }),
    'dayWork.inviteBack': verifiedEmployer({ jobId }),
    'dayWork.enterCode': seeker(),
    'dayWork.ownRecord': OWN_RECORD,
    'dayWork.showRecord': OWN_RECORD,
    'download proofOfWork': evenSuspended({ contractId, language: 'zh' }),
});
