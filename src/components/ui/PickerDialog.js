// Holds the iOS date or time picker, which lies in the page and is wider than most fields. Its wheel
// reports only changes, so the button takes the value that it shows.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/OutsideContext.js';
import { useWords } from '../../hooks/useWords.js';
import { gap } from '../../theme/look.js';
import BottomDialog from './BottomDialog.js';
import Button from './Button.js';

const PickerDialog = ({ open, value, onPick, onClose, ...picker }) => {
    const { DatePicker } = useDevice();
    const { t } = useWords();
    const [turnedTo, setTurnedTo] = useState(null);
    const shown = turnedTo ?? value;
    const close = () => {
        setTurnedTo(null);
        onClose();
    };
    const finish = () => {
        onPick(shown);
        close();
    };
    return (
        <BottomDialog
            open={open}
            onClose={close}
            title={picker.label}
            footer={<Button label={t('common.done')} onPress={finish} />}
        >
            <View style={styles.wide}>
                <DatePicker {...picker} value={shown} onPick={setTurnedTo} />
            </View>
        </BottomDialog>
    );
};

const styles = StyleSheet.create({ wide: { alignItems: 'center', marginHorizontal: -gap.lg } });

export default PickerDialog;
