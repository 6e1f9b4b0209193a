// A button. `kind` is 'filled' for a screen's main action, 'outlined' or 'text'.
// Built on Paper's ripple, because Paper's own button cuts off a label that needs two lines.
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import { corner, gap, hue, TOUCH } from '../../theme/look.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const Button = ({
    label,
    onPress,
    kind = 'filled',
    tone = 'accent',
    icon,
    large,
    busy,
    disabled,
    style,
    maxFontSizeMultiplier,
}) => {
    const ink = disabled ? 'caption' : kind === 'filled' ? 'inverse' : tone;
    const fill = kind === 'filled' && { backgroundColor: disabled ? hue.well : hue[tone] };
    return (
        <TouchableRipple
            role="button"
            aria-label={label}
            aria-busy={busy}
            borderless
            disabled={disabled || busy}
            onPress={() => onPress()}
            style={[
                styles.button,
                kind === 'outlined' && styles.outlined,
                kind === 'outlined' && disabled && styles.faded,
                large && styles.large,
                fill,
                style,
            ]}
        >
            <View style={styles.content}>
                {busy ? <ActivityIndicator size={18} color={hue[ink]} aria-hidden /> : null}
                {icon && !busy ? <Icon name={icon} size={large ? 22 : 18} tone={ink} /> : null}
                <AppText
                    kind={large ? 'figure' : 'strong'}
                    tone={ink}
                    centred
                    maxFontSizeMultiplier={maxFontSizeMultiplier}
                >
                    {label}
                </AppText>
            </View>
        </TouchableRipple>
    );
};

const styles = StyleSheet.create({
    button: {
        minHeight: TOUCH,
        justifyContent: 'center',
        paddingHorizontal: gap.lg,
        paddingVertical: gap.sm,
        borderRadius: corner.md,
    },
    outlined: { borderWidth: 1, borderColor: hue.outline, backgroundColor: hue.surface },
    faded: { borderColor: hue.well, backgroundColor: hue.well },
    large: { minHeight: 64, borderRadius: corner.lg },
    content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: gap.sm },
});

export default Button;
