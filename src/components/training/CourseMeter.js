// The lessons done in a course, beside where the worker stands.
import { doneCountOf } from '@gongdao/functions/domain/training/assignments.js';
import { useWords } from '../../hooks/useWords.js';
import CourseStanding from './CourseStanding.js';
import LabelledMeter from './LabelledMeter.js';

const CourseMeter = ({
    assignment,
    done = doneCountOf(assignment),
    total = assignment.lessonIds.length,
    style,
}) => {
    const { t } = useWords();
    const finished = total > 0 && done === total;
    return (
        <LabelledMeter
            label={t('training.lessonsDone', { done, total })}
            fraction={total && done / total}
            tone={finished ? 'good' : 'accent'}
            end={<CourseStanding assignment={assignment} finished={finished} />}
            style={style}
        />
    );
};

export default CourseMeter;
