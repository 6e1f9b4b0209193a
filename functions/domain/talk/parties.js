// The two sides of an application, a conversation or an interview, by role.
export const ROLES = ['seeker', 'employer'];

export const PARTY_FIELDS = { seeker: 'seekerId', employer: 'employerId' };

export const otherRole = (role) => (role === 'seeker' ? 'employer' : 'seeker');

export const partyIdOf = (record, role) => record[PARTY_FIELDS[role]];

export const partyNameOf = (record, role) => (role === 'seeker' ? record.seekerName : record.companyName);

// A block holds between two people, whichever job they talk about.
export const blockIdOf = ({ employerId, seekerId }) => `${employerId}_${seekerId}`;

// What a conversation and an interview copy from their application.
export const subjectOf = ({ seekerId, employerId, seekerName, companyName, jobTitle }) => ({
    seekerId,
    employerId,
    seekerName,
    companyName,
    jobTitle,
});
