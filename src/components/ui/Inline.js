// Small things in a row that wraps.
import { StyleSheet, View } from 'react-native';
import { gap } from '../../theme/look.js';

const Inline = ({ style, ...rest }) => <View style={[styles.row, style]} {...rest} />;

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: gap.sm, rowGap: gap.xs },
});

export default Inline;
