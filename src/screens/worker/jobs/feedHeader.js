// The two ways out of the feed's header.
import { useNavigation } from '@react-navigation/native';
import { HeaderButton } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';

const HeaderLink = ({ to, label }) => {
    const { t } = useWords();
    const navigation = useNavigation();
    return <HeaderButton label={t(label)} onPress={() => navigation.navigate(to)} />;
};

export const FEED_HEADER = {
    headerLeft: () => <HeaderLink to="JobPreferences" label="jobs.feed.toPreferences" />,
    headerRight: () => <HeaderLink to="MyApplications" label="jobs.feed.toApplications" />,
};
