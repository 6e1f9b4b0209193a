// Stands where there is nothing to show, and says what to do next. `link` is { label, onPress }.
import { StyleSheet, View } from 'react-native';
import { gap, wash } from '../../theme/look.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Icon from './Icon.js';

const Guidance = ({ icon = 'inbox', tone = 'accent', title, message, link }) => (
    <View style={styles.guidance}>
        <View style={[styles.disc, { backgroundColor: wash[tone] }]}>
            <Icon name={icon} size={28} tone={tone} />
        </View>
        <AppText kind="title" centred>
            {title}
        </AppText>
        {message ? (
            <AppText tone="secondary" centred>
                {message}
            </AppText>
        ) : null}
        {link ? <Button {...link} style={styles.link} /> : null}
    </View>
);

const styles = StyleSheet.create({
    guidance: { alignItems: 'center', gap: gap.xs, paddingHorizontal: gap.lg, paddingVertical: gap.xxl },
    disc: {
        width: 64,
        height: 64,
        borderRadius: 32,
        alignItems: 'center',
        justifyContent: 'center',
        marginBottom: gap.sm,
    },
    link: { minWidth: 160, maxWidth: '100%', marginTop: gap.md },
});

export default Guidance;
