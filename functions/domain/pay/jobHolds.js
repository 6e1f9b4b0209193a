// Wages held for jobs, and what a payslip or an advance draws on them. Draws are { jobId: fen }.
import { daysBetween, earlierOf, laterOf } from '../dates.js';
import { sumOf, sumsOf } from '../numbers.js';
import { within } from './spans.js';

// An employer chooses a job's id, which may be the name of something that every object has.
const fenFor = (jobId, byJob) => (Number.isInteger(byJob?.[jobId]) ? byJob[jobId] : 0);

// Each is a cover (see wageBill.js) with its `jobId`, `jobTitle`, `amountFen` and `leftFen`.
export const holdsOf = (wallet) => wallet?.jobHolds ?? [];

export const holdFor = (wallet, jobId) => holdsOf(wallet).find((hold) => hold.jobId === jobId);

export const heldForJobs = (wallet) => sumOf(holdsOf(wallet), ({ leftFen }) => leftFen);

const workByJob = (crew, earnings) =>
    sumsOf(
        earnings.map(({ employmentId, amountFen }) => [
            crew.terms.find((terms) => terms.employmentId === employmentId).jobId,
            amountFen,
        ]),
    );

// A worker draws only one place's share of their own days so far, or an employer could empty the hold
// through one friend's contract.
const shareLeftFor = (crew, { jobId, dayFen, firstDate, lastDate }, today) => {
    const engaged = crew.terms
        .filter((terms) => terms.jobId === jobId && !terms.placeless)
        .map(({ startDate, placeFrom = startDate, endDate }) => ({
            first: laterOf(startDate, placeFrom),
            last: endDate,
        }));
    const spans = within(engaged, { first: firstDate, last: earlierOf(lastDate, today) });
    return (
        dayFen * sumOf(spans, ({ first, last }) => daysBetween(first, last) + 1) - fenFor(jobId, crew.drawn)
    );
};

// The most that these earnings may draw for each job. A job with no hold may yet get one.
export const drawableFor = (crew, earnings, holds, today) =>
    sumsOf(
        Object.entries(workByJob(crew, earnings)).map(([jobId, fen]) => {
            const hold = holds.find((held) => held.jobId === jobId);
            return [jobId, hold ? Math.max(0, Math.min(fen, shareLeftFor(crew, hold, today))) : fen];
        }),
    );

// Pays `amountFen` from the holds as far as `draws` ask and they reach, and the rest from the balance.
// Gives what is `drawn` on each, `fromBalanceFen`, and the `jobHolds` afterwards.
export const fundingOf = (wallet, amountFen, draws) => {
    let fromBalanceFen = amountFen;
    const drawn = [];
    const jobHolds = holdsOf(wallet).map((hold) => {
        const { jobId, jobTitle, leftFen } = hold;
        const fen = Math.min(fromBalanceFen, leftFen, fenFor(jobId, draws));
        fromBalanceFen -= fen;
        drawn.push({ jobId, jobTitle, amountFen: fen });
        return { ...hold, leftFen: leftFen - fen };
    });
    return { drawn: drawn.filter((draw) => draw.amountFen > 0), fromBalanceFen, jobHolds };
};

// What paying a worker `amountFen` draws, for these `earnings`.
export const drawsFor = ({ crew, earnings, amountFen }, holds, today) => {
    const drawable = drawableFor(crew, earnings, holds, today);
    const { drawn } = fundingOf({ jobHolds: holds }, amountFen, drawable);
    return sumsOf(drawn.map((draw) => [draw.jobId, draw.amountFen]));
};

export const crewChangesForDraws = (crew, draws) =>
    Object.keys(draws).length > 0 && { drawn: sumsOf([crew.drawn ?? {}, draws].flatMap(Object.entries)) };
