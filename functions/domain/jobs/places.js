// A job's places, and whether it still takes people.
export const isFull = (job) => job.hiredCount >= job.headcount;

export const placesLeft = (job) => Math.max(0, job.headcount - job.hiredCount);

// An open offer keeps its place, so the headcount can never go below this.
export const placesTaken = (job) => job.hiredCount + job.offeredCount;

export const isOver = (job, today) => Boolean(job.lastDate) && job.lastDate < today;

export const takesApplications = (job, today) =>
    job.status === 'open' && !job.takenDown && !isFull(job) && !isOver(job, today);

// What people are told of a job: its status, or what keeps it from being open.
export const jobStandingOf = (job, today) => {
    if (job.takenDown) {
        return 'removed';
    }
    if (isFull(job)) {
        return 'filled';
    }
    return isOver(job, today) ? 'over' : job.status;
};
