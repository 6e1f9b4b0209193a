// A course's lessons, to rename, reorder and remove, followed by the uploads on their way.
import { LIMITS } from '@gongdao/functions/domain/limits.js';
import { useState } from 'react';
import LessonItem from '../../../components/training/LessonItem.js';
import { Guidance, IconButton, Inline, ReadState, Section } from '../../../components/ui/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { inCourseOrder, lessonsOf, moveLesson, uploadsOf } from '../../../services/training.service.js';
import LessonDialog from './LessonDialog.js';
import UploadItem from './UploadItem.js';

const STEPS = { up: -1, down: 1 };

const CourseLessons = ({ course }) => {
    const { t } = useWords();
    const read = useValue(lessonsOf(course));
    const lessons = inCourseOrder(course, read.value);
    const { value: uploads = [] } = useValue(uploadsOf(course));
    const [ordering, setOrdering] = useState(false);
    const [editing, setEditing] = useState(null);
    const move = useAction(moveLesson);

    const arrowsOf = (lesson, place) => (
        <Inline>
            {Object.entries(STEPS).map(([way, step]) => (
                <IconButton
                    key={way}
                    icon={`arrow-${way}`}
                    tone="accent"
                    label={t(`training.admin.${way}`, { title: lesson.title })}
                    disabled={move.busy || move.disabled || !lessons[place + step]}
                    onPress={() =>
                        move.run({ courseId: course.id, lessonId: lesson.id, place: place + step })
                    }
                />
            ))}
        </Inline>
    );

    if (read.state !== 'ready') {
        return <ReadState {...read} />;
    }
    const reorder = {
        label: t(ordering ? 'common.done' : 'training.admin.reorder'),
        onPress: () => setOrdering(!ordering),
    };
    return (
        <>
            <Section title={t('training.lessons')} link={ordering || lessons.length > 1 ? reorder : null}>
                {lessons.map((lesson, place) => (
                    <LessonItem
                        key={lesson.id}
                        lesson={lesson}
                        place={place}
                        {...(ordering
                            ? { trailing: arrowsOf(lesson, place) }
                            : { onPress: () => setEditing(lesson) })}
                    />
                ))}
                {uploads.map((upload) => (
                    <UploadItem key={upload.id} upload={upload} />
                ))}
                {lessons.length + uploads.length === 0 ? (
                    <Guidance
                        icon="film"
                        title={t('training.upload.emptyTitle')}
                        message={t('training.upload.emptyMessage', { maxBytes: LIMITS.lessonBytes })}
                    />
                ) : null}
            </Section>
            <LessonDialog lesson={editing} onClose={() => setEditing(null)} />
        </>
    );
};

export default CourseLessons;
