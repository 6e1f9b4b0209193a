// The facts of a request for an advance, its effect on the wallet, and the employer's decision.
import { crewIdOf } from '@gongdao/functions/domain/crew.js';
import { drawsFor, holdsOf } from '@gongdao/functions/domain/pay/jobHolds.js';
import { decisionInput } from '@gongdao/functions/domain/schemas/wallet.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useEarnedIn } from '../../hooks/useEarned.js';
import { useToday } from '../../hooks/useNow.js';
import { useWords } from '../../hooks/useWords.js';
import { decideAdvance } from '../../services/advances.service.js';
import { announce } from '../../utils/announce.js';
import { ActionForm, FormText } from '../form/index.js';
import { BottomDialog, Button, ButtonBar, Callout, Section } from '../ui/index.js';
import AmountCard from './AmountCard.js';
import AmountItem from './AmountItem.js';
import WalletEffect, { TopUpButton, useBalanceAfter } from './WalletEffect.js';

const Verdicts = ({ advance, capFen, draws, state: { form, values, error, submitButton } }) => {
    const { t } = useWords();
    const afterFen = useBalanceAfter(advance.amountFen, draws);
    const { busy } = submitButton;
    // An approval lowers the cap and the balance before its own answer arrives.
    const overCap = advance.amountFen > capFen && !busy;
    const short = afterFen < 0 && !overCap && !busy;
    const sending = (verdict, barred) => ({
        label: t(`common.${verdict}`),
        busy: busy && values.verdict === verdict,
        disabled: barred || submitButton.disabled || (busy && values.verdict !== verdict),
        onPress: () => {
            form.change('verdict', verdict);
            form.submit();
        },
    });
    return (
        <>
            <Callout tone="bad" message={overCap ? t('wallet.advances.nowOverCap', { capFen }) : error} />
            <Callout
                tone="wait"
                message={short && t('refusals.insufficient-balance', { shortFen: -afterFen })}
            />
            <ButtonBar>
                <Button kind="outlined" tone="bad" {...sending('reject')} />
                {short ? <TopUpButton amountFen={-afterFen} /> : <Button {...sending('approve', overCap)} />}
            </ButtonBar>
        </>
    );
};

const DecisionDialog = ({ advance, open, onClose }) => {
    const { t } = useWords();
    const { value: earned } = useEarnedIn(crewIdOf(advance.employerId, advance.workerId));
    const holds = holdsOf(useAccount().employer);
    const today = useToday();
    const draws = earned && drawsFor({ ...earned, amountFen: advance.amountFen }, holds, today);
    const onDone = (_, { verdict }) => {
        announce('good', t(`wallet.advances.decided.${verdict}`));
        onClose();
    };
    return (
        <ActionForm
            key={advance.id}
            schema={decisionInput}
            service={decideAdvance}
            initialValues={{ advanceId: advance.id, verdict: 'reject' }}
            options={{ verified: true, onDone }}
        >
            {(state) => (
                <BottomDialog
                    open={open}
                    onClose={onClose}
                    locked={state.action.busy}
                    title={t('wallet.advances.requestOf', { name: advance.workerName })}
                    footer={
                        <Verdicts advance={advance} capFen={earned?.capFen} draws={draws} state={state} />
                    }
                >
                    <AmountCard fen={advance.amountFen} caption={advance.reason} />
                    <Section>
                        <AmountItem title={t('wallet.earned')} fen={earned?.earnedFen} />
                        <AmountItem title={t('wallet.owed')} fen={earned?.owedFen} />
                    </Section>
                    <WalletEffect fen={advance.amountFen} draws={draws} />
                    <FormText optional name="note" label={t('wallet.advances.note')} />
                </BottomDialog>
            )}
        </ActionForm>
    );
};

export default DecisionDialog;
