// One worker in one course, lesson by lesson. They can be reminded, or taken off the course.
import { playedPercentOf } from '@gongdao/functions/domain/training/progress.js';
import CourseMeter from '../../../components/training/CourseMeter.js';
import LessonItem from '../../../components/training/LessonItem.js';
import { closingWhenDone } from '../../../components/ui/ConfirmDialog.js';
import { ActionButton, BottomDialog, ButtonBar, Callout, Section } from '../../../components/ui/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import {
    inCourseOrder,
    lessonsOf,
    remindOfCourse,
    traineeProgressOf,
    withdrawCourse,
} from '../../../services/training.service.js';

const TraineeLessons = ({ course, assignment }) => {
    const { t } = useWords();
    const lessons = inCourseOrder(course, useValue(lessonsOf(course)).value);
    const { value: records } = useValue(traineeProgressOf(course, assignment.workerId));
    const detailOf = ({ id, durationS }) => {
        const progress = records?.find(({ lessonId }) => lessonId === id);
        if (id in assignment.doneAt) {
            return t('training.table.completedAt', { at: assignment.doneAt[id] });
        }
        if (progress) {
            return t('training.watchedShare', { percent: playedPercentOf(durationS, progress) });
        }
        return records ? t('training.table.notStarted') : '–';
    };
    return (
        <>
            <Section padded>
                <CourseMeter assignment={assignment} />
            </Section>
            <Section
                note={assignment.remindedOn && t('training.remind.last', { date: assignment.remindedOn })}
            >
                {lessons.map((lesson, place) => (
                    <LessonItem
                        key={lesson.id}
                        lesson={lesson}
                        place={place}
                        done={lesson.id in assignment.doneAt}
                        detail={detailOf(lesson)}
                    />
                ))}
            </Section>
        </>
    );
};

const TraineeDialog = ({ course, assignment, onClose, onReminded }) => {
    const { t } = useWords();
    const remind = useAction(remindOfCourse, closingWhenDone({ onDone: onReminded }, onClose));
    const withdraw = useAction(
        withdrawCourse,
        closingWhenDone({ success: t('training.table.withdrawn') }, onClose),
    );
    const input = { courseId: course.id, workerId: assignment?.workerId };
    const close = () => {
        [remind, withdraw].forEach((action) => action.clear());
        onClose();
    };
    const footer = (
        <>
            <Callout tone="bad" message={remind.error ?? withdraw.error} />
            <ButtonBar>
                <ActionButton
                    kind="outlined"
                    tone="bad"
                    label={t('training.table.withdraw')}
                    action={withdraw}
                    input={input}
                />
                <ActionButton label={t('training.remind.label')} action={remind} input={input} />
            </ButtonBar>
        </>
    );
    return (
        <BottomDialog
            open={assignment}
            onClose={close}
            locked={remind.busy || withdraw.busy}
            title={assignment?.workerName}
            footer={assignment?.status === 'due' ? footer : null}
        >
            {assignment ? <TraineeLessons course={course} assignment={assignment} /> : null}
        </BottomDialog>
    );
};

export default TraineeDialog;
