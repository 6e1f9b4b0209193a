// People who suit a job and have agreed to be found, each with an invitation to apply.
import { useJobWords } from '../../../components/jobs/useJobWords.js';
import {
    ActionButton,
    Callout,
    Guidance,
    Initials,
    Item,
    LiveList,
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

const SuggestedPeopleScreen = ({
    route: {
        params: { jobId, firstId },
    },
}) => {
    const { t, word } = useWords();
    const { value: job } = useValue(jobById(jobId));
    const list = useList(suggestedPeople(jobId, firstId));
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
                    job && list.rows.length > 0 ? (
                        <Callout message={t('jobs.suggested.about', { jobTitle: job.title })} />
                    ) : null
                }
                renderRow={(person) => <SuggestedPerson person={person} jobId={jobId} />}
                empty={{
                    icon: 'user-plus',
                    title: t('jobs.suggested.empty.title'),
                    message: t('jobs.suggested.empty.message'),
                }}
            />
        </Page>
    );
};

export default SuggestedPeopleScreen;
