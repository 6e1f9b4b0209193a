import { decideCompany, decidePerson } from './decideVerification.js';
import { rebindNumber } from './rebindNumber.js';
import { verificationPhoto, waitingVerifications } from './verificationQueue.js';

export default {
    calls: { waitingVerifications, decidePerson, decideCompany, rebindNumber },
    downloads: { verificationPhoto },
};
