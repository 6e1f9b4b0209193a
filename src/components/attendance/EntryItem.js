// The row for any entry of a timesheet, by its `kind`.
import { useWords } from '../../hooks/useWords.js';
import { dotted } from '../../utils/dotted.js';
import EntryRow from './EntryRow.js';
import ShiftItem from './ShiftItem.js';

const answerOf = ({ answer }) => (answer ? (answer.changed ? 'changed' : 'replied') : 'waiting');
const ANSWER_TONES = { waiting: 'wait', changed: 'good', replied: 'quiet' };

const ROWS = {
    tallies: (tally, t) => ({
        title: t('attendance.pieces', { count: tally.count }),
        status: {
            tone: 'good',
            label: t(tally.decisions ? 'attendance.decided.recount' : 'attendance.tally.entered'),
        },
    }),
    requests: (request, t) => ({
        title: t('attendance.request.title'),
        detail: request.reason,
        status: {
            tone: ANSWER_TONES[answerOf(request)],
            label: t(`attendance.request.${answerOf(request)}`),
        },
    }),
};

const EntryItem = ({ entry, dated, ...row }) => {
    const { t, format } = useWords();
    if (entry.kind === 'shifts') {
        return <ShiftItem shift={entry} dated={dated} {...row} />;
    }
    const { title, ...rest } = ROWS[entry.kind](entry, t);
    return <EntryRow {...row} {...rest} title={dotted(dated && format.day(entry.date), title)} />;
};

export default EntryItem;
