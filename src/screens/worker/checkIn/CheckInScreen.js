// Check-in: consent before first use, a choice of employer for those with several, then the punch.
import { useState } from 'react';
import LocationPromises from '../../../components/map/LocationPromises.js';
import { Button, Dropdown, Guidance, Loaded, Page } from '../../../components/ui/index.js';
import { useCurrentEmployers } from '../../../hooks/useCurrentEmployers.js';
import { useLocationConsent } from '../../../hooks/useLocationConsent.js';
import { useWords } from '../../../hooks/useWords.js';
import PunchPage from './PunchPage.js';
import QueuedPunches from './QueuedPunches.js';
import RefusedPunches from './RefusedPunches.js';

const CheckInScreen = ({ route }) => {
    const { t } = useWords();
    const consent = useLocationConsent();
    const { read, crews, punches, now } = useCurrentEmployers();
    const [chosenId, choose] = useState(route.params?.crewId);
    const [guessedId, guess] = useState(null);
    const crew = crews.find(({ id }) => id === (chosenId ?? guessedId)) ?? crews[0];
    // A punch reorders the employers, and must not change the one that shows.
    if (crew && !guessedId) {
        guess(crew.id);
    }

    if (!crew) {
        return (
            <Page>
                <RefusedPunches punches={punches} />
                <QueuedPunches punches={punches} now={now} />
                <Loaded read={read}>
                    {() => (
                        <Guidance
                            icon="briefcase"
                            title={t('checkIn.noWork.title')}
                            message={t('checkIn.noWork.message')}
                        />
                    )}
                </Loaded>
            </Page>
        );
    }
    if (!consent.given) {
        return (
            <Page footer={<Button large label={t('sites.consent.agree')} onPress={consent.give} />}>
                <Guidance icon="map-pin" title={t('sites.consent.title')} />
                <LocationPromises />
            </Page>
        );
    }
    const choice = crews.length > 1 && (
        <Dropdown
            label={t('checkIn.employer')}
            value={crew.id}
            options={crews.map((each) => ({ value: each.id, label: each.companyName }))}
            onChange={choose}
        />
    );
    const others = chosenId ? [] : crews.filter((other) => other !== crew);
    return (
        <PunchPage
            key={crew.id}
            crew={crew}
            punches={punches}
            header={choice}
            others={others}
            onChoose={choose}
        />
    );
};

export default CheckInScreen;
