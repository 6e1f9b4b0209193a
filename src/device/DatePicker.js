// The system's date or time picker, open while mounted: a dialog on Android, in place on iOS,
// where it reports each change and never closes itself.
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { hue } from '../theme/look.js';

const IN_PLACE = { date: 'inline', time: 'spinner' };

const DatePicker = ({ mode, language, value, min, max, onPick, onClose }) => {
    const inPlace = Platform.OS === 'ios';
    const picker = (
        <DateTimePicker
            mode={mode}
            display={inPlace ? IN_PLACE[mode] : 'default'}
            locale={language === 'zh' ? 'zh-CN' : 'en-GB'}
            accentColor={hue.accent}
            is24Hour
            value={value}
            minimumDate={min}
            maximumDate={max}
            onDismiss={onClose}
            onValueChange={(event, picked) => {
                onPick(picked);
                if (!inPlace) {
                    onClose();
                }
            }}
        />
    );
    // Android's dialog jumps back to `value` whenever it gets new props, so it keeps its first ones.
    const [dialog] = useState(picker);
    return inPlace ? picker : dialog;
};

export default DatePicker;
