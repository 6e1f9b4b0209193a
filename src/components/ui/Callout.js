// A tinted box that explains or warns. Without words it shows nothing. `link` is { label, onPress }.
import { StyleSheet, View } from 'react-native';
import { corner, gap, wash } from '../../theme/look.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Icon from './Icon.js';

const ICONS = { good: 'check-circle', wait: 'alert-triangle', bad: 'alert-circle' };

const Callout = ({ tone = 'info', icon = ICONS[tone] ?? 'info', title, message, link }) =>
    title || message ? (
        <View
            role={tone === 'bad' ? 'alert' : undefined}
            aria-live="polite"
            style={[styles.box, { backgroundColor: wash[tone] }]}
        >
            <Icon name={icon} tone={tone} />
            <View style={styles.words}>
                {title ? (
                    <AppText kind="strong" tone={tone}>
                        {title}
                    </AppText>
                ) : null}
                {message ? (
                    <AppText kind={title ? 'detail' : 'body'} tone={tone}>
                        {message}
                    </AppText>
                ) : null}
                {link ? <Button kind="outlined" tone={tone} {...link} style={styles.link} /> : null}
            </View>
        </View>
    ) : null;

const styles = StyleSheet.create({
    box: { flexDirection: 'row', gap: gap.md, padding: gap.md, borderRadius: corner.md },
    words: { flex: 1, gap: 2 },
    link: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: gap.sm },
});

export default Callout;
