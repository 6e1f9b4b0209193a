// The worker's Wallet tab: what is earned so far, then payslips by month or the history of advances.
import { chinaDate, monthOf } from '@gongdao/functions/domain/dates.js';
import { useState } from 'react';
import AdvanceItem from '../../../components/money/AdvanceItem.js';
import AmountItem from '../../../components/money/AmountItem.js';
import { PayslipStatus } from '../../../components/money/MoneyStatus.js';
import { periodText } from '../../../components/money/wording.js';
import { LiveList, Page, Segments } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useEarnedEverywhere } from '../../../hooks/useEarned.js';
import { useList } from '../../../hooks/useList.js';
import { useWords } from '../../../hooks/useWords.js';
import { advancesOf } from '../../../services/advances.service.js';
import { payslipsOf } from '../../../services/payroll.service.js';
import AdvanceRequest from './AdvanceRequest.js';
import FailedPayouts from './FailedPayouts.js';
import PayChart from './PayChart.js';
import WalletSummary from './WalletSummary.js';

const WalletScreen = ({ navigation }) => {
    const { t, format } = useWords();
    const { uid } = useAccount();
    const [view, setView] = useState('payslips');
    const { value: earned } = useEarnedEverywhere(uid);

    const openPayslip = ({ id }) => navigation.navigate('PayslipDetail', { payslipId: id });

    const views = {
        payslips: {
            icon: 'file-text',
            list: useList(payslipsOf(uid)),
            groupOf: ({ month }) => format.month(month),
            renderRow: (payslip) => (
                <AmountItem
                    total
                    title={periodText(payslip, format)}
                    detail={payslip.companyName}
                    fen={payslip.netFen}
                    status={<PayslipStatus payslip={payslip} />}
                    onPress={() => openPayslip(payslip)}
                />
            ),
        },
        advances: {
            icon: 'fast-forward',
            list: useList(advancesOf(uid)),
            groupOf: ({ createdAt }) => format.month(monthOf(chinaDate(createdAt))),
            renderRow: (advance) => (
                <AdvanceItem
                    advance={advance}
                    showCompany={earned?.length > 1}
                    onPress={() => navigation.navigate('AdvanceDetail', { advanceId: advance.id })}
                />
            ),
        },
    };
    const { icon, ...shown } = views[view];
    const [latestPayslip] = views.payslips.list.rows;

    return (
        <Page fixed footer={<AdvanceRequest earned={earned} onSent={() => setView('advances')} />}>
            <LiveList
                {...shown}
                header={
                    <>
                        <FailedPayouts />
                        <WalletSummary earned={earned} />
                        <Segments
                            value={view}
                            onChange={setView}
                            options={Object.keys(views).map((value) => ({
                                value,
                                label: t(`wallet.views.${value}.name`),
                            }))}
                        />
                        {view === 'payslips' && latestPayslip ? <PayChart latest={latestPayslip} /> : null}
                    </>
                }
                empty={{
                    icon,
                    title: t(`wallet.views.${view}.emptyTitle`),
                    message: t(`wallet.views.${view}.emptyMessage`),
                }}
            />
        </Page>
    );
};

export default WalletScreen;
