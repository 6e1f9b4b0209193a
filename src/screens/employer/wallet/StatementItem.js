// One ledger entry. Only what moves the balance has a sign, so that the signed amounts add up to it.
import { changeOf } from '@gongdao/functions/domain/pay/ledger.js';
import { periodText } from '../../../components/money/wording.js';
import { AppText, Item } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';
import { dotted } from '../../../utils/dotted.js';

const StatementItem = ({ entry, ...row }) => {
    const { t, format } = useWords();
    const { kind, count, workerName, amountFen, balanceAfterFen } = entry;
    const changeFen = changeOf(entry, 'walletBalanceFen');
    const amount =
        changeFen === 0
            ? { value: format.money(amountFen), valueTone: 'secondary' }
            : {
                  value: format.change(changeFen),
                  valueKind: 'strong',
                  valueTone: changeFen > 0 ? 'good' : 'text',
              };
    const run = entry.periodStart && dotted(periodText(entry, format), t('payroll.workers', { count }));
    return (
        <Item
            title={t(`wallet.${entry.advanceId ? 'advanceEntries' : 'entries'}.${kind}`)}
            detail={workerName ?? run ?? entry.jobTitle ?? format.time(entry.createdAt)}
            {...amount}
            status={
                <AppText kind="caption">
                    {changeFen === 0
                        ? t('wallet.company.fromHeld')
                        : t('wallet.company.left', { fen: balanceAfterFen })}
                </AppText>
            }
            {...row}
        />
    );
};

export default StatementItem;
