// Changing where wages go.
import { PAYOUT_CHANNELS } from '../pay/payoutAccount.js';
import { idNumber, oneTimeCode, typedPhone } from './account.js';
import { z } from './fields.js';

export const payoutAccountInput = z.object({
    channel: z.enum(PAYOUT_CHANNELS),
    phone: typedPhone,
    idNumber,
    code: oneTimeCode,
});
