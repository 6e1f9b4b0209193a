// What an employer can switch on for a job.
export const NO_OPTIONS = { siteId: null, instantBooking: false, payAtCheckOut: false, unlisted: false };

export const canPayAtCheckOut = ({ payType }) => ['hourly', 'daily'].includes(payType);

// The editor hides a switch that does not suit the job, so one that was left on counts as off.
export const optionsOf = (job) => ({
    siteId: job.siteId ?? null,
    instantBooking: Boolean(job.instantBooking && job.flexible),
    payAtCheckOut: Boolean(job.payAtCheckOut && canPayAtCheckOut(job)),
    unlisted: Boolean(job.unlisted),
});
