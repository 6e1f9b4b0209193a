// One lesson: first its download, then its player.
import { Loaded } from '../../../components/ui/index.js';
import { useCourseLessons } from '../../../hooks/useCourseLessons.js';
import LessonPage from './LessonPage.js';

const LessonScreen = ({ navigation, route }) => {
    const { courseId, lessonId } = route.params;
    const read = useCourseLessons(courseId);
    const lessons = read.value?.lessons;
    const value = read.value && (lessons.find(({ id }) => id === lessonId) ?? null);
    const next = lessons?.find(({ id, progress }) => id !== lessonId && !progress.completed);
    return (
        <Loaded read={{ ...read, value }} page>
            {(lesson) => (
                <LessonPage
                    key={lesson.id}
                    lesson={lesson}
                    last={!next}
                    onFinish={() =>
                        next ? navigation.setParams({ lessonId: next.id }) : navigation.goBack()
                    }
                />
            )}
        </Loaded>
    );
};

export default LessonScreen;
