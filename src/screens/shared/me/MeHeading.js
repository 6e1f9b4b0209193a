// Whose account this is.
import { StyleSheet, View } from 'react-native';
import { AppText, Initials, Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useWords } from '../../../hooks/useWords.js';
import { gap } from '../../../theme/look.js';
import { spacedPhone } from '../../../utils/spacedPhone.js';

const MeHeading = () => {
    const { t } = useWords();
    const { profile, employer, role } = useAccount();
    return (
        <Section padded>
            <View style={styles.person}>
                <Initials name={profile.displayName} size={56} />
                <View style={styles.words}>
                    <AppText kind="figure">{profile.displayName || spacedPhone(profile.phone)}</AppText>
                    <AppText tone="secondary">
                        {employer?.companyName || t(`account.role.${role}.name`)}
                    </AppText>
                </View>
            </View>
        </Section>
    );
};

const styles = StyleSheet.create({
    person: { flexDirection: 'row', alignItems: 'center', gap: gap.lg },
    words: { flex: 1 },
});

export default MeHeading;
