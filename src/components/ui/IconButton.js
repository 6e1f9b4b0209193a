// A button that shows only an icon; `label` is what a screen reader says.
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { TOUCH } from '../../theme/look.js';
import Icon from './Icon.js';

const IconButton = ({ icon, label, onPress, tone, disabled, style }) => (
    <TouchableRipple
        role="button"
        aria-label={label}
        borderless
        disabled={disabled}
        onPress={() => onPress()}
        style={[styles.button, style]}
    >
        <Icon name={icon} size={22} tone={disabled ? 'outline' : tone} />
    </TouchableRipple>
);

const styles = StyleSheet.create({
    button: {
        width: TOUCH,
        height: TOUCH,
        borderRadius: TOUCH / 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
});

export default IconButton;
