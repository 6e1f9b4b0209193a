// Where a worker stands in a course, as a dot and a word.
import { chinaDate } from '@gongdao/functions/domain/dates.js';
import { courseStandingOf } from '@gongdao/functions/domain/training/assignments.js';
import { useToday } from '../../hooks/useNow.js';
import { useWords } from '../../hooks/useWords.js';
import { StatusDot } from '../ui/index.js';

const TONES = { completed: 'good', due: 'info', overdue: 'bad', left: 'quiet', withdrawn: 'quiet' };

// `finished` is for a phone that knows more than the server does yet.
const CourseStanding = ({ assignment, finished }) => {
    const { t } = useWords();
    const standing = courseStandingOf(assignment, useToday());
    const date = standing === 'completed' ? chinaDate(assignment.completedAt) : assignment.dueDate;
    return finished && assignment.status === 'due' ? (
        <StatusDot tone="wait" label={t('training.standings.unsent')} />
    ) : (
        <StatusDot tone={TONES[standing]} label={t(`training.standings.${standing}`, { date })} />
    );
};

export default CourseStanding;
