// Where a worker's wages go, and the form that changes it.
import { PAYOUT_CHANNELS, payoutAccountOf } from '@gongdao/functions/domain/pay/payoutAccount.js';
import { payoutAccountInput } from '@gongdao/functions/domain/schemas/payoutAccount.js';
import { useState } from 'react';
import FormCode from '../../../components/account/FormCode.js';
import FormIdNumber from '../../../components/account/FormIdNumber.js';
import { FormChips, FormPage, FormText } from '../../../components/form/index.js';
import { Button, Item, Page, Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useOnline } from '../../../hooks/useOnline.js';
import { useVerifiedGate } from '../../../hooks/useVerifiedGate.js';
import { useWords } from '../../../hooks/useWords.js';
import { changePayoutAccount } from '../../../services/wallet.service.js';
import { spacedPhone } from '../../../utils/spacedPhone.js';

const PayoutAccountScreen = () => {
    const { t } = useWords();
    const { profile, verified } = useAccount();
    const online = useOnline();
    const passesGate = useVerifiedGate();
    const [changing, setChanging] = useState(false);
    const { channel, phone } = payoutAccountOf(profile);

    if (!changing) {
        const change = () => setChanging(passesGate());
        return (
            <Page
                footer={
                    <Button
                        kind="outlined"
                        label={t('wallet.account.change')}
                        disabled={!online}
                        onPress={change}
                    />
                }
            >
                <Section note={t('wallet.account.note')}>
                    <Item title={t('wallet.account.channel')} value={t(`wallet.channels.${channel}`)} />
                    <Item title={t('wallet.account.phone')} value={spacedPhone(phone)} />
                    {verified ? <Item title={t('wallet.account.holder')} value={profile.legalName} /> : null}
                </Section>
            </Page>
        );
    }
    return (
        <FormPage
            label={t('common.save')}
            schema={payoutAccountInput}
            service={changePayoutAccount}
            initialValues={{ channel, phone: spacedPhone(phone) }}
            options={{ success: t('wallet.account.changed'), onDone: () => setChanging(false) }}
        >
            <Section padded>
                <FormChips
                    name="channel"
                    label={t('wallet.account.channel')}
                    options={PAYOUT_CHANNELS.map((value) => ({
                        value,
                        label: t(`wallet.channels.${value}`),
                    }))}
                />
                <FormText
                    name="phone"
                    inputMode="tel"
                    label={t('wallet.account.phone')}
                    hint={t('wallet.account.phoneHint', { name: profile.legalName })}
                />
            </Section>
            <Section padded title={t('wallet.account.proof')}>
                <FormIdNumber />
                <FormCode name="code" />
            </Section>
        </FormPage>
    );
};

export default PayoutAccountScreen;
