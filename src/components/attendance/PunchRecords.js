// The punches behind a shift, as they were made.
import { useValue } from '../../hooks/useValue.js';
import { useWords } from '../../hooks/useWords.js';
import { punchesOn } from '../../services/timesheets.service.js';
import { dotted } from '../../utils/dotted.js';
import { Item, Section } from '../ui/index.js';
import { timeFrom } from './shiftWords.js';

// `punches` are those of the shift's date.
export const PunchRows = ({ shift, punches = [] }) => {
    const words = useWords();
    const { t } = words;
    const made = ['in', 'out'].flatMap((type) =>
        punches.filter((punch) => punch.shiftId === shift.id && punch.type === type && !punch.byServer),
    );
    return (
        <Section title={t('attendance.punches.title')}>
            {made.map(({ id, type, at, site, distanceM, accuracyM, reasons, receivedAt }) => (
                <Item
                    key={id}
                    title={dotted(t(`attendance.punches.${type}`), timeFrom(shift.date, at, words))}
                    detail={dotted(
                        t('attendance.punches.where', { name: site.name, distanceM, accuracyM }),
                        reasons.includes('late') && t('attendance.punches.arrived', { receivedAt }),
                    )}
                />
            ))}
        </Section>
    );
};

const PunchRecords = ({ crew, shift }) => (
    <PunchRows shift={shift} punches={useValue(punchesOn(crew, shift.date)).value} />
);

export default PunchRecords;
