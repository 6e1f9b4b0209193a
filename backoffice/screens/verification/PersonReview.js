// A person's ID card. Approving takes the number on the photo, which the server compares with the one given.
import { PHOTO_SLOTS } from '@gongdao/functions/domain/identity/verification.js';
import { personDecision } from '@gongdao/functions/domain/schemas/operator.js';
import { ActionForm, FormText } from '../../../src/components/form/index.js';
import { Button, ButtonBar, Callout, Page, Section } from '../../../src/components/ui/index.js';
import { useWords } from '../../../src/hooks/useWords.js';
import AccountLink from '../../components/AccountLink.js';
import Photos from '../../components/Photos.js';
import { decidePerson } from '../../operator.service.js';
import RejectionButton from './RejectionButton.js';

const DECISION = { schema: personDecision, service: decidePerson };

const PersonReview = ({ submission }) => {
    const { t } = useWords();
    const { uid, submissionId, role, legalName } = submission;
    return (
        <ActionForm
            {...DECISION}
            toInput={(values) => ({ ...values, uid, submissionId, verdict: 'approve' })}
            options={{ success: t('office.approve.done') }}
        >
            {({ action: { refusal }, error, submitButton }) => (
                <Page
                    footer={
                        <>
                            <Callout tone="bad" message={error} />
                            <ButtonBar>
                                <RejectionButton submission={submission} {...DECISION} />
                                <Button label={t('office.approve.button')} {...submitButton} />
                            </ButtonBar>
                        </>
                    }
                >
                    <Section title={t('office.verify.checkName')}>
                        <AccountLink uid={uid} name={legalName} value={t(`account.role.${role}.name`)} />
                    </Section>
                    <Photos uid={uid} submissionId={submissionId} slots={PHOTO_SLOTS.person} />
                    <Section padded>
                        <FormText
                            autoFocus
                            name="idNumber"
                            label={t('office.verify.seenNumber')}
                            hint={t('office.verify.seenNumberHint')}
                            autoComplete="off"
                            onSubmitEditing={() => submitButton.onPress()}
                        />
                    </Section>
                    <Section>
                        {refusal?.details.holderId ? (
                            <AccountLink uid={refusal.details.holderId} name={t('office.verify.holder')} />
                        ) : null}
                    </Section>
                </Page>
            )}
        </ActionForm>
    );
};

export default PersonReview;
