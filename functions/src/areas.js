// The server's areas. Each is one callable function, so that few instances need to be warm, and may have:
//   calls      { action: definition }, see core/call.js
//   uploads    { action: definition }, whose `run` also gets the `bytes`
//   downloads  { action: definition }, whose `run` returns { type, body }: bytes or a stream
//   triggers   { name: { on: 'created' | 'written', document, run({ before, after, params }, server) } }
//   endpoints  { name: (request, response, server) }, for callers other than the app
//   sweeps     [async (server)], run every minute
//   runtime    the callable's memory and time-out, where the usual ones are too small
import accounts from './accounts/index.js';
import hiring from './hiring/index.js';
import dayWork from './dayWork/index.js';
import talk from './talk/index.js';
import contracts from './contracts/index.js';
import attendance from './attendance/index.js';
import payroll from './payroll/index.js';
import wallet from './wallet/index.js';
import paper from './paper/index.js';
import training from './training/index.js';
import alerts from './alerts/index.js';
import disputes from './disputes/index.js';
import operator from './operator/index.js';

export const areas = {
    accounts,
    hiring,
    dayWork,
    talk,
    contracts,
    attendance,
    payroll,
    wallet,
    paper,
    training,
    alerts,
    disputes,
    operator,
};
