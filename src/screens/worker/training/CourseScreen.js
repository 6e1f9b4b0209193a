// One of the worker's courses: how far they are, and its lessons.
import CourseMeter from '../../../components/training/CourseMeter.js';
import { AppText, Button, Callout, Loaded, Page, Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useCourseLessons } from '../../../hooks/useCourseLessons.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { assignmentOf } from '../../../services/learning.service.js';
import CourseLesson from './CourseLesson.js';

const CourseScreen = ({ navigation, route }) => {
    const { courseId } = route.params;
    const { t } = useWords();
    const read = useCourseLessons(courseId);
    const { value: assignment } = useValue(assignmentOf(useAccount().uid, courseId));
    const open = (lesson) => navigation.navigate('Lesson', { courseId, lessonId: lesson.id });

    const renderCourse = ({ course, lessons }) => {
        const closed = course.archived || assignment?.status === 'withdrawn';
        const left = lessons.filter(({ progress }) => !progress.completed);
        const begun = lessons.some(({ progress }) => progress.playedMs > 0);
        const goOn = (
            <Button
                icon="play"
                label={t(begun ? 'training.goOn' : 'training.start')}
                onPress={() => open(left[0])}
            />
        );
        return (
            <Page footer={left.length > 0 && !closed ? goOn : null}>
                <Section padded>
                    <AppText kind="figure" role="heading">
                        {course.title}
                    </AppText>
                    {course.description ? <AppText tone="secondary">{course.description}</AppText> : null}
                    {assignment && !closed ? (
                        <CourseMeter
                            assignment={assignment}
                            done={lessons.length - left.length}
                            total={lessons.length}
                        />
                    ) : null}
                </Section>
                {closed ? (
                    <Callout message={t('training.closed')} />
                ) : (
                    <Section title={t('training.lessons')} note={t('training.wifiHint')}>
                        {lessons.map((lesson, place) => (
                            <CourseLesson
                                key={lesson.id}
                                lesson={lesson}
                                place={place}
                                onOpen={() => open(lesson)}
                            />
                        ))}
                    </Section>
                )}
            </Page>
        );
    };

    return (
        <Loaded read={read} page>
            {renderCourse}
        </Loaded>
    );
};

export default CourseScreen;
