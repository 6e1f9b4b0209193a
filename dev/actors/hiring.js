// Posting and applying, as the app does them.
import { NO_OPTIONS } from '../../functions/domain/jobs/options.js';
import { parseInput } from '../../functions/domain/schemas/check.js';
import { jobSchema } from '../../functions/domain/schemas/jobs.js';
import { jobById, saveJob } from '../../src/services/jobs.service.js';
import { saveJobPreferences } from '../../src/services/matching.service.js';
import { SHENZHEN } from './places.js';

export const CITY = { shenzhen: '440300', dongguan: '441900', guangzhou: '440100' };

export const USUAL_JOB = {
    status: 'open',
    title: '仓库分拣员',
    description: '负责快递包裹的分拣和装车。包午餐，有人带，不需要经验。',
    trade: 'warehouse',
    city: CITY.shenzhen,
    address: '宝安区西乡街道宝源路 168 号',
    ...SHENZHEN,
    payType: 'daily',
    payFen: 20_000,
    headcount: 10,
    shiftStart: '08:00',
    shiftEnd: '17:00',
    flexible: false,
    ...NO_OPTIONS,
};

// Resolves to the job as it is stored, with its id. With a `jobId` among the fields it is an edit.
export const postJob = async (employer, fields) => {
    const { lat, lng, ...job } = { ...USUAL_JOB, ...fields };
    const { jobId } = await employer.act(saveJob, parseInput(jobSchema, { pin: { lat, lng }, ...job }));
    return employer.read(jobById(jobId));
};

export const apply = async (seeker, job) =>
    (await seeker.call('hiring.apply', { jobId: job.id })).applicationId;

// Any of city, trades, prefersFlexible, jobAlerts and findable. The city is Shenzhen unless it is named.
export const prefer = (seeker, preferences) =>
    seeker.act(saveJobPreferences, { city: CITY.shenzhen, ...preferences });
