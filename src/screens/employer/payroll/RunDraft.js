// A draft: its totals, its flags, a line for each worker, and the way to pay them all.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { AppText, Button, Callout, LiveList, Page, SearchBox } from '../../../components/ui/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useNameSearch } from '../../../hooks/useNameSearch.js';
import { useWords } from '../../../hooks/useWords.js';
import { linesOf, refreshRun } from '../../../services/payroll.service.js';
import ConfirmRunDialog from './ConfirmRunDialog.js';
import DraftSummary from './DraftSummary.js';
import { FlagFilter } from './Flags.js';
import LineItem from './LineItem.js';

const obstacleOf = ({ count, flagCounts }) =>
    (flagCounts['over-deducted'] > 0 && 'payroll.flags.over-deducted.meaning') ||
    (count === 0 && 'refusals.nothing-to-pay');

const RunDraft = ({ run }) => {
    const { t } = useWords();
    const navigation = useNavigation();
    const [{ typed = '', flag: wanted }, narrow] = useState({});
    const flag = run.flagCounts[wanted] > 0 ? wanted : undefined;
    const found = useNameSearch(typed, (nameFilter) => linesOf(run, { flag, nameFilter }));
    // The run as it was when the confirmation opened, so that what is confirmed is what was shown.
    const [shown, setShown] = useState(null);
    const [staleFen, setStaleFen] = useState(null);
    const refresh = useAction(refreshRun, { verified: true, success: t('payroll.draft.refreshed') });
    const obstacle = obstacleOf(run);

    const showNewFigures = async ({ totalFen }) => {
        setStaleFen(totalFen);
        await refresh.run({ runId: run.id });
        narrow({ flag: 'changed' });
    };
    // A draft fixes its work, so what is approved elsewhere would otherwise wait for the next run.
    const reviewing = useRef(false);
    const review = () => {
        reviewing.current = true;
        navigation.navigate('AttendanceReview');
    };
    useEffect(() =>
        navigation.addListener('focus', () => {
            if (reviewing.current) {
                reviewing.current = false;
                refresh.run({ runId: run.id });
            }
        }),
    );
    const askToPay = () => {
        setStaleFen(null);
        setShown(run);
    };

    const footer = (
        <>
            {staleFen === null ? null : (
                <Callout
                    tone="wait"
                    title={t('payroll.draft.staleTitle')}
                    message={t('payroll.draft.staleMessage', { fen: staleFen })}
                />
            )}
            {obstacle ? (
                <AppText kind="detail" centred>
                    {t(obstacle)}
                </AppText>
            ) : null}
            <Button
                label={t('payroll.draft.pay')}
                disabled={Boolean(obstacle) || refresh.disabled || refresh.busy}
                onPress={askToPay}
            />
        </>
    );
    return (
        <Page fixed footer={footer}>
            <LiveList
                {...found}
                header={
                    <>
                        <DraftSummary run={run} refresh={refresh} />
                        <FlagFilter
                            counts={run.flagCounts}
                            value={flag}
                            onReview={review}
                            onChange={(next) => narrow({ flag: next })}
                        />
                        <SearchBox
                            label={t('common.crewPicker.search')}
                            value={typed}
                            onChange={(next) => narrow({ typed: next })}
                        />
                    </>
                }
                renderRow={(line) => (
                    <LineItem
                        line={line}
                        onPress={() =>
                            navigation.navigate('PayrollLine', { runId: run.id, workerId: line.workerId })
                        }
                    />
                )}
                empty={{
                    icon: 'users',
                    title: t('payroll.draft.emptyTitle'),
                    message: t('payroll.draft.emptyMessage'),
                }}
            />
            <ConfirmRunDialog
                run={shown ?? run}
                open={Boolean(shown)}
                onClose={() => setShown(null)}
                onStale={showNewFigures}
            />
        </Page>
    );
};

export default RunDraft;
