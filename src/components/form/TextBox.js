// A labelled text input. `prefix` and `suffix` are units such as ¥ or m.
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { corner, gap, lettering, TOUCH } from '../../theme/look.js';
import Labelled from './Labelled.js';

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
            left={prefix ? <TextInput.Affix text={prefix} /> : undefined}
            right={suffix ? <TextInput.Affix text={suffix} /> : undefined}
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
    narrow: { minWidth: 0 },
    manyLines: { minHeight: 2 * TOUCH, paddingTop: gap.md, paddingBottom: gap.md },
    outline: { borderRadius: corner.md },
});

export default TextBox;
