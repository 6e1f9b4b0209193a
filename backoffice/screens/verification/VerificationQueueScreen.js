// The people, or the companies, that wait to be verified, oldest first. The route's name says which.
import { Initials, Item } from '../../../src/components/ui/index.js';
import { useList } from '../../../src/hooks/useList.js';
import { useWords } from '../../../src/hooks/useWords.js';
import ListAndDetail from '../../components/ListAndDetail.js';
import { waitingVerifications } from '../../operator.service.js';
import CompanyReview from './CompanyReview.js';
import PersonReview from './PersonReview.js';

const REVIEWS = { person: PersonReview, company: CompanyReview };

const VerificationQueueScreen = ({ route: { name: kind } }) => {
    const { t, format } = useWords();
    const Review = REVIEWS[kind];
    return (
        <ListAndDetail
            list={useList(waitingVerifications({ kind }))}
            empty={{
                icon: 'check',
                tone: 'good',
                title: t('office.verify.none'),
                message: t('office.mailedOfNew'),
            }}
            renderRow={({ companyName, legalName = companyName, submittedAt }, choose) => (
                <Item
                    leading={<Initials name={legalName} company={kind === 'company'} />}
                    title={legalName}
                    detail={format.moment(submittedAt)}
                    onPress={choose}
                />
            )}
            renderDetail={(submission) => <Review key={submission.submissionId} submission={submission} />}
        />
    );
};

export default VerificationQueueScreen;
