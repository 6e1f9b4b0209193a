// A worker's days, hours and earnings in one month.
import { earnedInMonth, workIn } from '@gongdao/functions/domain/attendance/days.js';
import { useToday } from '../../hooks/useNow.js';
import { useValue } from '../../hooks/useValue.js';
import { useWords } from '../../hooks/useWords.js';
import { timesheetOf } from '../../services/timesheets.service.js';
import { Figures } from '../ui/index.js';
import { hoursIn } from './shiftWords.js';

const MonthFigures = ({ crew, month }) => {
    const { t, format } = useWords();
    const today = useToday();
    const { value: sheet, state } = useValue(timesheetOf(crew.id, month));
    const { dates, timeMs } = workIn(sheet);
    const values = {
        days: dates.length,
        hours: hoursIn(timeMs),
        earned: format.money(earnedInMonth(crew, sheet, month, today)),
    };
    return (
        <Figures
            figures={Object.entries(values).map(([name, value]) => ({
                label: t(`attendance.month.${name}`),
                value: state === 'ready' ? value : undefined,
            }))}
        />
    );
};

export default MonthFigures;
