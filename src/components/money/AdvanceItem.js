// An advance in a list. The employer sees whose it is; a worker with `showCompany`, whom it was asked of.
import { advanceStateOf } from '@gongdao/functions/domain/pay/advances.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useWords } from '../../hooks/useWords.js';
import { dotted } from '../../utils/dotted.js';
import { Initials } from '../ui/index.js';
import AmountItem from './AmountItem.js';
import MoneyStatus from './MoneyStatus.js';

const AdvanceItem = ({ advance, showCompany, onPress }) => {
    const { format } = useWords();
    const own = useAccount().uid === advance.workerId;
    return (
        <AmountItem
            total
            leading={own ? null : <Initials name={advance.workerName} />}
            title={own ? advance.reason : advance.workerName}
            detail={dotted(format.moment(advance.createdAt), showCompany && advance.companyName)}
            fen={advance.amountFen}
            status={<MoneyStatus of="advance" status={advanceStateOf(advance)} />}
            onPress={onPress}
        />
    );
};

export default AdvanceItem;
