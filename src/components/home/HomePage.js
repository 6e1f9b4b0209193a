// The frame of the Dashboard and the Work tab: the mark, then a greeting and the date.
import { chinaDate, chinaTime } from '@gongdao/functions/domain/dates.js';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '../../hooks/useAccount.js';
import { useNow } from '../../hooks/useNow.js';
import { useWords } from '../../hooks/useWords.js';
import { gap, hue } from '../../theme/look.js';
import InboxBell from '../alerts/InboxBell.js';
import { AppText, BrandMark, Inline, Page } from '../ui/index.js';

const partOfDay = (time) => (time < '12:00' ? 'morning' : time < '18:00' ? 'afternoon' : 'evening');

const HomePage = ({ children, ...page }) => {
    const { t, format } = useWords();
    const { profile, employer } = useAccount();
    const now = useNow();
    const greeting = t(`home.greetings.${partOfDay(chinaTime(now))}`);
    return (
        <>
            <View style={[styles.top, { paddingTop: useSafeAreaInsets().top }]}>
                <View style={styles.brand}>
                    <BrandMark size={30} />
                    <AppText kind="title">{t('common.appName')}</AppText>
                </View>
                <InboxBell />
            </View>
            <Page {...page}>
                <View style={styles.greeting}>
                    <AppText kind="headline" role="heading" maxFontSizeMultiplier={1.1}>
                        {profile.displayName
                            ? t('home.greetingByName', { greeting, name: profile.displayName })
                            : greeting}
                    </AppText>
                    <Inline style={styles.facts}>
                        <AppText tone="secondary">{format.weekday(chinaDate(now))}</AppText>
                        {employer?.companyName ? (
                            <AppText tone="secondary">{employer.companyName}</AppText>
                        ) : null}
                    </Inline>
                </View>
                {children}
            </Page>
        </>
    );
};

const styles = StyleSheet.create({
    top: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: gap.lg,
        paddingRight: gap.xs,
        backgroundColor: hue.surface,
    },
    brand: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: gap.sm, minHeight: 56 },
    facts: { columnGap: gap.md, rowGap: 0 },
    greeting: { paddingHorizontal: gap.xs },
});

export default HomePage;
