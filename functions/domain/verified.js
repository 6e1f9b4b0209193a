// A verified employer has both the owner and the company verified.
export const isVerified = (profile, employer) =>
    profile?.verifyStatus === 'verified' &&
    (profile.role !== 'employer' || employer?.verifyStatus === 'verified');
