// How each kind of ledger entry moves an employer's wallet.
export const WALLET_FIELDS = ['walletBalanceFen', 'heldFen', 'paidInFen', 'paidOutFen', 'returnedFen'];

export const MOVES = {
    'top-up': { paidInFen: 1, walletBalanceFen: 1 },
    'bank-top-up': { paidInFen: 1, walletBalanceFen: 1 },
    return: { walletBalanceFen: -1, returnedFen: 1 },
    hold: { walletBalanceFen: -1, heldFen: 1 },
    'job-hold': { walletBalanceFen: -1, heldFen: 1 },
    // What was held for a job is from then on held for a run or an advance.
    'job-draw': {},
    'job-return': { heldFen: -1, walletBalanceFen: 1 },
    payout: { heldFen: -1, paidOutFen: 1 },
    'paid-outside': { heldFen: -1, walletBalanceFen: 1 },
};

export const changeOf = ({ kind, amountFen }, field) => (MOVES[kind][field] ?? 0) * amountFen;

// Zero in a sound wallet: paid in − returned = balance + held + paid out.
export const imbalanceOf = ({ paidInFen, returnedFen, walletBalanceFen, heldFen, paidOutFen }) =>
    paidInFen - returnedFen - walletBalanceFen - heldFen - paidOutFen;
