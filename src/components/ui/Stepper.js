// Steps back and forth through days or months. `previous` and `next` are { label, onPress, disabled }.
// `children`, such as a <DateBox>, take the title's place.
import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

const Stepper = ({ title, previous, next, children }) => (
    <View style={styles.stepper}>
        <IconButton icon="chevron-left" {...previous} />
        {children ? (
            <View style={styles.middle}>{children}</View>
        ) : (
            <AppText kind="title" centred aria-live="polite">
                {title}
            </AppText>
        )}
        <IconButton icon="chevron-right" {...next} />
    </View>
);

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    middle: { flex: 1 },
});

export default Stepper;
