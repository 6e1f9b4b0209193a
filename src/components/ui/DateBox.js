// A date ("2027-03-01") or, with mode="time", a time of day ("08:00"), chosen with the system's picker.
import { chinaDate, earlierOf, laterOf } from '@gongdao/functions/domain/dates.js';
import { format as writeLocal } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { useDevice } from '../../context/OutsideContext.js';
import { useWords } from '../../hooks/useWords.js';
import ChoiceBox from './ChoiceBox.js';
import PickerDialog from './PickerDialog.js';

// The picker works in the phone's zone, so the figures on its face go in and out in that zone too.
const MODES = {
    date: { icon: 'calendar', pattern: 'yyyy-MM-dd', toPicker: (date) => parseISO(`${date}T12:00`) },
    time: { icon: 'clock', pattern: 'HH:mm', toPicker: (time) => parseISO(`2027-01-15T${time}`) },
};

const DateBox = ({ mode = 'date', value, min, max, onChange, ...box }) => {
    const { DatePicker, clock } = useDevice();
    const { format, language } = useWords();
    const [open, setOpen] = useState(false);
    const { icon, pattern, toPicker } = MODES[mode];
    const soonest = laterOf(chinaDate(clock.now()), min || '');
    const nearestDate = earlierOf(soonest, max || soonest);
    const picker = {
        mode,
        language,
        label: box.label,
        value: toPicker(value || (mode === 'date' ? nearestDate : '08:00')),
        min: min ? parseISO(min) : undefined,
        max: max ? parseISO(`${max}T23:59`) : undefined,
        onPick: (picked) => onChange(writeLocal(picked, pattern)),
        onClose: () => setOpen(false),
    };
    return (
        <View>
            <ChoiceBox
                {...box}
                icon={icon}
                text={value && mode === 'date' ? format.date(value) : value}
                onPress={() => setOpen(!open)}
            />
            {Platform.OS === 'ios' ? (
                <PickerDialog open={open} {...picker} />
            ) : (
                open && <DatePicker {...picker} />
            )}
        </View>
    );
};

export default DateBox;
