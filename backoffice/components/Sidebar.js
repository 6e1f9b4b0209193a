// The pages, each queue with how much waits in it, and who is signed in.
import { sumOf } from '@gongdao/functions/domain/numbers.js';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { ActionButton, AppText, BrandMark, CountBadge, Item } from '../../src/components/ui/index.js';
import { useAction } from '../../src/hooks/useAction.js';
import { useValue } from '../../src/hooks/useValue.js';
import { useWords } from '../../src/hooks/useWords.js';
import { endSession } from '../../src/services/session.service.js';
import { fetchedOutdated } from '../../src/store/reads.js';
import { corner, gap, hue, wash } from '../../src/theme/look.js';
import { waitingWork } from '../operator.service.js';
import LanguageButton from './LanguageButton.js';

const RECOUNT_MS = 30_000;

// Every read of a queue is logged, so a page is read again only when more work has come.
const useRefreshOnNewWork = (counts) => {
    const dispatch = useDispatch();
    const total = counts && sumOf(Object.values(counts), (count) => count);
    const last = useRef(total);
    useEffect(() => {
        if (total > last.current) {
            dispatch(fetchedOutdated());
        }
        last.current = total;
    }, [dispatch, total]);
};

const Sidebar = ({ pages, current, onOpen }) => {
    const { t } = useWords();
    const { value: { counts, email } = {}, retry: recount } = useValue(waitingWork, {
        refreshMs: RECOUNT_MS,
    });
    useRefreshOnNewWork(counts);
    const open = (name) => {
        onOpen(name);
        recount();
    };
    return (
        <ScrollView role="navigation" style={styles.bar} contentContainerStyle={styles.content}>
            <View style={styles.brand}>
                <BrandMark size={30} />
                <AppText kind="title">{t('office.title')}</AppText>
            </View>
            {Object.entries(pages).map(([name, { icon, title }]) => (
                <View
                    key={name}
                    aria-current={name === current}
                    style={[styles.page, name === current && styles.current]}
                >
                    <Item
                        icon={icon}
                        title={t(title)}
                        tone={name === current ? 'accent' : 'secondary'}
                        trailing={<CountBadge count={counts?.[name]} />}
                        onPress={() => open(name)}
                    />
                </View>
            ))}
            <View style={styles.foot}>
                <AppText kind="caption" centred>
                    {email}
                </AppText>
                <LanguageButton />
                <ActionButton
                    kind="text"
                    tone="bad"
                    icon="log-out"
                    label={t('account.signOut.label')}
                    action={useAction(endSession)}
                />
            </View>
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    bar: {
        flexGrow: 0,
        width: 244,
        borderRightWidth: 1,
        borderColor: hue.line,
        backgroundColor: hue.surface,
    },
    content: { flexGrow: 1, padding: gap.sm },
    brand: { flexDirection: 'row', alignItems: 'center', gap: gap.sm, padding: gap.sm, marginBottom: gap.md },
    page: { overflow: 'hidden', borderRadius: corner.md },
    current: { backgroundColor: wash.accent },
    foot: { marginTop: 'auto', paddingTop: gap.lg },
});

export default Sidebar;
