// What each side has said, in order: the dispute's own statements, or the given ones.
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords.js';
import { gap } from '../../theme/look.js';
import { AppText, BrandMark, Initials, Section } from '../ui/index.js';

const BADGE = 36;

const Statements = ({ dispute, statements = dispute.statements, title }) => {
    const { t, format } = useWords();
    const names = {
        seeker: dispute.workerName || t('account.role.seeker.name'),
        employer: dispute.companyName,
        operator: t('disputes.staff'),
    };
    return (
        <Section title={title ?? t('disputes.statements')}>
            {statements.map(({ by, text, at }, index) => (
                <View key={index} style={styles.statement}>
                    {by === 'operator' ? (
                        <BrandMark size={BADGE} />
                    ) : (
                        <Initials name={names[by]} company={by === 'employer'} size={BADGE} />
                    )}
                    <View style={styles.words}>
                        <AppText kind="label">{names[by]}</AppText>
                        <AppText selectable>{text}</AppText>
                        <AppText kind="caption">{format.moment(at)}</AppText>
                    </View>
                </View>
            ))}
        </Section>
    );
};

const styles = StyleSheet.create({
    statement: { flexDirection: 'row', gap: gap.md, padding: gap.lg },
    words: { flex: 1, gap: gap.xs },
});

export default Statements;
