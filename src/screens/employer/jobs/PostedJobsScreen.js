// An employer's jobs by status, each with how many applicants wait.
import { jobStandingOf } from '@gongdao/functions/domain/jobs/places.js';
import { useState } from 'react';
import { useJobWords } from '../../../components/jobs/useJobWords.js';
import { Button, Item, LiveList, Page, Pill, Segments } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useList } from '../../../hooks/useList.js';
import { useToday } from '../../../hooks/useNow.js';
import { useValue } from '../../../hooks/useValue.js';
import { useVerifiedGate } from '../../../hooks/useVerifiedGate.js';
import { useWords } from '../../../hooks/useWords.js';
import { newApplicantCount } from '../../../services/applications.service.js';
import { postedJobCount, postedJobs } from '../../../services/jobs.service.js';
import { dotted } from '../../../utils/dotted.js';
import JobStanding from './JobStanding.js';

const PostedJobItem = ({ job, today, onPress }) => {
    const { t, format } = useWords();
    const words = useJobWords();
    const canHire = ['open', 'closed'].includes(jobStandingOf(job, today));
    const { value: count } = useValue(canHire && newApplicantCount(job.employerId, job.id));
    return (
        <Item
            title={job.title}
            detail={dotted(format.pay(job), words.city(job.city), words.dates(job))}
            tags={
                <>
                    {job.status === 'closed' ? <JobStanding job={job} today={today} /> : null}
                    <Pill
                        label={t('jobs.posted.hiredOf', { hired: job.hiredCount, headcount: job.headcount })}
                    />
                    {count > 0 ? <Pill tone="accent" label={t('jobs.posted.waiting', { count })} /> : null}
                </>
            }
            onPress={onPress}
        />
    );
};

const useSegment = (value) => {
    const { t } = useWords();
    const { value: count } = useValue(postedJobCount(useAccount().uid, value));
    return { value, count, label: t(`jobs.posted.segments.${value}`) };
};

const PostedJobsScreen = ({ navigation }) => {
    const { t } = useWords();
    const { uid } = useAccount();
    const today = useToday();
    const passesGate = useVerifiedGate();
    const [status, setStatus] = useState('open');
    const list = useList(postedJobs(uid, status));
    const options = [useSegment('open'), useSegment('draft'), useSegment('closed')];
    return (
        <Page
            fixed
            header={<Segments options={options} value={status} onChange={setStatus} />}
            footer={
                <Button
                    icon="plus"
                    label={t('jobs.posted.post')}
                    onPress={() => passesGate() && navigation.navigate('JobEditor')}
                />
            }
        >
            <LiveList
                list={list}
                renderRow={(job) => (
                    <PostedJobItem
                        job={job}
                        today={today}
                        onPress={() => navigation.navigate('PostedJob', { jobId: job.id })}
                    />
                )}
                empty={{
                    icon: 'briefcase',
                    title: t(
                        options.some(({ count }) => count > 0) || status !== 'open'
                            ? `jobs.posted.empty.${status}.title`
                            : 'jobs.posted.first',
                    ),
                    message: t(`jobs.posted.empty.${status}.message`),
                }}
            />
        </Page>
    );
};

export default PostedJobsScreen;
