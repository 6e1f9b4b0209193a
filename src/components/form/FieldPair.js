// Two short fields side by side, or one above the other where they do not fit.
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { gap } from '../../theme/look.js';

const FieldPair = ({ children }) => (
    <View style={styles.pair}>
        {Children.map(children, (field) => field && <View style={styles.half}>{field}</View>)}
    </View>
);

const styles = StyleSheet.create({
    pair: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.md },
    half: { flexGrow: 1, flexBasis: 150 },
});

export default FieldPair;
