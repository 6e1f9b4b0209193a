// The system's date or time picker, open while mounted: a dialog on Android, in place on iOS.
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';

const DatePicker = ({ mode, language, value, min, max, onPick, onClose }) => {
    const wheel = Platform.OS === 'ios' && mode === 'time';
    const picker = (
        <DateTimePicker
            mode={mode}
            display={wheel ? 'spinner' : Platform.select({ ios: 'inline', default: 'default' })}
            locale={language === 'zh' ? 'zh-CN' : 'en-GB'}
            is24Hour
            value={value}
            minimumDate={min}
            maximumDate={max}
            onDismiss={onClose}
            onValueChange={(event, picked) => {
                onPick(picked);
                if (!wheel) {
                    onClose();
                }
            }}
        />
    );
    // Android's dialog jumps back to `value` whenever it gets new props, so it keeps its first ones.
    const [dialog] = useState(picker);
    return Platform.OS === 'android' ? dialog : picker;
};

export default DatePicker;
