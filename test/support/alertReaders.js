// The kinds of alert that only one role gets. Every other kind must open a screen for both.
const ONLY = {
    seeker: `job-match job-invitation job-closed job-filled job-over job-removed application-rejected sites-changed
        payout-account-changed course-assigned course-extended course-reminder shift-soon invited-back`,
    employer: `seeker-match application-received application-withdrawn run-paid run-failed run-stopped
        topped-up money-returned job-taken-down job-restored pay-needs-you hold-returned
        payday-soon wages-overdue`,
};

const ROLES = Object.keys(ONLY);

export const readersOf = (kind) => {
    const only = ROLES.filter((role) => ONLY[role].split(/\s+/).includes(kind));
    return only.length > 0 ? only : ROLES;
};
