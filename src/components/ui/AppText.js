// Text in one of the look's letterings; `tone` names one of its hues.
import { StyleSheet, Text } from 'react-native';
import { hue, lettering } from '../../theme/look.js';

const AppText = ({ kind = 'body', tone, centred, style, ...rest }) => (
    <Text
        style={[styles.text, lettering[kind], tone && { color: hue[tone] }, centred && styles.centred, style]}
        {...rest}
    />
);

const styles = StyleSheet.create({
    text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
    centred: { textAlign: 'center' },
});

export default AppText;
