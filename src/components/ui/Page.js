// A screen's frame: the offline banner, a pinned `header`, the content, and a pinned `footer` that
// clears the gesture bar. The content scrolls, unless it is a list that does so itself (`fixed`).
// `scroller` comes from useReveal.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gap, hue } from '../../theme/look.js';
import OfflineBanner from './OfflineBanner.js';
import { SCROLLING } from './scrolling.js';

const Page = ({ header, footer, fixed, white, scroller, children }) => {
    const { bottom } = useSafeAreaInsets();
    const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
    const clearance = aboveTabs ? 0 : bottom;
    return (
        <View style={[styles.page, white && styles.white, !footer && { paddingBottom: clearance }]}>
            <OfflineBanner />
            {header ? <View style={styles.header}>{header}</View> : null}
            {fixed ? (
                <View style={styles.fill}>{children}</View>
            ) : (
                <ScrollView {...SCROLLING} {...scroller} contentContainerStyle={styles.content}>
                    {children}
                </ScrollView>
            )}
            {footer ? (
                <View style={[styles.footer, { paddingBottom: gap.md + clearance }]}>{footer}</View>
            ) : null}
        </View>
    );
};

const bar = { gap: gap.sm, paddingHorizontal: gap.lg, backgroundColor: hue.surface, borderColor: hue.line };

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: hue.page },
    white: { backgroundColor: hue.surface },
    fill: { flex: 1 },
    content: { flexGrow: 1, gap: gap.lg, padding: gap.lg, paddingBottom: gap.xl },
    header: { ...bar, paddingVertical: gap.sm, borderBottomWidth: StyleSheet.hairlineWidth },
    footer: { ...bar, paddingTop: gap.md, borderTopWidth: StyleSheet.hairlineWidth },
});

export default Page;
