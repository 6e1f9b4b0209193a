// Changing where wages go.
import { PAYOUT_CHANNELS } from '../pay/payoutAccount.js';
import { idNumber, oneTimeCode, typedPhone } from './account.js';
import { v } from './fields.js';

export const payoutAccountInput = v.object({
    channel: v.picklist(PAYOUT_CHANNELS),
    phone: typedPhone,
    idNumber,
    code: oneTimeCode,
});
