// What a person agrees to before their position is first read.
import { useAccount } from '../../hooks/useAccount.js';
import { useWords } from '../../hooks/useWords.js';
import { Item, Section } from '../ui/index.js';

const LocationPromises = () => {
    const { t } = useWords();
    const { role } = useAccount();
    return (
        <Section>
            <Item icon="map-pin" title={t(`sites.consent.${role}.why`)} />
            <Item icon="eye" title={t(`sites.consent.${role}.who`)} />
            <Item icon="shield" title={t(`sites.consent.${role}.when`)} />
        </Section>
    );
};

export default LocationPromises;
