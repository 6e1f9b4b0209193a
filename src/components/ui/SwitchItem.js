// A row that is on or off. The whole row is the target, since a switch alone is too small for a glove.
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { hue } from '../../theme/look.js';
import Item from './Item.js';

const SwitchItem = ({ value, onChange, disabled, ...row }) => (
    <TouchableRipple
        role="switch"
        aria-label={row.title}
        aria-checked={Boolean(value)}
        disabled={disabled}
        onPress={() => onChange(!value)}
    >
        <Item
            {...row}
            disabled={disabled}
            trailing={
                <View style={[styles.track, value && styles.on]}>
                    <View style={styles.thumb} />
                </View>
            }
        />
    </TouchableRipple>
);

const styles = StyleSheet.create({
    track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: hue.outline },
    on: { alignItems: 'flex-end', backgroundColor: hue.accent },
    thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: hue.surface },
});

export default SwitchItem;
