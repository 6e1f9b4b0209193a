// A company's details, over the licence that they must match.
import { PHOTO_SLOTS } from '@gongdao/functions/domain/identity/verification.js';
import { companyDecision } from '@gongdao/functions/domain/schemas/operator.js';
import VerifyStatus from '../../../src/components/account/VerifyStatus.js';
import { ButtonBar, Item, Page, Section } from '../../../src/components/ui/index.js';
import { useWords } from '../../../src/hooks/useWords.js';
import AccountLink from '../../components/AccountLink.js';
import FormButton from '../../components/FormButton.js';
import Photos from '../../components/Photos.js';
import { decideCompany } from '../../operator.service.js';
import RejectionButton from './RejectionButton.js';

const DECISION = { schema: companyDecision, service: decideCompany };

const CompanyReview = ({ submission }) => {
    const { t } = useWords();
    const { uid, submissionId, companyName, ownerName, ownerStatus } = submission;
    const footer = (
        <ButtonBar>
            <RejectionButton submission={submission} {...DECISION} />
            <FormButton
                kind="filled"
                words="office.approve"
                about={companyName}
                input={{ uid, submissionId, verdict: 'approve' }}
                {...DECISION}
            />
        </ButtonBar>
    );
    return (
        <Page footer={footer}>
            <Section title={t('office.verify.checkDetails')}>
                {['companyName', 'creditCode', 'address'].map((fact) => (
                    <Item key={fact} title={t(`account.verify.${fact}`)} value={submission[fact]} />
                ))}
                <AccountLink
                    uid={uid}
                    name={ownerName}
                    detail={t('office.verify.owner')}
                    status={<VerifyStatus status={ownerStatus} />}
                />
            </Section>
            <Photos uid={uid} submissionId={submissionId} slots={PHOTO_SLOTS.company} />
        </Page>
    );
};

export default CompanyReview;
