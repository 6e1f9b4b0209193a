// One job, with Apply pinned below.
import { chinaDate } from '@gongdao/functions/domain/dates.js';
import DisputeButton from '../../../components/disputes/DisputeButton.js';
import JobFacts from '../../../components/jobs/JobFacts.js';
import JobHeadline from '../../../components/jobs/JobHeadline.js';
import { Callout, Initials, Item, Loaded, Page, Pill, Section } from '../../../components/ui/index.js';
import PayRecord from '../../../components/wages/PayRecord.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { companyCardOf, jobById } from '../../../services/jobs.service.js';
import ApplyBar from './ApplyBar.js';

const CompanySection = ({ job }) => {
    const { t } = useWords();
    const { value: card } = useValue(companyCardOf(job.employerId));
    const verified = card?.verifiedAt && t('jobs.detail.verifiedOn', { date: chinaDate(card.verifiedAt) });
    return (
        <Section title={t('jobs.detail.company')}>
            <Item
                leading={<Initials company name={job.companyName} />}
                title={job.companyName}
                detail={card?.address}
                tags={verified ? <Pill tone="good" icon="shield" label={verified} /> : null}
            />
        </Section>
    );
};

const HeldPromise = () => <Callout tone="good" icon="lock" message={useWords().t('wages.held.promise')} />;

const JobDetailScreen = ({ route }) => (
    <Loaded page read={useValue(jobById(route.params.jobId))}>
        {(job) => (
            <Page footer={<ApplyBar job={job} fromTomorrow={route.params.fromTomorrow} />}>
                <JobHeadline job={job} />
                {job.wagesHeld ? <HeldPromise /> : null}
                <JobFacts job={job} />
                <CompanySection job={job} />
                <PayRecord employerId={job.employerId} />
                <DisputeButton subject={{ kind: 'job', id: job.id }} />
            </Page>
        )}
    </Loaded>
);

export default JobDetailScreen;
