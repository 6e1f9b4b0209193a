// The applicants for one job (`jobId`) or for all, by status. A `status` param picks the segment,
// and `applicationId` whose card is open.
import { ENDED } from '@gongdao/functions/domain/jobs/applications.js';
import { useState } from 'react';
import { Segments } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useNameSearch } from '../../../hooks/useNameSearch.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { applicantCount, applicants } from '../../../services/applications.service.js';
import ApplicantsPage from './ApplicantsPage.js';

const SEGMENTS = { fresh: ['applied'], going: ['interviewing', 'offered'], hired: ['hired'], ended: ENDED };

const ApplicantsScreen = ({ navigation, route: { params: { jobId, status, applicationId } = {} } }) => {
    const { t } = useWords();
    const { uid } = useAccount();
    const names = Object.keys(SEGMENTS);
    const segment = names.find((name) => SEGMENTS[name].includes(status)) ?? 'fresh';
    const which = (name) => ({ jobId, statuses: SEGMENTS[name] });
    const [typed, setTyped] = useState('');
    const found = useNameSearch(typed, (nameFilter) => applicants(uid, { ...which(segment), nameFilter }), {
        nameField: 'seekerName',
    });
    const { list } = found;
    const counted = {
        fresh: useValue(applicantCount(uid, which('fresh'))).value,
        going: useValue(applicantCount(uid, which('going'))).value,
    };
    // A count is read once, but a list that is whole stays live.
    const whole = !found.filtered && list.fresh && !list.hasMore && segment in counted;
    const options = names.map((value) => ({
        value,
        label: t(`jobs.applicants.segments.${value}`),
        count: whole && value === segment ? list.rows.length : counted[value],
    }));
    return (
        <ApplicantsPage
            key={`${jobId} ${segment}`}
            found={found}
            typed={typed}
            onType={setTyped}
            jobId={jobId}
            segment={segment}
            openId={applicationId}
            segments={
                <Segments
                    options={options}
                    value={segment}
                    onChange={(name) => navigation.setParams({ status: SEGMENTS[name][0] })}
                />
            }
        />
    );
};

export default ApplicantsScreen;
