// A shift's times, where it stands, and its anomalies in words. `dated` adds its day.
import { anomaliesOf, lengthOf, standingAt } from '@gongdao/functions/domain/attendance/shifts.js';
import { useDevice } from '../../context/OutsideContext.js';
import { useWords } from '../../hooks/useWords.js';
import { dotted } from '../../utils/dotted.js';
import EntryRow from './EntryRow.js';
import { spanOf, STANDING_TONES } from './shiftWords.js';

const ShiftItem = ({ shift, dated, ...row }) => {
    const words = useWords();
    const { t, format } = words;
    const standing = standingAt(shift, useDevice().clock.now());
    const decided = standing === 'ok' && shift.decisions?.at(-1).kind;
    // "No check-out" is the standing already, and once mended it is history.
    const anomalies = anomaliesOf(shift).filter((anomaly) => anomaly !== 'missed-out');
    return (
        <EntryRow
            {...row}
            title={dotted(dated && format.day(shift.date), spanOf(shift, words))}
            detail={dotted(
                lengthOf(shift) > 0 && format.duration(lengthOf(shift)),
                !row.name && shift.siteName,
            )}
            status={{
                tone: STANDING_TONES[standing],
                label: t(decided ? `attendance.decided.${decided}` : `attendance.standings.${standing}`),
            }}
            pills={anomalies.map((anomaly) => ({
                label: t(`attendance.anomalies.${anomaly}`),
                tone: shift.verdict ? 'quiet' : 'wait',
            }))}
        />
    );
};

export default ShiftItem;
