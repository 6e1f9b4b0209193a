import { changeNumber } from './changeNumber.js';
import { chooseRole } from './chooseRole.js';
import { sendCode, sendNewNumberCode, sendOwnCode } from './sendCodes.js';
import { signIn } from './signIn.js';
import { submitCompany, submitPerson } from './verification/submit.js';
import { uploadPhoto } from './verification/uploadPhoto.js';

export default {
    calls: {
        sendCode,
        signIn,
        chooseRole,
        submitPerson,
        submitCompany,
        sendOwnCode,
        sendNewNumberCode,
        changeNumber,
    },
    uploads: { verificationPhoto: uploadPhoto },
};
