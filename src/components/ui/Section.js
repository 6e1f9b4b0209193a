// A white rounded group of hairline-divided rows, or with `padded` a card of free content.
// `link` is { label, onPress }, shown beside the title.
import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, gap, hue } from '../../theme/look.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Hairline from './Hairline.js';

const divided = (rows) =>
    rows.map((row, index) => (
        <Fragment key={row.key}>
            {index > 0 ? <Hairline /> : null}
            {row}
        </Fragment>
    ));

const Section = ({ title, link, note, padded, children }) => {
    const rows = Children.toArray(children);
    return rows.length === 0 ? null : (
        <View style={styles.section}>
            {title ? (
                <View style={styles.heading}>
                    <AppText kind="label" role="heading">
                        {title}
                    </AppText>
                    {link ? <Button kind="text" {...link} style={styles.link} /> : null}
                </View>
            ) : null}
            <View style={[styles.body, padded && styles.padded]}>{padded ? rows : divided(rows)}</View>
            {note ? (
                <AppText kind="caption" style={styles.note}>
                    {note}
                </AppText>
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    section: { gap: gap.sm },
    heading: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingLeft: gap.xs,
        paddingTop: gap.xs,
    },
    link: { marginVertical: -gap.md, paddingHorizontal: gap.sm },
    body: { borderRadius: corner.lg, backgroundColor: hue.surface, overflow: 'hidden' },
    padded: { gap: gap.lg, padding: gap.lg },
    note: { paddingHorizontal: gap.xs },
});

export default Section;
