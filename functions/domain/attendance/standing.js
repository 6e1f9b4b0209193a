// Where a shift stands, which decides whether it earns. Attendance writes shifts and pay reads them.

// open: no check-out yet.   missed: closed by the server, earns once corrected.
// held: earns once approved. evidence: punches for time that the employer had entered already.
export const standingOf = (shift) => {
    if (shift.outAt === null) {
        return 'open';
    }
    if (shift.evidence) {
        return 'evidence';
    }
    if (shift.verdict) {
        return shift.verdict === 'approve' ? 'ok' : 'rejected';
    }
    if (shift.reasons.includes('missed-out')) {
        return 'missed';
    }
    if (shift.held) {
        return 'held';
    }
    return shift.reasons.length > 0 ? 'suspect' : 'ok';
};

export const awaitsReview = (shift) =>
    !shift.payslipId && ['suspect', 'held', 'missed'].includes(standingOf(shift));
