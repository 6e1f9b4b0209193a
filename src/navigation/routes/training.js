import CourseAdminScreen from '../../screens/employer/training/CourseAdminScreen.js';
import CourseAssignScreen from '../../screens/employer/training/CourseAssignScreen.js';
import CourseCompletionScreen from '../../screens/employer/training/CourseCompletionScreen.js';
import TrainingAdminScreen from '../../screens/employer/training/TrainingAdminScreen.js';
import CourseScreen from '../../screens/worker/training/CourseScreen.js';
import LessonDownloadsScreen from '../../screens/worker/training/LessonDownloadsScreen.js';
import LessonScreen from '../../screens/worker/training/LessonScreen.js';
import TrainingScreen from '../../screens/worker/training/TrainingScreen.js';

const toCourse = ({ courseId }) => ['Course', { courseId }];

export default {
    worker: {
        Training: { screen: () => TrainingScreen, title: 'training.title' },
        Course: { screen: () => CourseScreen, title: 'training.course' },
        Lesson: { screen: () => LessonScreen, title: 'training.lesson' },
        LessonDownloads: { screen: () => LessonDownloadsScreen, title: 'training.downloads.title' },
    },
    employer: {
        TrainingAdmin: { screen: () => TrainingAdminScreen, title: 'training.title' },
        CourseAdmin: { screen: () => CourseAdminScreen, title: 'training.course' },
        CourseAssign: { screen: () => CourseAssignScreen, title: 'training.assign.title' },
        CourseCompletion: { screen: () => CourseCompletionScreen, title: 'training.table.title' },
    },
    alerts: { 'course-assigned': toCourse, 'course-extended': toCourse, 'course-reminder': toCourse },
};
