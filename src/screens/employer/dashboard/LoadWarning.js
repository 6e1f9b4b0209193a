// A queue that failed to load is hidden like an empty one, so the Dashboard says when its counts fail.
import { useDispatch } from 'react-redux';
import { Callout } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { postedJobCount } from '../../../services/jobs.service.js';
import { fetchedOutdated } from '../../../store/reads.js';

const LoadWarning = () => {
    const { t } = useWords();
    const dispatch = useDispatch();
    const retry = { label: t('common.retry'), onPress: () => dispatch(fetchedOutdated()) };
    const { state } = useValue(postedJobCount(useAccount().uid, 'open'));
    return <Callout tone="wait" message={state === 'failed' && t('home.notLoaded')} link={retry} />;
};

export default LoadWarning;
