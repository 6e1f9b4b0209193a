// The field above a list that narrows it.
import { StyleSheet, TextInput, View } from 'react-native';
import { useWords } from '../../hooks/useWords.js';
import { corner, gap, hue, lettering, TOUCH } from '../../theme/look.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';

const SearchBox = ({ label, value, onChange }) => {
    const { t } = useWords();
    return (
        <View style={styles.box}>
            <Icon name="search" size={18} tone="caption" />
            <TextInput
                aria-label={label}
                placeholder={label}
                placeholderTextColor={hue.caption}
                value={value}
                onChangeText={onChange}
                autoCorrect={false}
                autoCapitalize="none"
                enterKeyHint="search"
                style={styles.input}
            />
            {value ? <IconButton icon="x" label={t('common.clear')} onPress={() => onChange('')} /> : null}
        </View>
    );
};

const styles = StyleSheet.create({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: gap.sm,
        paddingLeft: gap.md,
        borderRadius: corner.md,
        backgroundColor: hue.well,
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH,
        fontSize: lettering.body.fontSize,
        color: hue.text,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
});

export default SearchBox;
