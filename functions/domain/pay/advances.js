// Where an advance stands.

export const stillOwedOf = ({ status, amountFen, deductedFen, writtenOffFen }) =>
    ['requested', 'rejected'].includes(status) ? 0 : amountFen - deductedFen - writtenOffFen;

// An approved advance is repaid only once it has both arrived and been wholly deducted.
export const approvedStatusOf = ({ payoutStatus, amountFen, deductedFen }) => {
    if (payoutStatus !== 'paid') {
        return 'approved';
    }
    return deductedFen === amountFen ? 'repaid' : 'paid';
};

// The status, or what people need to hear instead: cancelled, failed or written-off.
export const advanceStateOf = ({ status, cancelled, payoutStatus, paidOutside, writtenOffFen }) => {
    if (cancelled) {
        return 'cancelled';
    }
    if (payoutStatus === 'failed') {
        return 'failed';
    }
    if (writtenOffFen > 0) {
        return 'written-off';
    }
    return paidOutside && status === 'paid' ? 'outside' : status;
};

export const canWriteOff = (advance, crew, today) => stillOwedOf(advance) > 0 && crew.lastDate < today;
