// Signing in, and the account itself.
import { changeDoc, serverCall } from './calls.service.js';
import { sharedDownload } from './files.service.js';
import { endSession, startSession } from './session.service.js';
import { answerOf } from './sources.service.js';

export const sendSignInCode = serverCall('accounts.sendCode');
export const sendOwnCode = serverCall('accounts.sendOwnCode');
export const sendNewNumberCode = serverCall('accounts.sendNewNumberCode');
export const chooseRole = serverCall('accounts.chooseRole');
export const changeNumber = serverCall('accounts.changeNumber');
export const exportMyData = sharedDownload('myData', 'application/zip');

export const signInWithCode = async (attempt, context) =>
    startSession(await serverCall('accounts.signIn')(attempt, context), context);

export const deletionObstacles = answerOf('accounts.deletionObstacles', {}, { stored: false });

export const deleteAccount = async (confirmation, context) => {
    await serverCall('accounts.deleteAccount')(confirmation, context);
    await endSession(null, context);
};

export const changeProfile = (changes, context) => changeDoc(`profiles/${context.uid}`, changes, context);
