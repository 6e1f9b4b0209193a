// What a person and a company each send to be verified, and when they may.
export const PHOTO_SLOTS = { person: ['front', 'back'], company: ['licence'] };

// Enough to read the small print of a licence, and light on a bad signal.
export const PHOTO_SIZE = { longestPx: 2000, quality: 0.8 };

export const kindOfSlot = (slot) => (PHOTO_SLOTS.person.includes(slot) ? 'person' : 'company');

// `subject` is a profile or an employer.
export const maySubmit = (subject) => ['none', 'rejected'].includes(subject.verifyStatus);

// One status for the whole account: whichever part most needs its owner.
export const overallStatus = ({ profile, employer }) =>
    ['rejected', 'none', 'pending', 'verified'].find((status) =>
        [profile, employer].some((subject) => subject?.verifyStatus === status),
    );
