// A <LiveList> beside the detail of its chosen row, which is the first until another is chosen.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LiveList, Page } from '../../src/components/ui/index.js';
import { hue, wash } from '../../src/theme/look.js';

const ListAndDetail = ({ header, list, empty, renderRow, renderDetail }) => {
    const [chosenId, choose] = useState(null);
    const chosen = list.rows.find(({ id }) => id === chosenId) ?? list.rows[0];
    // Held on to, so that a refresh never swaps the record under the operator's hands.
    if (chosen && chosen.id !== chosenId) {
        choose(chosen.id);
    }
    return (
        <View style={styles.panes}>
            <View style={styles.list}>
                <Page fixed header={header}>
                    <LiveList
                        list={list}
                        empty={empty}
                        renderRow={(row) => (
                            <View aria-current={row === chosen} style={row === chosen && styles.chosen}>
                                {renderRow(row, () => choose(row.id))}
                            </View>
                        )}
                    />
                </Page>
            </View>
            <View key={chosen?.id} style={styles.detail}>
                {chosen ? renderDetail(chosen) : null}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row', backgroundColor: hue.page },
    list: { width: '36%', maxWidth: 420, borderRightWidth: 1, borderColor: hue.line },
    detail: { flex: 1 },
    chosen: { backgroundColor: wash.accent },
});

export default ListAndDetail;
