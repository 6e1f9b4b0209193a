// A profile and an employer as they start.
export const blankProfile = ({ role, phone, language, createdAt }) => ({
    role,
    phone,
    language,
    createdAt,
    displayName: '',
    legalName: '',
    verifyStatus: 'none',
    rejectReason: null,
    idNumberHash: null,
    suspended: false,
    sessionEpoch: 0,
    photoConsentAt: null,
    locationConsentAt: null,
    // `findable` is null until the seeker has been asked.
    ...(role === 'seeker' && {
        city: null,
        trades: [],
        prefersFlexible: false,
        jobAlerts: true,
        findable: null,
    }),
});

export const blankEmployer = (ownerProfileId) => ({
    ownerProfileId,
    companyName: '',
    address: '',
    creditCode: '',
    verifyStatus: 'none',
    rejectReason: null,
    walletBalanceFen: 0,
    heldFen: 0,
    paidInFen: 0,
    paidOutFen: 0,
    returnedFen: 0,
});
