import { changeNumber } from './changeNumber.js';
import { chooseRole } from './chooseRole.js';
import { deleteAccount, deletionObstacles } from './data/deleteAccount.js';
import { finishErasures } from './data/erase.js';
import { exportData } from './data/exportData.js';
import { clearOldExports } from './data/exportParts.js';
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
        deletionObstacles,
        deleteAccount,
    },
    uploads: { verificationPhoto: uploadPhoto },
    downloads: { myData: exportData },
    sweeps: [finishErasures, clearOldExports],
};
