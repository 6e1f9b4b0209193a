import { verifiedEmployer } from '../audiences.js';

export default ({ job }) => ({
    'wallet.holdWages': verifiedEmployer({ jobId: job.id, agreedFen: 0 }),
    'wallet.returnHeldWages': verifiedEmployer({ jobId: job.id }),
});
