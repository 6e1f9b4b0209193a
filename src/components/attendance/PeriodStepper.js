// Steps `date` through days or months, up to today. A day can also be picked.
import { addDays, addMonths, earlierOf, lastDateOf, monthOf } from '@gongdao/functions/domain/dates.js';
import { useToday } from '../../hooks/useNow.js';
import { useWords } from '../../hooks/useWords.js';
import { DateBox, Stepper } from '../ui/index.js';

const PERIODS = {
    day: { step: addDays, endOf: (date) => date },
    month: {
        step: (date, count) => lastDateOf(addMonths(monthOf(date), count)),
        endOf: (date) => lastDateOf(monthOf(date)),
    },
};

const PeriodStepper = ({ by, date, onChange }) => {
    const { t, format } = useWords();
    const today = useToday();
    const { step, endOf } = PERIODS[by];
    return (
        <Stepper
            title={format.month(date)}
            previous={{ label: t(`attendance.previous.${by}`), onPress: () => onChange(step(date, -1)) }}
            next={{
                label: t(`attendance.next.${by}`),
                disabled: endOf(date) >= today,
                onPress: () => onChange(earlierOf(step(date, 1), today)),
            }}
        >
            {by === 'day' ? (
                <DateBox label={t('attendance.date')} value={date} max={today} onChange={onChange} />
            ) : null}
        </Stepper>
    );
};

export default PeriodStepper;
