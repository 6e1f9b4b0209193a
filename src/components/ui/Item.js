// A row: an `icon` or `leading` part, a title over its `detail` and `tags`, then a `value` over its
// `status`. With `checked` it is a checkbox (or a `radio`); with only `onPress` it leads somewhere.
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { gap } from '../../theme/look.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Initials from './Initials.js';
import Inline from './Inline.js';
import { useNarrow } from './useNarrow.js';

const tickOf = (radio, checked) =>
    (radio ? ['circle', 'check-circle'] : ['square', 'check-square'])[Number(checked)];

// Where room is short, a row with something at its end gives its words the place of its initials and chevron.
const Ornament = ({ crowded, children }) => (useNarrow() && crowded ? null : children);

const Item = ({
    title,
    detail,
    tags,
    value,
    valueKind = 'body',
    valueTone,
    status,
    icon,
    leading,
    trailing,
    tone,
    checked,
    radio,
    disabled,
    onPress,
}) => {
    const ticks = checked !== undefined;
    const ended = Boolean(value || status);
    const start =
        leading?.type === Initials ? (
            <Ornament crowded={ended || Boolean(trailing)}>{leading}</Ornament>
        ) : (
            leading
        );
    const content = (
        <View testID="item" style={styles.row}>
            {ticks ? (
                <Icon name={tickOf(radio, checked)} size={22} tone={checked ? 'accent' : 'caption'} />
            ) : null}
            {icon ? <Icon name={icon} tone={tone} /> : start}
            <View style={styles.words}>
                <AppText kind="item" tone={disabled ? 'caption' : tone}>
                    {title}
                </AppText>
                {detail ? <AppText kind="detail">{detail}</AppText> : null}
                {tags ? <Inline>{tags}</Inline> : null}
            </View>
            {value != null || status ? (
                <View style={styles.end}>
                    {value != null ? (
                        <AppText kind={valueKind} tone={valueTone} style={styles.value}>
                            {value}
                        </AppText>
                    ) : null}
                    {status}
                </View>
            ) : null}
            {trailing}
            {onPress && !disabled && !ticks && !tone ? (
                <Ornament crowded={ended}>
                    <Icon name="chevron-right" size={18} tone="outline" />
                </Ornament>
            ) : null}
        </View>
    );
    const role = ticks ? (radio ? 'radio' : 'checkbox') : 'button';
    return onPress ? (
        <TouchableRipple role={role} aria-checked={checked} disabled={disabled} onPress={() => onPress()}>
            {content}
        </TouchableRipple>
    ) : (
        content
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: gap.md,
        minHeight: 52,
        paddingHorizontal: gap.lg,
        paddingVertical: gap.md,
    },
    words: { flex: 1, gap: 2 },
    end: { maxWidth: '60%', alignItems: 'flex-end', gap: 2 },
    value: { maxWidth: '100%', textAlign: 'right' },
});

export default Item;
