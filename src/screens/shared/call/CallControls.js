// The round buttons over the picture. The camera's own come first, then `more`: { name, icon, on, tone, onPress }.
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText, Icon } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';
import { corner, gap, hue, TOUCH } from '../../../theme/look.js';

// What is switched off turns white, so that it stands out.
const Control = ({ name, icon, on, tone = 'secondary', onPress }) => {
    const { t } = useWords();
    const off = on === false;
    return (
        <TouchableRipple
            role={on === undefined ? 'button' : 'switch'}
            aria-checked={on}
            borderless
            rippleColor={hue.caption}
            onPress={() => onPress()}
            style={styles.control}
        >
            <View style={styles.stack}>
                <View style={[styles.disc, { backgroundColor: off ? hue.surface : hue[tone] }]}>
                    <Icon name={icon} size={22} tone={off ? 'bad' : 'inverse'} />
                </View>
                <AppText kind="caption" tone="inverse" centred maxFontSizeMultiplier={1.15}>
                    {t(`talk.call.${name}`)}
                </AppText>
            </View>
        </TouchableRipple>
    );
};

const CallControls = ({ camera: { on, toggle, flip }, more = [] }) => {
    const switchOf = (name, icon) => ({
        name,
        icon: on[name] ? icon : `${icon}-off`,
        on: on[name],
        onPress: () => toggle(name),
    });
    const controls = [
        switchOf('microphone', 'mic'),
        switchOf('camera', 'video'),
        { name: 'flip', icon: 'refresh-cw', onPress: flip },
        ...more,
    ];
    return (
        <View style={styles.row}>
            {controls.map((control) => (
                <Control key={control.name} {...control} />
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'center', padding: gap.xs, backgroundColor: hue.scrim },
    control: { flex: 1, maxWidth: 2 * TOUCH, paddingVertical: gap.sm, borderRadius: corner.lg },
    stack: { alignItems: 'center', gap: gap.xs },
    disc: {
        width: TOUCH,
        height: TOUCH,
        borderRadius: TOUCH / 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
});

export default CallControls;
