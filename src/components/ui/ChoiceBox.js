// The face of a field that opens a picker. Without `onPress` it is only the face. `marked` is a filter in use.
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useWords } from '../../hooks/useWords.js';
import { corner, gap, hue, TOUCH, wash } from '../../theme/look.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const ChoiceBox = ({ label, text, icon = 'chevron-down', marked, faulty, disabled, onPress }) => {
    const { t } = useWords();
    const shown = text || t('common.choose');
    const ink = marked ? 'accent' : 'text';
    const face = (
        <View aria-hidden style={[styles.face, marked && styles.marked, faulty && styles.faulty]}>
            <AppText tone={text && !disabled ? ink : 'caption'}>{shown}</AppText>
            <Icon name={icon} size={18} tone="caption" />
        </View>
    );
    return onPress ? (
        <TouchableRipple
            role="button"
            aria-label={`${label}, ${shown}`}
            borderless
            disabled={disabled}
            onPress={() => onPress()}
            style={styles.ripple}
        >
            {face}
        </TouchableRipple>
    ) : (
        face
    );
};

const styles = StyleSheet.create({
    ripple: { borderRadius: corner.md },
    face: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: gap.xs,
        minHeight: TOUCH,
        paddingHorizontal: gap.md,
        borderRadius: corner.md,
        borderWidth: 1,
        borderColor: hue.outline,
        backgroundColor: hue.surface,
    },
    marked: { borderColor: hue.accent, backgroundColor: wash.accent },
    faulty: { borderWidth: 2, borderColor: hue.bad },
});

export default ChoiceBox;
