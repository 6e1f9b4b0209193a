// Steps back and forth through days or months. `previous` and `next` are { label, onPress, disabled }.
import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

const Stepper = ({ title, previous, next }) => (
    <View style={styles.stepper}>
        <IconButton icon="chevron-left" {...previous} />
        <AppText kind="title" centred aria-live="polite">
            {title}
        </AppText>
        <IconButton icon="chevron-right" {...next} />
    </View>
);

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

export default Stepper;
