// One of several options, [{ value, label }], chosen with the system's picker.
import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords.js';
import ChoiceBox from './ChoiceBox.js';

const Dropdown = ({ label, options, value, onChange, marked, faulty, disabled }) => {
    const { t } = useWords();
    const [open, setOpen] = useState(false);
    const chosen = options.findIndex((option) => option.value === value);
    // On iOS the picker is a wheel that opens under the box; elsewhere it lies unseen over the box and takes the tap.
    const wheel = Platform.OS === 'ios';
    return (
        <View>
            <ChoiceBox
                label={label}
                text={options[chosen]?.label}
                marked={marked}
                faulty={faulty}
                disabled={disabled}
                onPress={wheel ? () => setOpen(!open) : undefined}
            />
            {open || !wheel ? (
                <Picker
                    accessibilityLabel={label}
                    prompt={label}
                    enabled={!disabled}
                    selectedValue={String(chosen)}
                    onValueChange={(index) => options[index] && onChange(options[index].value)}
                    style={wheel ? undefined : styles.unseen}
                >
                    {chosen < 0 ? <Picker.Item value="-1" label={t('common.choose')} /> : null}
                    {options.map((option, index) => (
                        <Picker.Item key={index} value={String(index)} label={option.label} />
                    ))}
                </Picker>
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    unseen: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
});

export default Dropdown;
