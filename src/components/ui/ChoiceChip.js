// A filter or an option, on or off. Without `chosen` it is a plain button.
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { corner, gap, hue, TOUCH, wash } from '../../theme/look.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const ChoiceChip = ({ label, icon, chosen, disabled, onPress }) => {
    const tone = chosen ? 'accent' : 'secondary';
    return (
        <TouchableRipple
            role={chosen === undefined ? 'button' : 'checkbox'}
            aria-checked={chosen}
            borderless
            disabled={disabled}
            onPress={() => onPress()}
            style={[styles.chip, chosen && styles.chosen]}
        >
            <View style={styles.content}>
                {icon ? <Icon name={icon} size={16} tone={tone} /> : null}
                <AppText kind="item" tone={tone}>
                    {label}
                </AppText>
            </View>
        </TouchableRipple>
    );
};

const styles = StyleSheet.create({
    chip: {
        minHeight: TOUCH,
        maxWidth: '100%',
        justifyContent: 'center',
        paddingHorizontal: gap.md,
        borderRadius: corner.md,
        borderWidth: 1,
        borderColor: hue.outline,
        backgroundColor: hue.surface,
    },
    chosen: { borderColor: hue.accent, backgroundColor: wash.accent },
    content: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});

export default ChoiceChip;
