// One advance and its whole history. Both parties see the same.
import { advanceStateOf, stillOwedOf } from '@gongdao/functions/domain/pay/advances.js';
import DisputeButton from '../../../components/disputes/DisputeButton.js';
import AmountCard from '../../../components/money/AmountCard.js';
import AmountItem from '../../../components/money/AmountItem.js';
import MoneyStatus from '../../../components/money/MoneyStatus.js';
import PayoutFacts from '../../../components/money/PayoutFacts.js';
import PayoutFailure from '../../../components/money/PayoutFailure.js';
import { Item, Loaded, Page, Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useListedValue } from '../../../hooks/useListedValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { advanceById, advancesOf } from '../../../services/advances.service.js';
import { dotted } from '../../../utils/dotted.js';
import { EmployerActions, WorkerActions } from './AdvanceActions.js';

const AdvanceDetailScreen = ({ route, navigation }) => {
    const { advanceId } = route.params;
    const { t, format } = useWords();
    const { uid, role } = useAccount();
    const read = useListedValue(advanceById(advanceId), advancesOf(uid), advanceId);
    const Actions = role === 'employer' ? EmployerActions : WorkerActions;

    const renderEvent = ({ event, at, by, amountFen, payslipId, failure, note }, index) => (
        <Item
            key={index}
            title={t(`wallet.advances.events.${event}`, { who: t(`wallet.advances.parties.${by}`) })}
            detail={dotted(format.moment(at), failure && t(`wallet.failures.${failure}`), note)}
            value={amountFen ? format.money(amountFen) : null}
            onPress={payslipId && (() => navigation.navigate('PayslipDetail', { payslipId }))}
        />
    );

    return (
        <Loaded page read={read}>
            {(advance) => (
                <Page>
                    <AmountCard
                        fen={advance.amountFen}
                        caption={dotted(advance.workerName, advance.companyName)}
                    >
                        <MoneyStatus of="advance" status={advanceStateOf(advance)} />
                    </AmountCard>
                    <PayoutFailure payout={advance} />
                    <Section>
                        <Item title={t('wallet.advances.reason')} detail={advance.reason} />
                        {advance.payoutStatus ? (
                            <AmountItem
                                total
                                title={t('wallet.advances.stillOwed')}
                                fen={stillOwedOf(advance)}
                            />
                        ) : null}
                    </Section>
                    <Actions advance={advance} />
                    <Section title={t('common.history')}>{advance.history.map(renderEvent)}</Section>
                    <PayoutFacts payout={advance} />
                    <DisputeButton subject={{ kind: 'advance', id: advanceId }} />
                </Page>
            )}
        </Loaded>
    );
};

export default AdvanceDetailScreen;
