// The line between two rows.
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { gap } from '../../theme/look.js';

const Hairline = () => <Divider style={styles.line} />;

const styles = StyleSheet.create({ line: { marginLeft: gap.lg } });

export default Hairline;
