// On an employer's job: the offer to hold its wages, or what is held and the way to take the rest back.
import { holdFor } from '@gongdao/functions/domain/pay/jobHolds.js';
import { canHoldWages, hasWageBill } from '@gongdao/functions/domain/pay/wageBill.js';
import { useState } from 'react';
import AmountItem from '../../../components/money/AmountItem.js';
import { ConfirmDialog, Item, Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useWords } from '../../../hooks/useWords.js';
import { returnHeldWages } from '../../../services/wages.service.js';
import HoldWagesDialog from './HoldWagesDialog.js';

const HeldWages = ({ job, today, open }) => {
    const { t } = useWords();
    const hold = holdFor(useAccount().employer, job.id);
    const [asking, ask] = useState(null);
    const dialog = (name) => ({ open: asking === name, onClose: () => ask(null) });
    if (!hasWageBill(job)) {
        return null;
    }
    return (
        <>
            {hold ? (
                <Section title={t('wages.held.title')} note={t('wages.held.returns')}>
                    <AmountItem title={t('wages.held.setAside')} fen={hold.amountFen} />
                    <AmountItem title={t('wages.held.used')} fen={hold.amountFen - hold.leftFen} />
                    <AmountItem total title={t('wages.held.left')} fen={hold.leftFen} />
                    {open ? null : (
                        <Item
                            icon="corner-up-left"
                            tone="accent"
                            title={t('wages.held.giveBack')}
                            onPress={() => ask('return')}
                        />
                    )}
                </Section>
            ) : (
                <Section>
                    {canHoldWages(job, today) ? (
                        <Item
                            icon="lock"
                            title={t('wages.held.offer')}
                            detail={t('wages.held.offerWhy')}
                            onPress={() => ask('hold')}
                        />
                    ) : null}
                </Section>
            )}
            <HoldWagesDialog job={job} {...dialog('hold')} />
            <ConfirmDialog
                {...dialog('return')}
                title={t('wages.held.giveBack')}
                message={t('wages.held.giveBackWhat')}
                label={t('wages.held.giveBackNow')}
                service={returnHeldWages}
                input={{ jobId: job.id }}
                options={{ verified: true, success: t('wages.held.givenBack') }}
            />
        </>
    );
};

export default HeldWages;
