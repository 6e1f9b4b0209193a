// The privacy notice.
import { AppText, Page, Section } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';

const PARTS = ['phone', 'identity', 'location', 'camera', 'employers', 'providers', 'rights'];

const PrivacyScreen = () => {
    const { t } = useWords();
    return (
        <Page>
            {PARTS.map((part) => (
                <Section key={part} padded title={t(`account.privacy.${part}.title`)}>
                    <AppText selectable>{t(`account.privacy.${part}.text`)}</AppText>
                </Section>
            ))}
        </Page>
    );
};

export default PrivacyScreen;
