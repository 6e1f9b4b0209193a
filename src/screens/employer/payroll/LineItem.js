// One worker in a draft: the work, the flags and the net.
import { earningsIn } from '@gongdao/functions/domain/pay/trace.js';
import AmountItem from '../../../components/money/AmountItem.js';
import { quantityText } from '../../../components/money/wording.js';
import { Initials } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';
import { dotted } from '../../../utils/dotted.js';
import { FlagPills } from './Flags.js';

const LineItem = ({ line, onPress }) => {
    const { t, format } = useWords();
    const earnings = earningsIn(line);
    // A large crew has namesakes, and the job helps to tell them apart.
    const detail = dotted(
        ...new Set(earnings.map(({ jobTitle }) => jobTitle)),
        ...earnings.map(({ payType, quantity }) => quantityText(payType, quantity, t)),
        line.grossFen !== line.netFen && `${t('payroll.gross')} ${format.money(line.grossFen)}`,
    );
    return (
        <AmountItem
            leading={<Initials name={line.workerName} />}
            title={line.workerName}
            detail={line.payable ? detail : t('payroll.draft.nothingEarned')}
            tags={line.flags.length > 0 && <FlagPills flags={line.flags} />}
            fen={line.netFen}
            valueKind={line.payable ? 'strong' : 'caption'}
            onPress={onPress}
        />
    );
};

export default LineItem;
