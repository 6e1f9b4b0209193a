// A virtualised list from useList, drawn as white groups, with every state it can be in. Put it in <Page fixed>.
//   rows      what to show, when the screen narrows or reshapes `list.rows`
//   empty     the <Guidance> props for a list with nothing in it
//   filtered  true when a search or a filter may be why it is empty
//   groupOf   row => the heading of its group
import { useEffect } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useOnline } from '../../hooks/useOnline.js';
import { corner, gap, hue } from '../../theme/look.js';
import AppText from './AppText.js';
import Guidance from './Guidance.js';
import Hairline from './Hairline.js';
import ReadState from './ReadState.js';
import { SCROLLING } from './scrolling.js';

const SCREENFUL = 12;

const LiveList = ({
    list,
    rows = list.rows,
    renderRow,
    empty,
    filtered,
    groupOf = () => null,
    header,
    footer,
}) => {
    const online = useOnline();
    const more = online && (list.hasMore || list.loadingMore);

    // Narrowed rows may not fill the screen, and then there is no scrolling to ask for more.
    useEffect(() => {
        if (rows.length < SCREENFUL) {
            list.loadMore();
        }
    });

    const renderItem = ({ item, index }) => {
        const group = groupOf(item);
        const first = index === 0 || groupOf(rows[index - 1]) !== group;
        const last = index === rows.length - 1 || groupOf(rows[index + 1]) !== group;
        return (
            <>
                {first && group ? (
                    <AppText kind="label" role="heading" style={styles.heading}>
                        {group}
                    </AppText>
                ) : null}
                <View testID="list-row" style={[styles.row, first && styles.first, last && styles.last]}>
                    {first ? null : <Hairline />}
                    {renderRow(item)}
                </View>
            </>
        );
    };

    const nothing = filtered ? <ReadState state="filtered" /> : <Guidance {...empty} />;
    const hasHeader = header || list.state !== 'ready' || list.fault;
    return (
        <FlatList
            data={rows}
            renderItem={renderItem}
            keyExtractor={(row) => row.id}
            ListHeaderComponent={
                hasHeader ? (
                    <View style={styles.header}>
                        {header}
                        <ReadState {...list} />
                    </View>
                ) : null
            }
            ListEmptyComponent={list.state === 'ready' && !more ? nothing : null}
            ListFooterComponent={
                more ? <ReadState state="loading" /> : <View style={styles.footer}>{footer}</View>
            }
            onEndReached={list.loadMore}
            onEndReachedThreshold={0.3}
            onRefresh={list.retry}
            refreshing={false}
            initialNumToRender={SCREENFUL}
            windowSize={7}
            // On Android, clipping takes the keyboard from a field.
            removeClippedSubviews={false}
            {...SCROLLING}
            contentContainerStyle={styles.content}
        />
    );
};

const styles = StyleSheet.create({
    content: { padding: gap.lg },
    header: { gap: gap.lg, marginBottom: gap.lg },
    footer: { gap: gap.lg },
    heading: { padding: gap.xs, paddingBottom: gap.sm },
    row: { backgroundColor: hue.surface, overflow: 'hidden' },
    first: { borderTopLeftRadius: corner.lg, borderTopRightRadius: corner.lg },
    last: { borderBottomLeftRadius: corner.lg, borderBottomRightRadius: corner.lg, marginBottom: gap.lg },
});

export default LiveList;
