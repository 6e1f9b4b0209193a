// One of an employer's jobs: how the hiring goes, and the way to its people.
import { jobStandingOf } from '@gongdao/functions/domain/jobs/places.js';
import JobFacts from '../../../components/jobs/JobFacts.js';
import JobHeadline from '../../../components/jobs/JobHeadline.js';
import {
    ActionButton,
    Button,
    Callout,
    CountBadge,
    Figures,
    Item,
    Loaded,
    Page,
    Section,
} from '../../../components/ui/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useToday } from '../../../hooks/useNow.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { newApplicantCount } from '../../../services/applications.service.js';
import { jobById, openJob } from '../../../services/jobs.service.js';
import HeldWages from '../wages/HeldWages.js';
import JobMenu from './JobMenu.js';
import JobStanding from './JobStanding.js';

const EXPLAINED = ['draft', 'filled', 'over', 'removed'];

const Progress = ({ job, open, navigation }) => {
    const { t } = useWords();
    const { value: waiting } = useValue(newApplicantCount(job.employerId, job.id));
    const show = (screen) => () => navigation.navigate(screen, { jobId: job.id });
    return (
        <>
            <Figures
                figures={[
                    { label: t('jobs.posted.wanted'), value: job.headcount },
                    { label: t('jobs.posted.offered'), value: job.offeredCount },
                    { label: t('jobs.posted.hired'), value: job.hiredCount },
                ]}
            />
            <Section>
                <Item
                    icon="users"
                    title={t('jobs.applicants.title')}
                    trailing={<CountBadge count={waiting} />}
                    onPress={show('Applicants')}
                />
                {open ? (
                    <Item
                        icon="user-plus"
                        title={t('jobs.suggested.title')}
                        onPress={show('SuggestedPeople')}
                    />
                ) : null}
                {open ? (
                    <Item
                        icon="hash"
                        title={t('dayWork.crew.title')}
                        detail={t('dayWork.crew.detail')}
                        onPress={show('BringCrew')}
                    />
                ) : null}
            </Section>
        </>
    );
};

const PostedJob = ({ job, navigation }) => {
    const { t } = useWords();
    const today = useToday();
    const standing = jobStandingOf(job, today);
    const publish = useAction(openJob, { verified: true, success: t('jobs.editor.done.open') });
    const opener = (label) => <ActionButton action={publish} input={{ jobId: job.id }} label={label} />;
    const footers = {
        draft: opener(t('jobs.editor.publish')),
        closed: opener(t('jobs.posted.reopen')),
        open: (
            <Button
                label={t('jobs.posted.review')}
                onPress={() => navigation.navigate('Applicants', { jobId: job.id })}
            />
        ),
    };
    return (
        <Page footer={footers[standing]}>
            <JobHeadline job={job}>
                <JobStanding job={job} today={today} />
            </JobHeadline>
            {EXPLAINED.includes(standing) ? (
                <Callout
                    tone={standing === 'removed' ? 'bad' : 'info'}
                    title={job.takedownReason}
                    message={t(`jobs.posted.why.${standing}`)}
                />
            ) : null}
            {job.status === 'draft' ? null : (
                <Progress job={job} open={standing === 'open'} navigation={navigation} />
            )}
            <HeldWages job={job} today={today} open={standing === 'open'} />
            {job.takenDown ? null : <JobMenu job={job} navigation={navigation} />}
            <JobFacts job={job} />
        </Page>
    );
};

const PostedJobScreen = ({ navigation, route }) => (
    <Loaded page read={useValue(jobById(route.params.jobId))}>
        {(job) => <PostedJob job={job} navigation={navigation} />}
    </Loaded>
);

export default PostedJobScreen;
