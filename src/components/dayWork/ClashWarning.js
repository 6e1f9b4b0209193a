// Warns a worker whose new work falls in the hours of another employer's. It shows nothing otherwise.
import { clashOf } from '@gongdao/functions/domain/dayWork/clashes.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useValue } from '../../hooks/useValue.js';
import { useWords } from '../../hooks/useWords.js';
import { employersOf } from '../../services/crew.service.js';
import { useJobWords } from '../jobs/useJobWords.js';
import { Callout } from '../ui/index.js';

const ClashWarning = ({ values, employerId }) => {
    const { t } = useWords();
    const words = useJobWords();
    const { uid, role } = useAccount();
    const { value: crews = [] } = useValue(role === 'seeker' && employersOf(uid));
    const clash = clashOf(values, employerId, crews);
    return clash ? (
        <Callout
            tone="wait"
            title={t('dayWork.clash.title')}
            message={t('dayWork.clash.message', {
                companyName: clash.companyName,
                date: clash.date,
                hours: words.shift(clash),
            })}
        />
    ) : null;
};

export default ClashWarning;
