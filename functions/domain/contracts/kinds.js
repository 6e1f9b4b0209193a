// The kinds of contract, and how each may pay. The first pay type and cycle of each are its usual ones.
export const PAY_CYCLES = ['month', 'week', 'day'];

export const CONTRACT_KINDS = {
    'fixed-term': { payTypes: ['monthly', 'daily', 'hourly'], payCycles: PAY_CYCLES },
    // Part-time wages may wait no longer than 15 days.
    'part-time': { payTypes: ['hourly'], payCycles: ['week', 'day'] },
    'short-term': { payTypes: ['daily', 'hourly'], payCycles: ['day', 'week', 'month'] },
    'piece-work': { payTypes: ['piece'], payCycles: PAY_CYCLES },
};

const USUAL_KINDS = {
    steady: { monthly: 'fixed-term', daily: 'fixed-term', hourly: 'fixed-term', piece: 'piece-work' },
    flexible: { monthly: 'fixed-term', daily: 'short-term', hourly: 'short-term', piece: 'piece-work' },
};

export const usualKindFor = ({ payType, flexible }) => USUAL_KINDS[flexible ? 'flexible' : 'steady'][payType];

export const hasPayMonth = ({ payType, payCycle }) => payType === 'monthly' || payCycle === 'month';
