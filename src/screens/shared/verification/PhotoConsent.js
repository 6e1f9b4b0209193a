// Says what happens to an ID card, and asks, before any of it is taken.
import { useNavigation } from '@react-navigation/native';
import { Button, ButtonBar, Guidance, Item, Page, Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useWords } from '../../../hooks/useWords.js';

const POINTS = { taken: 'credit-card', seen: 'eye', number: 'lock', kept: 'trash-2' };

const PhotoConsent = ({ onAgree }) => {
    const { t } = useWords();
    const { role } = useAccount();
    const navigation = useNavigation();
    const footer = (
        <ButtonBar>
            <Button
                kind="outlined"
                tone="text"
                label={t('account.consent.decline')}
                onPress={navigation.goBack}
            />
            <Button label={t('account.consent.agree')} onPress={onAgree} />
        </ButtonBar>
    );
    return (
        <Page footer={footer}>
            <Guidance
                icon="shield"
                title={t('account.consent.title')}
                message={t(`account.prompt.${role}`)}
            />
            <Section>
                {Object.entries(POINTS).map(([point, icon]) => (
                    <Item
                        key={point}
                        icon={icon}
                        title={t(`account.consent.${point}.title`)}
                        detail={t(`account.consent.${point}.detail`)}
                    />
                ))}
            </Section>
            <Button
                kind="text"
                label={t('account.privacy.title')}
                onPress={() => navigation.navigate('Privacy')}
            />
        </Page>
    );
};

export default PhotoConsent;
