// The Wallet's pinned button, and the form that it opens with the available amount on top.
import { advanceRequestInput } from '@gongdao/functions/domain/schemas/wallet.js';
import { useState } from 'react';
import {
    FormAmount,
    FormDialog,
    FormDropdown,
    FormText,
    UsualAnswers,
} from '../../../components/form/index.js';
import AmountCard from '../../../components/money/AmountCard.js';
import { AppText, Button, Section } from '../../../components/ui/index.js';
import { useOnline } from '../../../hooks/useOnline.js';
import { useVerifiedGate } from '../../../hooks/useVerifiedGate.js';
import { useWords } from '../../../hooks/useWords.js';
import { requestAdvance } from '../../../services/advances.service.js';

const USUAL_REASONS = ['living', 'rent', 'doctor', 'family'];

const canAsk = ({ crew, capFen }) => capFen > 0 && !crew.openAdvanceId;

const obstacleOf = (earned, online) => {
    if (!online) {
        return 'offline';
    }
    if (!earned || earned.some(canAsk)) {
        return null;
    }
    if (earned.some(({ crew }) => crew.openAdvanceId)) {
        return 'open';
    }
    return earned.some(({ owedFen }) => owedFen > 0) ? 'usedUp' : 'nothingEarned';
};

const AdvanceRequest = ({ earned, onSent }) => {
    const { t } = useWords();
    const passesGate = useVerifiedGate();
    // Those who could be asked when the form opened; sending a request must not change the form.
    const [askable, setAskable] = useState(null);
    const obstacle = obstacleOf(earned, useOnline());
    const open = () =>
        setAskable(
            earned.filter(canAsk).map(({ crew }) => ({ value: crew.employerId, label: crew.companyName })),
        );

    const renderFields = ({ values }) => {
        const figures = earned?.find(({ crew }) => crew.employerId === values.employerId);
        return (
            <>
                <AmountCard
                    label={t('wallet.available')}
                    fen={figures?.capFen}
                    caption={askable.length === 1 && askable[0].label}
                />
                <Section padded note={t('wallet.request.rule')}>
                    {askable.length > 1 ? (
                        <FormDropdown
                            name="employerId"
                            label={t('wallet.request.employer')}
                            options={askable}
                        />
                    ) : null}
                    <FormAmount name="amountFen" label={t('wallet.amount')} />
                    <FormText name="reason" label={t('wallet.advances.reason')} />
                    <UsualAnswers
                        name="reason"
                        answers={USUAL_REASONS.map((name) => t(`wallet.request.reasons.${name}`))}
                    />
                </Section>
            </>
        );
    };

    return (
        <>
            {obstacle ? (
                <AppText kind="detail" centred>
                    {t(`wallet.request.obstacles.${obstacle}`)}
                </AppText>
            ) : null}
            <Button
                label={t('wallet.request.title')}
                disabled={!earned || Boolean(obstacle)}
                onPress={() => passesGate() && open()}
            />
            <FormDialog
                open={askable}
                onClose={() => setAskable(null)}
                title={t('wallet.request.title')}
                label={t('wallet.request.send')}
                schema={advanceRequestInput}
                service={requestAdvance}
                initialValues={{ employerId: askable?.[0].value }}
                options={{ success: t('wallet.request.sent'), onDone: onSent }}
            >
                {renderFields}
            </FormDialog>
        </>
    );
};

export default AdvanceRequest;
