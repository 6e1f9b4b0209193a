// Every collection that holds someone's data, for export and deletion. Under a role stands the field
// that names such a user. `stays` marks what the other party keeps after a deletion.
// Collections under a profile need no line.
const BOTH = { seeker: 'workerId', employer: 'employerId' };
const APPLYING = { seeker: 'seekerId', employer: 'employerId' };

export const HOLDINGS = {
    verifications: { seeker: 'uid', employer: 'uid' },
    jobs: { employer: 'employerId' },
    applications: APPLYING,
    jobInvitations: APPLYING,
    crewCodes: { employer: 'employerId' },
    jobPasses: APPLYING,
    conversations: APPLYING,
    // These lie under the conversations, and are erased with them.
    messages: { seeker: 'senderId', employer: 'senderId', nested: true },
    interviews: APPLYING,
    blocks: APPLYING,
    contracts: { ...BOTH, stays: true },
    employments: { ...BOTH, stays: true },
    crew: { ...BOTH, stays: true },
    sites: { employer: 'employerId', stays: true },
    attendance: { seeker: 'workerId', stays: true },
    timesheets: { seeker: 'workerId', stays: true },
    payrollRuns: { employer: 'employerId', stays: true },
    payslips: { seeker: 'workerId', stays: true },
    advances: { ...BOTH, stays: true },
    topUps: { employer: 'employerId', stays: true },
    wagesDue: { employer: 'employerId' },
    holdReturns: { employer: 'employerId' },
    disputes: { ...BOTH, stays: true },
    courses: { employer: 'employerId' },
    lessons: { employer: 'employerId' },
    lessonUploads: { employer: 'employerId' },
    courseAudiences: { employer: 'employerId' },
    courseAssignments: BOTH,
    progress: BOTH,
};

// Folders on the volume that have a subfolder for each user. `exported` ones hold files only.
export const FOLDERS = {
    'id-photos': { exported: true },
    signatures: { exported: true, stays: true },
    lessons: {},
    exports: {},
};

// Resolves to [{ path, query, stays }].
export const holdingsOf = async ({ id: uid, role }, db) => {
    const underProfile = await db.doc(`profiles/${uid}`).listCollections();
    const ledger = db.collection(`employers/${uid}/ledger`);
    const listed = Object.entries(HOLDINGS).filter(([, holding]) => holding[role]);
    return [
        ...listed.map(([path, { [role]: field, stays, nested }]) => ({
            path,
            stays,
            query: (nested ? db.collectionGroup(path) : db.collection(path)).where(field, '==', uid),
        })),
        ...underProfile.map((query) => ({ path: query.path, query })),
        { path: ledger.path, query: ledger, stays: true },
    ];
};
