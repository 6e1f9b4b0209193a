// Tops up the wallet: takes the amount, opens the provider's payment page, and waits for the money.
import { topUpInput } from '@gongdao/functions/domain/schemas/wallet.js';
import { useState } from 'react';
import { FormAmount, FormPage } from '../../../components/form/index.js';
import AmountCard from '../../../components/money/AmountCard.js';
import AmountItem from '../../../components/money/AmountItem.js';
import { ActionButton, Button, Page, Section, StatusDot } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useAction } from '../../../hooks/useAction.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { openPayment, startTopUp, topUpById } from '../../../services/wallet.service.js';

const TopUpScreen = ({ route, navigation }) => {
    const { t } = useWords();
    const { employer } = useAccount();
    const [order, setOrder] = useState(null);
    const pay = useAction(openPayment);
    const status = useValue(order && topUpById(order.topUpId)).value?.status ?? 'pending';
    const balance = (
        <Section>
            <AmountItem total title={t('wallet.company.balance')} fen={employer?.walletBalanceFen} />
        </Section>
    );

    if (order) {
        const footer =
            status === 'paid' ? (
                <Button label={t('common.done')} onPress={navigation.goBack} />
            ) : (
                <ActionButton kind="outlined" action={pay} input={order} label={t('wallet.topUp.reopen')} />
            );
        return (
            <Page footer={footer}>
                <AmountCard fen={order.amountFen} caption={t(`wallet.topUp.${status}.message`)}>
                    <StatusDot
                        tone={status === 'paid' ? 'good' : 'wait'}
                        label={t(`wallet.topUp.${status}.title`)}
                    />
                </AmountCard>
                {balance}
            </Page>
        );
    }

    const onDone = (made, { amountFen }) => {
        setOrder({ ...made, amountFen });
        pay.run(made);
    };
    return (
        <FormPage
            label={t('wallet.topUp.pay')}
            schema={topUpInput}
            service={startTopUp}
            initialValues={{ amountFen: route.params?.amountFen }}
            options={{ verified: true, onDone }}
        >
            {balance}
            <Section padded note={t('wallet.topUp.note')}>
                <FormAmount name="amountFen" label={t('wallet.amount')} />
            </Section>
        </FormPage>
    );
};

export default TopUpScreen;
