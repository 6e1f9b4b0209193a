// The feed's two quicker ways to work. Day work needs a city.
import { useNavigation } from '@react-navigation/native';
import { Button, ButtonBar } from '../../../components/ui/index.js';
import { useNarrow } from '../../../components/ui/useNarrow.js';
import { useWords } from '../../../hooks/useWords.js';

const FeedShortcuts = ({ city }) => {
    const { t } = useWords();
    const { navigate } = useNavigation();
    const roomy = !useNarrow();
    return (
        <ButtonBar>
            {city ? (
                <Button
                    kind="outlined"
                    icon={roomy && 'sunrise'}
                    label={t('dayWork.days.title')}
                    onPress={() => navigate('DayWork', { city })}
                />
            ) : null}
            <Button
                kind="outlined"
                icon={roomy && 'hash'}
                label={t('dayWork.join.title')}
                onPress={() => navigate('JoinCrew')}
            />
        </ButtonBar>
    );
};

export default FeedShortcuts;
