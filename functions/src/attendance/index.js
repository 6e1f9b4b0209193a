import addShift from './addShift.js';
import addTallies from './addTallies.js';
import askCorrection from './askCorrection.js';
import assignSites from './assignSites.js';
import assignWorkers from './assignWorkers.js';
import correctShift from './correctShift.js';
import mendTally from './mendTally.js';
import punch from './punch.js';
import replyToRequest from './replyToRequest.js';
import review from './review.js';

export default {
    calls: {
        punch,
        askCorrection,
        review,
        correctShift,
        addShift,
        replyToRequest,
        addTallies,
        mendTally,
        assignSites,
        assignWorkers,
    },
};
