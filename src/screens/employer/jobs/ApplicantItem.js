// An applicant's row. `withJob` names the job, for a list that spans several.
import ApplicationStatus from '../../../components/jobs/ApplicationStatus.js';
import { useJobWords } from '../../../components/jobs/useJobWords.js';
import { AppText, Initials, Item, Pill } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';

const ApplicantItem = ({ application, withJob, ...item }) => {
    const { format } = useWords();
    const words = useJobWords();
    return (
        <Item
            leading={<Initials name={application.seekerName} />}
            title={application.seekerName}
            detail={words.card(application.card)}
            tags={
                <>
                    <ApplicationStatus application={application} />
                    <AppText kind="caption">{format.moment(application.updatedAt)}</AppText>
                    {withJob ? <Pill label={application.jobTitle} /> : null}
                </>
            }
            {...item}
        />
    );
};

export default ApplicantItem;
