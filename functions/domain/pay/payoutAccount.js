// Where a worker's wages go, and why they may not arrive.
export const PAYOUT_CHANNELS = ['alipay', 'wechat'];

export const PROVIDER_FAILURES = ['no-account', 'name-mismatch', 'account-limit', 'declined'];

// The failure of a payout that its employer has stopped, in order to pay it another way.
export const STOPPED = 'stopped';

// How a payslip's payout is shown. A net of zero is settled without any money arriving.
export const payoutStateOf = ({ netFen, paidOutside, payoutStatus }) =>
    (netFen === 0 && 'settled') || (paidOutside && 'outside') || payoutStatus;

// Until a worker chooses otherwise, the Alipay wallet of the sign-in number.
export const payoutAccountOf = (profile) =>
    profile.payoutAccount ?? { channel: 'alipay', phone: profile.phone };

// As much of an account as the employer may see.
export const maskedAccountOf = ({ channel, phone }) => ({ channel, ending: phone.slice(-4) });
