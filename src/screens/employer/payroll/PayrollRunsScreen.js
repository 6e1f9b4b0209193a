// Every payroll run, newest first, under those that have failed payouts.
import { chinaDate, laterOf, monthOf } from '@gongdao/functions/domain/dates.js';
import AmountItem from '../../../components/money/AmountItem.js';
import MoneyStatus from '../../../components/money/MoneyStatus.js';
import { periodText } from '../../../components/money/wording.js';
import { Button, LiveList, Page } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useList } from '../../../hooks/useList.js';
import { useOnline } from '../../../hooks/useOnline.js';
import { useVerifiedGate } from '../../../hooks/useVerifiedGate.js';
import { useWords } from '../../../hooks/useWords.js';
import { failedRunsOf, runsOf } from '../../../services/payroll.service.js';
import { dotted } from '../../../utils/dotted.js';
import MonthLedger from './MonthLedger.js';

const PayrollRunsScreen = ({ navigation }) => {
    const { t, format } = useWords();
    const { uid } = useAccount();
    const online = useOnline();
    const passesGate = useVerifiedGate();
    const list = useList(runsOf(uid));
    const { rows: failed } = useList(failedRunsOf(uid));
    const hasFailed = (run) => failed.some(({ id }) => id === run.id);
    const paidTo = list.rows
        .filter(({ status }) => status !== 'draft')
        .map((run) => run.periodEnd)
        .reduce(laterOf, '');
    const start = () => passesGate() && navigation.navigate('PayrollSetup');
    return (
        <Page
            fixed
            footer={<Button icon="plus" label={t('payroll.runs.start')} disabled={!online} onPress={start} />}
        >
            <LiveList
                list={list}
                header={paidTo ? <MonthLedger latestMonth={monthOf(paidTo)} /> : null}
                rows={[...failed, ...list.rows.filter((run) => !hasFailed(run))]}
                groupOf={(run) =>
                    hasFailed(run)
                        ? t('payroll.runs.failed')
                        : format.month(monthOf(chinaDate(run.createdAt)))
                }
                renderRow={(run) => (
                    <AmountItem
                        total
                        title={periodText(run, format)}
                        detail={dotted(
                            t('payroll.workers', { count: run.count }),
                            run.automatic && t('wages.checkOut.run'),
                        )}
                        fen={run.totalFen}
                        status={<MoneyStatus of="run" status={run.status} />}
                        onPress={() => navigation.navigate('PayrollRun', { runId: run.id })}
                    />
                )}
                empty={{
                    icon: 'send',
                    title: t('payroll.runs.emptyTitle'),
                    message: t('payroll.runs.emptyMessage'),
                }}
            />
        </Page>
    );
};

export default PayrollRunsScreen;
