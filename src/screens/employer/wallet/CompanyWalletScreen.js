// The company's balance, its held money and the statement.
import { chinaDate } from '@gongdao/functions/domain/dates.js';
import { heldForJobs, holdsOf } from '@gongdao/functions/domain/pay/jobHolds.js';
import { useState } from 'react';
import AmountCard from '../../../components/money/AmountCard.js';
import AmountItem from '../../../components/money/AmountItem.js';
import { TopUpButton } from '../../../components/money/WalletEffect.js';
import { BottomDialog, Item, LiveList, MoreItem, Page, Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useList } from '../../../hooks/useList.js';
import { useWords } from '../../../hooks/useWords.js';
import { statementOf } from '../../../services/wallet.service.js';
import StatementItem from './StatementItem.js';

// More would push the statement out of sight.
const FEW_HOLDS = 5;

const causeOf = ({ payslipId, advanceId, runId, jobId }) =>
    (payslipId && ['PayslipDetail', { payslipId }]) ||
    (advanceId && ['AdvanceDetail', { advanceId }]) ||
    (runId && ['PayrollRun', { runId }]) ||
    (jobId && ['PostedJob', { jobId }]);

const CompanyWalletScreen = ({ navigation }) => {
    const { t, format } = useWords();
    const { uid, employer } = useAccount();
    const [transfer, setTransfer] = useState(null);
    const [allHolds, setAllHolds] = useState(false);
    const holds = holdsOf(employer);
    const shownHolds = allHolds ? holds : holds.slice(0, FEW_HOLDS);
    const open = (entry) => (causeOf(entry) ? navigation.navigate(...causeOf(entry)) : setTransfer(entry));
    return (
        <Page fixed footer={<TopUpButton />}>
            <LiveList
                list={useList(statementOf(uid))}
                header={
                    <>
                        <AmountCard label={t('wallet.company.balance')} fen={employer?.walletBalanceFen} />
                        <Section>
                            <AmountItem
                                title={t('wallet.company.held')}
                                detail={t('wallet.company.heldNote')}
                                fen={employer && employer.heldFen - heldForJobs(employer)}
                            />
                            <AmountItem title={t('wallet.company.paidOut')} fen={employer?.paidOutFen} />
                        </Section>
                        <Section title={t('wages.held.title')}>
                            {shownHolds.map((hold) => (
                                <AmountItem
                                    key={hold.jobId}
                                    title={hold.jobTitle}
                                    detail={format.period([hold.firstDate, hold.lastDate])}
                                    fen={hold.leftFen}
                                    onPress={() => open(hold)}
                                />
                            ))}
                            {shownHolds.length < holds.length ? (
                                <MoreItem onPress={() => setAllHolds(true)} />
                            ) : null}
                        </Section>
                    </>
                }
                groupOf={({ createdAt }) => format.date(chinaDate(createdAt))}
                renderRow={(entry) => <StatementItem entry={entry} onPress={() => open(entry)} />}
                empty={{
                    icon: 'credit-card',
                    title: t('wallet.company.emptyTitle'),
                    message: t('wallet.company.emptyMessage'),
                }}
            />
            <BottomDialog
                open={transfer}
                onClose={() => setTransfer(null)}
                title={transfer && t(`wallet.entries.${transfer.kind}`)}
            >
                {transfer ? (
                    <>
                        <AmountCard fen={transfer.amountFen} caption={format.moment(transfer.createdAt)} />
                        <Section>
                            <Item title={t('wallet.reference')} detail={transfer.reference} />
                            <AmountItem
                                title={t('wallet.company.balanceThen')}
                                fen={transfer.balanceAfterFen}
                            />
                        </Section>
                    </>
                ) : null}
            </BottomDialog>
        </Page>
    );
};

export default CompanyWalletScreen;
