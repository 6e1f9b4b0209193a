// ChoiceChips in rows that wrap, as far apart down as across.
import { StyleSheet } from 'react-native';
import { gap } from '../../theme/look.js';
import Inline from './Inline.js';

const Chips = (row) => <Inline {...row} style={styles.chips} />;

const styles = StyleSheet.create({ chips: { rowGap: gap.sm } });

export default Chips;
