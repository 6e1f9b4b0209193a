// Asks once whether employers may find this seeker. Until it is answered, they may not.
import { View } from 'react-native';
import { ActionButton, AppText, ButtonBar, Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useAction } from '../../../hooks/useAction.js';
import { useWords } from '../../../hooks/useWords.js';
import { saveJobPreferences } from '../../../services/matching.service.js';

const FindMeQuestion = () => {
    const { t } = useWords();
    const { profile, verified } = useAccount();
    const decline = useAction(saveJobPreferences);
    const agree = useAction(saveJobPreferences, {
        success: t(verified ? 'jobs.findMe.agreed' : 'jobs.findMe.onceVerified'),
    });
    return profile.findable == null ? (
        <Section padded>
            <View>
                <AppText kind="strong" role="heading">
                    {t('jobs.findMe.question')}
                </AppText>
                <AppText kind="detail">{t('jobs.findMe.detail')}</AppText>
            </View>
            <ButtonBar>
                <ActionButton
                    kind="outlined"
                    tone="text"
                    action={decline}
                    input={{ findable: false }}
                    label={t('jobs.findMe.no')}
                />
                <ActionButton action={agree} input={{ findable: true }} label={t('jobs.findMe.yes')} />
            </ButtonBar>
        </Section>
    ) : null;
};

export default FindMeQuestion;
