// Every string, by topic. A topic's `refusals` and `alertKinds` join those of the others.
import commonEn from './en/common.js';
import accountEn from './en/account.js';
import jobsEn from './en/jobs.js';
import dayWorkEn from './en/dayWork.js';
import alertsEn from './en/alerts.js';
import homeEn from './en/home.js';
import talkEn from './en/talk.js';
import contractsEn from './en/contracts.js';
import sitesEn from './en/sites.js';
import checkInEn from './en/checkIn.js';
import attendanceEn from './en/attendance.js';
import payrollEn from './en/payroll.js';
import walletEn from './en/wallet.js';
import wagesEn from './en/wages.js';
import trainingEn from './en/training.js';
import disputesEn from './en/disputes.js';
import commonZh from './zh/common.js';
import accountZh from './zh/account.js';
import jobsZh from './zh/jobs.js';
import dayWorkZh from './zh/dayWork.js';
import alertsZh from './zh/alerts.js';
import homeZh from './zh/home.js';
import talkZh from './zh/talk.js';
import contractsZh from './zh/contracts.js';
import sitesZh from './zh/sites.js';
import checkInZh from './zh/checkIn.js';
import attendanceZh from './zh/attendance.js';
import payrollZh from './zh/payroll.js';
import walletZh from './zh/wallet.js';
import wagesZh from './zh/wages.js';
import trainingZh from './zh/training.js';
import disputesZh from './zh/disputes.js';

const TOPICS = {
    common: { zh: commonZh, en: commonEn },
    account: { zh: accountZh, en: accountEn },
    jobs: { zh: jobsZh, en: jobsEn },
    dayWork: { zh: dayWorkZh, en: dayWorkEn },
    alerts: { zh: alertsZh, en: alertsEn },
    home: { zh: homeZh, en: homeEn },
    talk: { zh: talkZh, en: talkEn },
    contracts: { zh: contractsZh, en: contractsEn },
    sites: { zh: sitesZh, en: sitesEn },
    checkIn: { zh: checkInZh, en: checkInEn },
    attendance: { zh: attendanceZh, en: attendanceEn },
    payroll: { zh: payrollZh, en: payrollEn },
    wallet: { zh: walletZh, en: walletEn },
    wages: { zh: wagesZh, en: wagesEn },
    training: { zh: trainingZh, en: trainingEn },
    disputes: { zh: disputesZh, en: disputesEn },
};

const gather = (language) => {
    const all = { refusals: {}, alertKinds: {} };
    for (const [name, topic] of Object.entries(TOPICS)) {
        const { refusals, alertKinds, ...own } = topic[language];
        Object.assign(all.refusals, refusals);
        Object.assign(all.alertKinds, alertKinds);
        all[name] = own;
    }
    return all;
};

export const STRINGS = { zh: gather('zh'), en: gather('en') };
