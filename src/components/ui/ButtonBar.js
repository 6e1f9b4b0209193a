// Buttons side by side at equal width, the main one last.
import { Children, cloneElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { gap } from '../../theme/look.js';

const ButtonBar = ({ children }) => (
    <View style={styles.bar}>
        {Children.toArray(children).map((button) => cloneElement(button, { style: styles.share }))}
    </View>
);

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', gap: gap.md },
    share: { flex: 1, paddingHorizontal: gap.sm },
});

export default ButtonBar;
