import { SIGNATURE } from '../../../../dev/actors/signatures.js';
import {
    employer,
    evenSuspended,
    LAST,
    member,
    seeker,
    verifiedEmployer,
    verifiedSeeker,
} from '../audiences.js';

export default ({ job, applicationId, crewId, signed, offered: { id: contractId, docHash, values } }) => {
    const offer = { ...values, jobId: job.id, applicationIds: [applicationId] };
    return {
        'contracts.previewOffer': verifiedEmployer(offer),
        'contracts.send': verifiedEmployer(offer, LAST),
        'contracts.previewNewTerms': verifiedEmployer({ ...values, crewId }),
        'contracts.sendNewTerms': verifiedEmployer({ ...values, crewId }),
        'contracts.sign': verifiedSeeker({ contractId, docHash, signature: SIGNATURE }),
        'contracts.decline': seeker({ contractId, reason: '不合适' }),
        'contracts.void': employer({ contractId }),
        'contracts.signature': evenSuspended({ contractId: signed.id }),
        'contracts.endEmployment': member({ crewId, lastDate: '2027-03-20' }, LAST),
        'download contractPdf': evenSuspended({ contractId: signed.id }),
    };
};
