// Payouts that failed, or that the provider has not answered for half an hour.
import { STOPPED } from '@gongdao/functions/domain/pay/payoutAccount.js';
import { STUCK_STATUSES } from '@gongdao/functions/domain/schemas/operator.js';
import { paidOutsideInput, resumePayoutInput } from '@gongdao/functions/domain/schemas/wallet.js';
import { useState } from 'react';
import { FormText } from '../../src/components/form/index.js';
import AmountCard from '../../src/components/money/AmountCard.js';
import { accountText } from '../../src/components/money/wording.js';
import { ButtonBar, Callout, Item, Page, Pill, Section, Segments } from '../../src/components/ui/index.js';
import { useList } from '../../src/hooks/useList.js';
import { useWords } from '../../src/hooks/useWords.js';
import { dotted } from '../../src/utils/dotted.js';
import AccountLink from '../components/AccountLink.js';
import FormButton from '../components/FormButton.js';
import ListAndDetail from '../components/ListAndDetail.js';
import { payoutCause } from '../components/payoutCause.js';
import { closePayout, resumePayout, stuckPayouts } from '../operator.service.js';

const Payout = ({ payout }) => {
    const { t, format } = useWords();
    const { status, failure, amountFen, payee, workerName } = payout;
    const stopped = failure === STOPPED;
    const subject = { about: dotted(workerName, format.money(amountFen)), input: { payoutId: payout.id } };
    const actions = (
        <ButtonBar>
            {stopped ? (
                <FormButton
                    {...subject}
                    words="office.resumePayout"
                    schema={resumePayoutInput}
                    service={resumePayout}
                >
                    <FormText name="reason" label={t('common.reason')} />
                </FormButton>
            ) : null}
            <FormButton
                {...subject}
                kind="filled"
                words="office.paidOutside"
                schema={paidOutsideInput}
                service={closePayout}
            >
                <FormText
                    multiline
                    name="proof"
                    label={t('office.paidOutside.proof')}
                    hint={t('office.paidOutside.proofHint')}
                />
            </FormButton>
        </ButtonBar>
    );
    return (
        <Page footer={status === 'failed' ? actions : null}>
            <AmountCard fen={amountFen} label={payoutCause(payout, { t, format })} />
            <Callout
                tone="wait"
                title={failure && t(`wallet.failures.${failure}`)}
                message={t(`office.payouts.${stopped ? STOPPED : status}.advice`)}
            />
            <Section>
                <AccountLink uid={payout.workerId} name={workerName} />
                <AccountLink uid={payout.employerId} name={payout.companyName} role="employer" />
            </Section>
            <Section>
                {payee ? <Item title={t('wallet.account.title')} value={accountText(payee, t)} /> : null}
                <Item title={t('office.payouts.since')} value={format.moment(payout.createdAt)} />
                <Item title={t('office.payouts.attempts')} value={payout.attempt} />
                <Item title={t('office.payouts.key')} value={payout.key} />
            </Section>
        </Page>
    );
};

const StuckPayoutsScreen = () => {
    const { t, format } = useWords();
    const [status, setStatus] = useState('failed');
    const options = STUCK_STATUSES.map((value) => ({ value, label: t(`office.payouts.${value}.name`) }));
    return (
        <ListAndDetail
            header={<Segments options={options} value={status} onChange={setStatus} />}
            list={useList(stuckPayouts({ status }), { pageRows: 100 })}
            empty={{
                icon: 'check',
                tone: 'good',
                title: t(`office.payouts.${status}.none`),
                message: t('office.mailedOfNew'),
            }}
            renderRow={({ workerName, companyName, amountFen, failure }, choose) => (
                <Item
                    title={workerName}
                    detail={companyName}
                    tags={failure === STOPPED && <Pill tone="wait" label={t('wallet.failures.stopped')} />}
                    value={format.money(amountFen)}
                    valueKind="strong"
                    onPress={choose}
                />
            )}
            renderDetail={(payout) => <Payout payout={payout} />}
        />
    );
};

export default StuckPayoutsScreen;
