// The browser's own date or time input.
import { format, isValid, parse } from 'date-fns';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const LOOK = { marginTop: 8, padding: 12, font: '15px system-ui' };

const DatePicker = ({ mode, label, value, min, max, onPick, onClose }) => {
    const written = (date) => date && format(date, PATTERNS[mode]);
    const pick = ({ target }) => {
        const picked = parse(target.value, PATTERNS[mode], value);
        if (isValid(picked) && target.validity.valid) {
            onPick(picked);
        }
    };
    const finish = (event) => {
        if (event.key === 'Enter') {
            pick(event);
            onClose();
        }
    };
    return (
        <input
            autoFocus
            type={mode}
            aria-label={label}
            defaultValue={written(value)}
            min={written(min)}
            max={written(max)}
            onChange={pick}
            onKeyDown={finish}
            style={LOOK}
        />
    );
};

export default DatePicker;
