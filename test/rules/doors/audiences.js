// Rows for the usual audiences. Each takes the row's input, and anything else that it says.
const audience = (gate) => (input, more) => ({ ...gate, input, ...more });

export const anyone = audience({ who: 'anyone' });
export const member = audience({ who: 'member' });
export const evenSuspended = audience({ who: 'member', whileSuspended: true });
export const seeker = audience({ who: 'seeker' });
export const verifiedSeeker = audience({ who: 'seeker', verified: true });
export const employer = audience({ who: 'employer' });
export const verifiedEmployer = audience({ who: 'employer', verified: true });
export const operator = audience({ who: 'operator' });

export const LAST = { ends: true };
