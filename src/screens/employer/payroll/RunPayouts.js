// A confirmed run: live progress, each payslip, the failures with their reasons, and Retry.
import { retryCountOf } from '@gongdao/functions/domain/pay/runs.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import AmountItem from '../../../components/money/AmountItem.js';
import MoneyStatus, { PayslipStatus } from '../../../components/money/MoneyStatus.js';
import StoppedCallout from '../../../components/money/StoppedCallout.js';
import PaperButton from '../../../components/paper/PaperButton.js';
import {
    ActionButton,
    AppText,
    Callout,
    Initials,
    LiveList,
    Meter,
    Page,
    SearchBox,
    Section,
    Segments,
} from '../../../components/ui/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useNameSearch } from '../../../hooks/useNameSearch.js';
import { useWords } from '../../../hooks/useWords.js';
import { payslipsIn, retryRun } from '../../../services/payroll.service.js';
import RunTotal from './RunTotal.js';

const Progress = ({ run: { status, count, paidCount, paidFen } }) => {
    const { t } = useWords();
    const label = t('payroll.progress.paid', { paidCount, total: count, fen: paidFen });
    return status === 'paid' ? null : (
        <Section padded note={status === 'paying' ? t('payroll.progress.goesOn') : null}>
            <AppText kind="item" aria-live="polite">
                {label}
            </AppText>
            <Meter fraction={paidCount / count} label={label} tone="good" />
        </Section>
    );
};

const RunPayouts = ({ run }) => {
    const { t } = useWords();
    const navigation = useNavigation();
    const { failedCount } = run;
    const retryCount = retryCountOf(run);
    const [{ typed = '', view: wanted }, narrow] = useState({ view: 'failed' });
    const view = failedCount > 0 ? wanted : 'all';
    const found = useNameSearch(typed, (nameFilter) =>
        payslipsIn(run, { payoutStatus: view === 'failed' && view, nameFilter }),
    );
    const retry = useAction(retryRun, { verified: true, success: t('payroll.progress.retried') });

    const ledger =
        run.status === 'paying' ? null : (
            <PaperButton
                paper="wageLedger"
                input={{ runId: run.id }}
                about={[run.periodStart, run.periodEnd]}
            />
        );
    const header = (
        <>
            <RunTotal run={run}>
                <MoneyStatus of="run" status={run.status} />
            </RunTotal>
            <Progress run={run} />
            {failedCount > 0 ? (
                <>
                    {retryCount > 0 ? (
                        <Callout
                            tone="bad"
                            title={t('payroll.progress.failed', { count: failedCount })}
                            message={t('payroll.progress.remedy')}
                        />
                    ) : (
                        <StoppedCallout />
                    )}
                    <Segments
                        value={view}
                        onChange={(next) => narrow({ view: next })}
                        options={[
                            {
                                value: 'failed',
                                label: t('payroll.statuses.payout.failed'),
                                count: failedCount,
                            },
                            { value: 'all', label: t('common.all'), count: run.count },
                        ]}
                    />
                    {view === 'all' ? ledger : null}
                </>
            ) : null}
            {view === 'all' ? (
                <SearchBox
                    label={t('common.crewPicker.search')}
                    value={typed}
                    onChange={(next) => narrow({ view, typed: next })}
                />
            ) : null}
        </>
    );
    const footer =
        retryCount > 0 ? (
            <ActionButton
                action={retry}
                input={{ runId: run.id }}
                label={t('payroll.progress.retry', { count: retryCount })}
            />
        ) : (
            ledger
        );
    return (
        <Page fixed footer={footer}>
            <LiveList
                {...found}
                header={header}
                renderRow={(payslip) => (
                    <AmountItem
                        leading={view === 'all' && <Initials name={payslip.workerName} />}
                        title={payslip.workerName}
                        detail={
                            payslip.payoutStatus === 'failed' && t(`wallet.failures.${payslip.payoutFailure}`)
                        }
                        fen={payslip.netFen}
                        valueKind="strong"
                        status={<PayslipStatus payslip={payslip} />}
                        onPress={() => navigation.navigate('PayslipDetail', { payslipId: payslip.id })}
                    />
                )}
                empty={{ icon: 'clock', title: t('payroll.progress.issuing') }}
            />
        </Page>
    );
};

export default RunPayouts;
