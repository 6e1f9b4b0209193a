// The operator's calls, and the sources that the pages read.
import { MOST_LISTED } from '@gongdao/functions/domain/schemas/operator.js';
import { serverCall } from '../src/services/calls.service.js';
import { downloadFile } from '../src/services/files.service.js';
import { endSession, startSession } from '../src/services/session.service.js';
import { fetched } from '../src/services/sources.service.js';
import { desktop } from './desktop.js';

// Once the session has ended or the role is gone, the page shows nothing more.
const operatorCall = (action) => (input, context) =>
    serverCall(`operator.${action}`)(input, context).catch(async (refusal) => {
        if (['signed-out', 'forbidden'].includes(refusal.reason)) {
            await endSession(null, context);
        }
        throw refusal;
    });

const answerTo = (action) => (input) =>
    fetched(
        [action, input],
        ({ backend, limit }) =>
            operatorCall(action)({ ...input, limit: Math.min(limit, MOST_LISTED) }, { backend }),
        { stored: false },
    );

export const sendPasscode = operatorCall('sendPasscode');
export const signInWithPasscode = async (attempt, context) =>
    startSession(await operatorCall('signIn')(attempt, context), context);

export const decidePerson = operatorCall('decidePerson');
export const decideCompany = operatorCall('decideCompany');
export const askParties = operatorCall('askParties');
export const settleDispute = operatorCall('settleDispute');
export const setSuspension = operatorCall('setSuspension');
export const setTakedown = operatorCall('setTakedown');
export const rebindNumber = operatorCall('rebindNumber');
export const recordBankTopUp = operatorCall('recordBankTopUp');
export const recordReturn = operatorCall('recordReturn');
export const closePayout = operatorCall('closePayout');
export const resumePayout = operatorCall('resumePayout');

export const waitingWork = answerTo('waiting')();
export const waitingVerifications = answerTo('waitingVerifications');
export const disputeQueue = answerTo('disputes');
export const disputeWithEvidence = answerTo('dispute');
export const accountsFound = answerTo('findAccounts');
export const accountRecord = answerTo('account');
export const stuckPayouts = answerTo('stuckPayouts');
export const reconciliations = answerTo('reconciliations')();
export const findingsOn = answerTo('findings');
export const auditPage = answerTo('auditLog');

export const verificationPhoto = ({ uid, slot, submissionId }) =>
    fetched(
        ['photo', uid, slot, submissionId],
        ({ backend }) =>
            downloadFile('verificationPhoto', { input: { uid, slot } }, { backend, device: desktop }),
        { stored: false, unchanging: true },
    );
