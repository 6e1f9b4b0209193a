import { account, setSuspension, setTakedown } from './accounts.js';
import { auditLog } from './auditLog.js';
import { decideCompany, decidePerson } from './decideVerification.js';
import { askParties, dispute, disputes, settleDispute } from './disputes.js';
import { findAccounts } from './findAccounts.js';
import { mailNews } from './mail/mailNews.js';
import {
    closePayout,
    findings,
    reconciliations,
    recordBankTopUp,
    recordReturn,
    resumePayout,
    stuckPayouts,
} from './money.js';
import { sendPasscode, signIn } from './passcodes.js';
import { rebindNumber } from './rebindNumber.js';
import { servePage } from './servePage.js';
import { verificationPhoto, waitingVerifications } from './verificationQueue.js';
import { waiting } from './waiting.js';

export default {
    calls: {
        sendPasscode,
        signIn,
        waiting,
        waitingVerifications,
        decidePerson,
        decideCompany,
        disputes,
        dispute,
        askParties,
        settleDispute,
        findAccounts,
        account,
        setSuspension,
        setTakedown,
        rebindNumber,
        recordBankTopUp,
        recordReturn,
        stuckPayouts,
        closePayout,
        resumePayout,
        reconciliations,
        findings,
        auditLog,
    },
    downloads: { verificationPhoto },
    endpoints: { backoffice: servePage },
    sweeps: [mailNews],
};
