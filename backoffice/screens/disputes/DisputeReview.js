// One dispute: its parties, what they said and the records, with the ways to ask and to settle.
import { natureOf, VERDICTS } from '@gongdao/functions/domain/disputes.js';
import { disputeSettlement } from '@gongdao/functions/domain/schemas/disputes.js';
import { useState } from 'react';
import DisputeOutcome from '../../../src/components/disputes/DisputeOutcome.js';
import StatementDialog from '../../../src/components/disputes/StatementDialog.js';
import Statements from '../../../src/components/disputes/Statements.js';
import { FormChips, FormText } from '../../../src/components/form/index.js';
import { AppText, Button, ButtonBar, Loaded, Page, Section } from '../../../src/components/ui/index.js';
import { useValue } from '../../../src/hooks/useValue.js';
import { useWords } from '../../../src/hooks/useWords.js';
import AccountLink from '../../components/AccountLink.js';
import FormButton from '../../components/FormButton.js';
import { askParties, disputeWithEvidence, settleDispute } from '../../operator.service.js';
import Evidence from './Evidence.js';

const Decisions = ({ dispute }) => {
    const { t } = useWords();
    const [asking, setAsking] = useState(false);
    return (
        <>
            <ButtonBar>
                <Button kind="outlined" label={t('office.disputes.ask')} onPress={() => setAsking(true)} />
                <FormButton
                    kind="filled"
                    words="office.settle"
                    schema={disputeSettlement}
                    service={settleDispute}
                    input={{ disputeId: dispute.id }}
                >
                    <FormChips
                        name="verdict"
                        label={t('disputes.outcome')}
                        options={VERDICTS.map((value) => ({ value, label: t(`disputes.verdicts.${value}`) }))}
                    />
                    <FormText
                        multiline
                        name="text"
                        label={t('office.settle.grounds')}
                        hint={t(`disputes.${natureOf(dispute.subject)}.readers`)}
                    />
                </FormButton>
            </ButtonBar>
            <StatementDialog
                open={asking}
                onClose={() => setAsking(false)}
                title={t('office.disputes.ask')}
                dispute={dispute}
                service={askParties}
            />
        </>
    );
};

const DisputeReview = ({ disputeId }) => {
    const { t } = useWords();
    return (
        <Loaded page read={useValue(disputeWithEvidence({ disputeId }))}>
            {(dispute) => (
                <Page footer={dispute.status === 'open' ? <Decisions dispute={dispute} /> : null}>
                    <DisputeOutcome dispute={dispute} />
                    <Section>
                        {Object.entries({ seeker: dispute.workerName, employer: dispute.companyName }).map(
                            ([role, name]) => (
                                <AccountLink
                                    key={role}
                                    uid={dispute.sides[role]}
                                    role={role}
                                    name={name}
                                    value={role === dispute.openedBy ? t('office.disputes.opener') : null}
                                />
                            ),
                        )}
                    </Section>
                    <Statements dispute={dispute} />
                    <AppText kind="title" role="heading">
                        {t(`office.disputes.evidence.${natureOf(dispute.subject)}`)}
                    </AppText>
                    <Evidence dispute={dispute} />
                </Page>
            )}
        </Loaded>
    );
};

export default DisputeReview;
