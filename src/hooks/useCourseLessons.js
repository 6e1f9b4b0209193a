// A course for the worker who takes it: a read whose value is { course, lessons }, each lesson with its `progress`.
import { combinedProgress } from '@gongdao/functions/domain/training/progress.js';
import { useSelector } from 'react-redux';
import { progressIn } from '../services/learning.service.js';
import { courseById, inCourseOrder, lessonsOf } from '../services/training.service.js';
import { selectPlayed } from '../store/lessonProgress.js';
import { useAccount } from './useAccount.js';
import { useValue } from './useValue.js';

export const useCourseLessons = (courseId) => {
    const course = useValue(courseById(courseId));
    const lessons = useValue(course.value && lessonsOf(course.value));
    const saved = useValue(progressIn(useAccount().uid, courseId));
    const played = useSelector(selectPlayed);

    const withProgress = (lesson) => {
        const onServer = saved.value.find(({ lessonId }) => lessonId === lesson.id);
        return {
            ...lesson,
            progress: combinedProgress(lesson.durationS, onServer, played[lesson.id]?.progress),
        };
    };
    const unready = [course, lessons, saved].find(({ value }) => !value);
    return (
        unready ?? {
            ...course,
            value: {
                course: course.value,
                lessons: inCourseOrder(course.value, lessons.value).map(withProgress),
            },
        }
    );
};
