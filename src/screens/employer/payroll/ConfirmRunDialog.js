// The one confirmation before wages go out: the head count, the total, and the balance afterwards or the shortfall.
import WalletEffect, { TopUpButton, useBalanceAfter } from '../../../components/money/WalletEffect.js';
import { ActionButton, AppText, BottomDialog, Callout } from '../../../components/ui/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useWords } from '../../../hooks/useWords.js';
import { confirmRun } from '../../../services/payroll.service.js';
import { flagsIn, isWarning } from './Flags.js';
import RunTotal from './RunTotal.js';

const ConfirmRunDialog = ({ run, open, onClose, onStale }) => {
    const { t } = useWords();
    const confirm = useAction(confirmRun, {
        verified: true,
        inline: true,
        onDone: onClose,
        onRefused: ({ reason }) => {
            if (reason === 'stale-draft') {
                onClose();
                onStale(run);
            }
            return reason === 'stale-draft';
        },
    });
    const close = () => {
        confirm.clear();
        onClose();
    };
    const shortFen = -useBalanceAfter(run.totalFen, run.netByJob);
    const short = shortFen > 0 && !confirm.busy;
    const warnings = flagsIn(run.flagCounts)
        .filter(isWarning)
        .map((flag) =>
            t(`payroll.confirm.warnings.${flag}`, {
                workers: t('payroll.workers', { count: run.flagCounts[flag] }),
            }),
        );

    const footer = short ? (
        <>
            <Callout tone="wait" message={t('refusals.insufficient-balance', { shortFen })} />
            <TopUpButton amountFen={shortFen} />
        </>
    ) : (
        <>
            <Callout tone="bad" message={confirm.error} />
            <AppText kind="detail" centred>
                {t('payroll.confirm.final')}
            </AppText>
            <ActionButton
                action={confirm}
                input={{ runId: run.id, revision: run.revision }}
                label={t('payroll.confirm.pay', { fen: run.totalFen })}
            />
        </>
    );
    return (
        <BottomDialog
            open={open}
            onClose={close}
            locked={confirm.busy}
            title={t('payroll.confirm.title', { count: run.count })}
            footer={footer}
        >
            <RunTotal run={run} />
            <WalletEffect fen={run.totalFen} draws={run.netByJob} />
            {warnings.length > 0 ? (
                <Callout tone="wait" title={t('payroll.confirm.flagged')} message={warnings.join('\n')} />
            ) : null}
        </BottomDialog>
    );
};

export default ConfirmRunDialog;
