// A verification's status, as a dot and a word.
import { useWords } from '../../hooks/useWords.js';
import { StatusDot } from '../ui/index.js';

const TONES = { none: 'quiet', pending: 'wait', verified: 'good', rejected: 'bad' };

const VerifyStatus = ({ status }) => {
    const { t } = useWords();
    return <StatusDot tone={TONES[status]} label={t(`account.statuses.${status}`)} />;
};

export default VerifyStatus;
