// People who suit a job and have agreed to be found, each with an invitation to apply.
import { useJobWords } from '../../../components/jobs/useJobWords.js';
import {
    ActionButton,
    Callout,
    Guidance,
    Initials,
    Item,
    LiveList,
    Loaded,
    Page,
    StatusDot,
} from '../../../components/ui/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useList } from '../../../hooks/useList.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { jobById } from '../../../services/jobs.service.js';
import { inviteToApply, suggestedPeople } from '../../../services/matching.service.js';

const SuggestedPerson = ({ person, jobId }) => {
    const { t } = useWords();
    const words = useJobWords();
    const invite = useAction(inviteToApply, { verified: true, success: t('jobs.suggested.sent') });
    const status =
        (person.applied && <StatusDot tone="good" label={t('jobs.suggested.applied')} />) ||
        (person.invited && <StatusDot tone="info" label={t('jobs.suggested.invited')} />);
    return (
        <Item
            leading={<Initials name={person.name} />}
            title={person.name}
            detail={words.card(person.card)}
            trailing={
                status || (
                    <ActionButton
                        kind="outlined"
                        action={invite}
                        input={{ jobId, seekerId: person.id }}
                        label={t('jobs.suggested.invite')}
                    />
                )
            }
        />
    );
};

const Suggestions = ({ job, firstId }) => {
    const { t, word } = useWords();
    const list = useList(suggestedPeople(job.id, firstId));
    // An alert may lead here after its job has closed.
    if (list.fault?.reason === 'job-not-open') {
        return (
            <Page>
                <Guidance icon="briefcase" title={word(list.fault)} message={t('jobs.suggested.onlyOpen')} />
            </Page>
        );
    }
    return (
        <Page fixed>
            <LiveList
                list={list}
                header={
                    list.rows.length > 0 ? (
                        <Callout message={t('jobs.suggested.about', { jobTitle: job.title })} />
                    ) : null
                }
                renderRow={(person) => <SuggestedPerson person={person} jobId={job.id} />}
                empty={{
                    icon: 'user-plus',
                    title: t('jobs.suggested.empty.title'),
                    message: t('jobs.suggested.empty.message'),
                }}
            />
        </Page>
    );
};

const SuggestedPeopleScreen = ({ route: { params } }) => (
    <Loaded page read={useValue(jobById(params.jobId))}>
        {(job) => <Suggestions job={job} firstId={params.firstId} />}
    </Loaded>
);

export default SuggestedPeopleScreen;
