// One advance and its whole history. Both parties see the same.
import { advanceStateOf, stillOwedOf } from '@gongdao/functions/domain/pay/advances.js';
import WorkerLink from '../../../components/crew/WorkerLink.js';
import DisputeButton from '../../../components/disputes/DisputeButton.js';
import AdvanceHistory from '../../../components/money/AdvanceHistory.js';
import AmountCard from '../../../components/money/AmountCard.js';
import AmountItem from '../../../components/money/AmountItem.js';
import MoneyStatus from '../../../components/money/MoneyStatus.js';
import PayoutFacts from '../../../components/money/PayoutFacts.js';
import PayoutFailure from '../../../components/money/PayoutFailure.js';
import { Item, Loaded, Page, Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { advanceById } from '../../../services/advances.service.js';
import { EmployerActions, WorkerActions } from './AdvanceActions.js';

const AdvanceDetailScreen = ({ route, navigation }) => {
    const { advanceId } = route.params;
    const { t } = useWords();
    const { role } = useAccount();
    const read = useValue(advanceById(advanceId));
    const Actions = role === 'employer' ? EmployerActions : WorkerActions;

    return (
        <Loaded page read={read}>
            {(advance) => (
                <Page>
                    <AmountCard
                        fen={advance.amountFen}
                        caption={`${advance.workerName}\n${advance.companyName}`}
                    >
                        <MoneyStatus of="advance" status={advanceStateOf(advance)} />
                    </AmountCard>
                    <PayoutFailure payout={advance} />
                    <WorkerLink of={advance} />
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
                    <AdvanceHistory
                        advance={advance}
                        onOpenPayslip={(payslipId) => navigation.navigate('PayslipDetail', { payslipId })}
                    />
                    <PayoutFacts payout={advance} />
                    <DisputeButton subject={{ kind: 'advance', id: advanceId }} />
                </Page>
            )}
        </Loaded>
    );
};

export default AdvanceDetailScreen;
