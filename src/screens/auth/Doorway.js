// The frame of the screens before Home: a white column under a heading. `corner` stands top right,
// on a screen that has no header.
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, BrandMark, Page } from '../../components/ui/index.js';
import { gap, hue } from '../../theme/look.js';

const Doorway = ({ corner, title, subtitle, footer, children }) => {
    const { top } = useSafeAreaInsets();
    return (
        <View style={[styles.screen, corner && { paddingTop: top }]}>
            <Page white footer={footer}>
                {corner ? <View style={styles.corner}>{corner}</View> : null}
                <View style={styles.column}>
                    <View style={styles.heading}>
                        {corner ? <BrandMark /> : null}
                        <AppText kind="headline" role="heading" centred style={styles.title}>
                            {title}
                        </AppText>
                        <AppText tone="secondary" centred>
                            {subtitle}
                        </AppText>
                    </View>
                    {children}
                </View>
            </Page>
        </View>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: hue.surface },
    corner: { alignSelf: 'flex-end', margin: -gap.sm },
    column: { alignSelf: 'center', width: '100%', maxWidth: 420, gap: gap.lg, paddingHorizontal: gap.sm },
    heading: { alignItems: 'center', gap: gap.xs, paddingVertical: gap.lg },
    title: { marginTop: gap.md },
});

export default Doorway;
