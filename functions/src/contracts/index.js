// Contracts and employments.
import { endEmployment } from './endEmployment.js';
import { previewNewTerms, sendNewTerms } from './newTerms.js';
import { previewOffer, send } from './send.js';
import { sign } from './sign.js';
import { signature } from './signedContract.js';
import { lapseOffers, retireEmployments } from './sweeps.js';
import { decline, voidContract } from './turnDown.js';

export default {
    calls: {
        previewOffer,
        send,
        previewNewTerms,
        sendNewTerms,
        sign,
        signature,
        decline,
        void: voidContract,
        endEmployment,
    },
    sweeps: [lapseOffers, retireEmployments],
};
