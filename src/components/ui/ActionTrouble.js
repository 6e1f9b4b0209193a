// Stands above the button of an action from useAction: why it was refused, or else why it is disabled.
import { useWords } from '../../hooks/useWords.js';
import AppText from './AppText.js';
import Callout from './Callout.js';

const ActionTrouble = ({ action, error = action.error }) => {
    const { t } = useWords();
    return action.disabled && !error ? (
        <AppText kind="detail" centred>
            {t('common.needsSignal')}
        </AppText>
    ) : (
        <Callout tone="bad" message={error} />
    );
};

export default ActionTrouble;
