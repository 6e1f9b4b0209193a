// The worker's home. The first city chosen becomes the seeker's own; later ones are only looked at.
import { useState } from 'react';
import VerificationPrompt from '../../../components/account/VerificationPrompt.js';
import CityDialog from '../../../components/jobs/CityDialog.js';
import { Guidance, Page } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useAction } from '../../../hooks/useAction.js';
import { useWords } from '../../../hooks/useWords.js';
import { saveJobPreferences } from '../../../services/matching.service.js';
import FeedShortcuts from '../dayWork/FeedShortcuts.js';
import Feed from './Feed.js';

const JobsScreen = ({ navigation }) => {
    const { t } = useWords();
    const { profile } = useAccount();
    const [choosing, setChoosing] = useState(false);
    const [visit, setVisit] = useState(null);
    const saveCity = useAction(saveJobPreferences);
    const city = visit && visit.from === profile.city ? visit.city : profile.city;
    const choose = (chosen) =>
        profile.city ? setVisit({ city: chosen, from: profile.city }) : saveCity.run({ city: chosen });
    const ask = () => setChoosing(true);
    return (
        <>
            {city ? (
                <Feed city={city} onCityPress={ask} saveCity={saveCity} navigation={navigation} />
            ) : (
                <Page>
                    <Guidance
                        icon="map-pin"
                        title={t('jobs.feed.noCity.title')}
                        message={t('jobs.feed.noCity.message')}
                        link={{
                            label: t('jobs.city.choose'),
                            onPress: ask,
                            busy: saveCity.busy,
                            disabled: saveCity.disabled,
                        }}
                    />
                    <VerificationPrompt />
                    <FeedShortcuts />
                </Page>
            )}
            <CityDialog open={choosing} onClose={() => setChoosing(false)} value={city} onChoose={choose} />
        </>
    );
};

export default JobsScreen;
