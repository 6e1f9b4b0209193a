// A job's wage bill, what holding it does to the wallet, and when the rest comes back.
import { billOf, coverOf, daysOf } from '@gongdao/functions/domain/pay/wageBill.js';
import AmountCard from '../../../components/money/AmountCard.js';
import WalletEffect, { TopUpButton, useBalanceAfter } from '../../../components/money/WalletEffect.js';
import { quantityText } from '../../../components/money/wording.js';
import { ActionButton, AppText, BottomDialog, Callout } from '../../../components/ui/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useWords } from '../../../hooks/useWords.js';
import { holdWages } from '../../../services/wages.service.js';

const HoldWagesDialog = ({ job, open, onClose }) => {
    const { t, format } = useWords();
    const hold = useAction(holdWages, {
        verified: true,
        inline: true,
        success: t('wages.held.done'),
        onDone: onClose,
    });
    const cover = coverOf(job);
    const fen = billOf(cover);
    const shortFen = -useBalanceAfter(fen);
    const factors = [
        t('payroll.workers', { count: job.headcount }),
        quantityText('daily', daysOf(cover), t),
        format.rate(cover.dayFen),
    ];
    const footer =
        shortFen > 0 && !hold.busy ? (
            <TopUpButton amountFen={shortFen} />
        ) : (
            <>
                <Callout tone="bad" message={hold.error} />
                <ActionButton
                    action={hold}
                    input={{ jobId: job.id, agreedFen: fen }}
                    label={t('wages.held.confirm', { fen })}
                />
            </>
        );
    return (
        <BottomDialog
            open={open}
            onClose={onClose}
            locked={hold.busy}
            title={t('wages.held.offer')}
            footer={footer}
        >
            <AmountCard label={t('wages.held.bill')} fen={fen} caption={factors.join(' × ')} />
            <WalletEffect fen={job.wagesHeld ? 0 : fen} afterTitle={t('wages.held.after')} />
            <AppText tone="secondary">{t('wages.held.terms')}</AppText>
            {job.payType === 'hourly' ? <AppText tone="secondary">{t('wages.held.overtime')}</AppText> : null}
        </BottomDialog>
    );
};

export default HoldWagesDialog;
