// A labelled text input. `prefix` and `suffix` are units such as ¥ or m.
import { TextInput as BareInput, StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { corner, gap, lettering, TOUCH } from '../../theme/look.js';
import AppText from '../ui/AppText.js';
import Labelled from './Labelled.js';

// Paper's own affix shows only once the field is in use, and leaves a gap until then.
const between = (prefix, suffix) =>
    function renderInput(input) {
        return (
            <View style={styles.line}>
                {prefix ? (
                    <AppText tone="secondary" style={styles.prefix}>
                        {prefix}
                    </AppText>
                ) : null}
                <BareInput
                    {...input}
                    style={[
                        input.style,
                        styles.typed,
                        prefix && styles.afterPrefix,
                        suffix && styles.beforeSuffix,
                    ]}
                />
                {suffix ? (
                    <AppText tone="secondary" style={styles.suffix}>
                        {suffix}
                    </AppText>
                ) : null}
            </View>
        );
    };

const TextBox = ({
    label,
    optional,
    hint,
    error,
    beside,
    value,
    onChange,
    prefix,
    suffix,
    multiline,
    ...input
}) => (
    <Labelled label={label} optional={optional} hint={hint} error={error} beside={beside}>
        <TextInput
            mode="outlined"
            aria-label={label}
            value={value ?? ''}
            onChangeText={onChange}
            error={Boolean(error)}
            multiline={multiline}
            render={prefix || suffix ? between(prefix, suffix) : undefined}
            style={[styles.input, !multiline && styles.oneLine]}
            contentStyle={multiline ? styles.manyLines : styles.narrow}
            outlineStyle={styles.outline}
            {...input}
        />
    </Labelled>
);

const styles = StyleSheet.create({
    input: { fontSize: lettering.body.fontSize },
    oneLine: { height: TOUCH },
    narrow: { minWidth: 0, paddingHorizontal: gap.md },
    manyLines: { minHeight: 2 * TOUCH, paddingHorizontal: gap.md, paddingTop: gap.md, paddingBottom: gap.md },
    line: { flexDirection: 'row', alignItems: 'center' },
    typed: { flex: 1, width: 0 },
    prefix: { flexShrink: 0, paddingLeft: gap.md },
    afterPrefix: { paddingLeft: gap.sm },
    suffix: { flexShrink: 0, paddingRight: gap.md },
    beforeSuffix: { paddingRight: gap.xs },
    outline: { borderRadius: corner.md },
});

export default TextBox;
