// What an alert to a seeker says of a job.
export const jobInAlerts = ({ id, title, companyName, payType, payFen }) => ({
    jobId: id,
    jobTitle: title,
    companyName,
    pay: { payType, payFen },
});
