// Every screen, by topic. A topic lists its routes under who may open them: signedOut, newcomer (no
// role yet), tabs (the worker's), worker, employer or shared. A route is
//   Name: { screen: () => NameScreen, title: 'its.string', icon, options }
// and has no header without a title. Under `alerts` a topic says what each of its alerts opens:
//   'contract-sent': ({ contractId }, role) => ['Contract', { contractId }]
import account from './account.js';
import home from './home.js';
import jobs from './jobs.js';
import dayWork from './dayWork.js';
import alerts from './alerts.js';
import talk from './talk.js';
import contracts from './contracts.js';
import sites from './sites.js';
import checkIn from './checkIn.js';
import attendance from './attendance.js';
import payroll from './payroll.js';
import wallet from './wallet.js';
import wages from './wages.js';
import training from './training.js';
import disputes from './disputes.js';

const TOPICS = [
    account,
    home,
    jobs,
    dayWork,
    alerts,
    talk,
    contracts,
    sites,
    checkIn,
    attendance,
    payroll,
    wallet,
    wages,
    training,
    disputes,
];

export const routesFor = (...groups) =>
    Object.assign({}, ...TOPICS.flatMap((topic) => groups.map((group) => topic[group])));
