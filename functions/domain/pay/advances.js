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
export const advanceStateOf = ({ status, cancelled, payoutStatus, writtenOffFen }) => {
    if (cancelled) {
        return 'cancelled';
    }
    if (payoutStatus === 'failed') {
        return 'failed';
    }
    return writtenOffFen > 0 ? 'written-off' : status;
};

export const canWriteOff = (advance, crew, today) => stillOwedOf(advance) > 0 && crew.lastDate < today;
