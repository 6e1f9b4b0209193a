// What the person's and the company's forms share: why the last try was rejected, the details, the photos.
import { PHOTO_SLOTS } from '@gongdao/functions/domain/identity/verification.js';
import FormPhoto from '../../../components/account/FormPhoto.js';
import { FormPage } from '../../../components/form/index.js';
import { AppText, Callout, Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useWords } from '../../../hooks/useWords.js';

const STEPS = { person: 1, company: 2 };

const SubmissionForm = ({ kind, rejectReason, initialValues, children, ...form }) => {
    const { t } = useWords();
    const { employer } = useAccount();
    const slots = PHOTO_SLOTS[kind];
    const part = t(`account.verify.${kind}`);
    // The server keeps the photos of a rejected try.
    const photoState = rejectReason ? 'sent' : 'none';
    return (
        <FormPage
            {...form}
            label={t('account.verify.submit')}
            options={{ success: t('account.verify.submitted') }}
            initialValues={{
                ...initialValues,
                ...Object.fromEntries(slots.map((slot) => [slot, photoState])),
            }}
        >
            {rejectReason ? (
                <Callout tone="bad" title={t('account.verify.rejected')} message={rejectReason} />
            ) : null}
            <Section padded title={employer ? t('account.verify.step', { step: STEPS[kind], part }) : part}>
                {children}
            </Section>
            <Section padded title={t('account.photo.title')}>
                <AppText kind="detail">{t('account.photo.framing')}</AppText>
                {slots.map((slot) => (
                    <FormPhoto key={slot} name={slot} />
                ))}
            </Section>
        </FormPage>
    );
};

export default SubmissionForm;
