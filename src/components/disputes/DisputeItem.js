// A dispute as a row: what it is about, with whom, and where it stands.
import { useAccount } from '../../hooks/useAccount.js';
import { useWords } from '../../hooks/useWords.js';
import { dotted } from '../../utils/dotted.js';
import { Item, StatusDot } from '../ui/index.js';

const TONES = { open: 'wait', settled: 'good', withdrawn: 'quiet' };

const DisputeItem = ({ dispute: { subject, about, status, outcome, workerName, companyName }, ...row }) => {
    const { t, format } = useWords();
    const { role } = useAccount();
    return (
        <Item
            title={dotted(t(`disputes.kinds.${subject.kind}`), about.title ?? format.day(about.date))}
            detail={dotted(role !== 'seeker' && workerName, role !== 'employer' && companyName)}
            value={about.amountFen == null ? null : format.money(about.amountFen)}
            valueKind="strong"
            tags={
                <StatusDot
                    tone={TONES[status]}
                    label={dotted(
                        t(`disputes.statuses.${status}`),
                        outcome && t(`disputes.verdicts.${outcome.verdict}`),
                    )}
                />
            }
            {...row}
        />
    );
};

export default DisputeItem;
