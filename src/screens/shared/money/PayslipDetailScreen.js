// One payslip, traced to the fen. Both parties see the same.
import { crewIdOf } from '@gongdao/functions/domain/crew.js';
import { earningsIn } from '@gongdao/functions/domain/pay/trace.js';
import WorkerLink from '../../../components/crew/WorkerLink.js';
import DisputeButton from '../../../components/disputes/DisputeButton.js';
import AmountCard from '../../../components/money/AmountCard.js';
import { PayslipStatus } from '../../../components/money/MoneyStatus.js';
import PayBreakdown from '../../../components/money/PayBreakdown.js';
import PayoutFacts from '../../../components/money/PayoutFacts.js';
import PayoutFailure from '../../../components/money/PayoutFailure.js';
import WorkTrace from '../../../components/money/WorkTrace.js';
import PaperButton from '../../../components/paper/PaperButton.js';
import { Loaded, Page } from '../../../components/ui/index.js';
import { useArrivalSeen } from '../../../hooks/useArrivalSeen.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { payslipById } from '../../../services/payroll.service.js';
import PayAnotherWay from './PayAnotherWay.js';

const PayslipDetailScreen = ({ route }) => {
    const { payslipId } = route.params;
    const { format } = useWords();
    const read = useValue(payslipById(payslipId));
    useArrivalSeen(read.value);
    return (
        <Loaded page read={read}>
            {(payslip) => (
                <Page
                    footer={
                        <PaperButton
                            paper="payslip"
                            input={{ payslipId }}
                            about={[payslip.workerName, payslip.periodEnd]}
                        />
                    }
                >
                    <AmountCard
                        label={format.term([payslip.periodStart, payslip.periodEnd])}
                        fen={payslip.netFen}
                        caption={`${payslip.workerName}\n${payslip.companyName}`}
                    >
                        <PayslipStatus payslip={payslip} />
                    </AmountCard>
                    <PayoutFailure payout={payslip} />
                    <PayAnotherWay payout={payslip} />
                    <WorkerLink of={payslip} />
                    <PayBreakdown pay={payslip} />
                    <PayoutFacts payout={payslip} />
                    <WorkTrace
                        earnings={earningsIn(payslip)}
                        crewId={crewIdOf(payslip.employerId, payslip.workerId)}
                    />
                    <DisputeButton subject={{ kind: 'payslip', id: payslipId }} />
                </Page>
            )}
        </Loaded>
    );
};

export default PayslipDetailScreen;
