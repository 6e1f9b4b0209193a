// Shows while the app learns who is signed in.
import { StyleSheet, View } from 'react-native';
import { BrandMark, ReadState } from '../../components/ui/index.js';
import { hue } from '../../theme/look.js';

const OpeningScreen = ({ read }) => (
    <View style={styles.page}>
        <BrandMark size={80} />
        <ReadState {...read} state={read.state === 'ready' ? 'loading' : read.state} />
    </View>
);

const styles = StyleSheet.create({
    page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: hue.surface },
});

export default OpeningScreen;
