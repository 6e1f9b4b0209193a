// What a payout is for: the wages of a period, or an advance.
import { periodText } from '../../src/components/money/wording.js';
import { dotted } from '../../src/utils/dotted.js';

export const payoutCause = ({ period }, { t, format }) =>
    period ? dotted(t('disputes.kinds.payslip'), periodText(period, format)) : t('disputes.kinds.advance');
