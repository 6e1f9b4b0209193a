// How well a job and a seeker suit each other. Recency is worth less than a point, so it only orders equal scores.
import { sumOf } from '../numbers.js';
import { isVerified } from '../verified.js';

const POINTS = { payType: 2, flexible: 1, trade: 0, city: 3 };
const MATCHING_SCORE = 4;

export const reasonsFor = (job, { city, trades = [], appliedPayTypes = [], prefersFlexible }) => {
    const holds = {
        payType: appliedPayTypes.includes(job.payType),
        flexible: prefersFlexible && job.flexible,
        trade: trades.includes(job.trade),
        city: job.city === city,
    };
    return Object.keys(POINTS).filter((reason) => holds[reason]);
};

export const scoreOf = (job, seeker) => sumOf(reasonsFor(job, seeker), (reason) => POINTS[reason]);

// Whether the pair is worth an alert, in either direction.
export const isMatch = (job, seeker) =>
    job.city === seeker.city &&
    (!seeker.trades?.length || seeker.trades.includes(job.trade) || scoreOf(job, seeker) >= MATCHING_SCORE);

// Job alerts are on until they are switched off; being found is off until it is chosen.
export const wantsJobAlerts = (profile) => profile.jobAlerts !== false && !profile.suspended;

export const isFindable = (profile) =>
    Boolean(profile?.findable && profile.city) && isVerified(profile) && !profile.suspended;

export const isFindableFor = (job, profile) => isFindable(profile) && profile.city === job.city;
