// A draft's total, and what can be done to the whole of it.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import MoneyStatus from '../../../components/money/MoneyStatus.js';
import { ActionButton, Button, ButtonBar, ConfirmDialog } from '../../../components/ui/index.js';
import { useNarrow } from '../../../components/ui/useNarrow.js';
import { useWords } from '../../../hooks/useWords.js';
import { discardRun } from '../../../services/payroll.service.js';
import RunTotal from './RunTotal.js';

const DraftSummary = ({ run, refresh }) => {
    const { t } = useWords();
    const navigation = useNavigation();
    const [discarding, setDiscarding] = useState(false);
    const [unfolded, setUnfolded] = useState(false);
    const many = run.count > 1;
    // On a narrow phone, four buttons would push the first worker out of sight.
    const folded = useNarrow() && many && !unfolded;
    const input = { runId: run.id };
    const discard = t('payroll.draft.discard.label');
    return (
        <>
            <RunTotal run={run}>
                <MoneyStatus of="run" status={run.status} />
            </RunTotal>
            <ButtonBar>
                {folded ? null : (
                    <Button kind="outlined" tone="bad" label={discard} onPress={() => setDiscarding(true)} />
                )}
                <ActionButton
                    kind="outlined"
                    action={refresh}
                    input={input}
                    label={t('payroll.draft.refresh')}
                />
                {folded ? (
                    <Button
                        kind="outlined"
                        icon="chevron-down"
                        label={t('payroll.draft.more')}
                        onPress={() => setUnfolded(true)}
                    />
                ) : null}
            </ButtonBar>
            {many && !folded ? (
                <ButtonBar>
                    {['deductions', 'additions'].map((list) => (
                        <Button
                            key={list}
                            kind="outlined"
                            label={t(`payroll.shared.${list}.open`)}
                            disabled={refresh.disabled}
                            onPress={() => navigation.navigate('SharedItem', { ...input, list })}
                        />
                    ))}
                </ButtonBar>
            ) : null}
            <ConfirmDialog
                open={discarding}
                onClose={() => setDiscarding(false)}
                title={t('payroll.draft.discard.title')}
                message={t('payroll.draft.discard.message')}
                label={discard}
                tone="bad"
                service={discardRun}
                input={input}
                options={{ success: t('payroll.draft.discard.done'), onDone: () => navigation.goBack() }}
            />
        </>
    );
};

export default DraftSummary;
