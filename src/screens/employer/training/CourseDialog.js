// Makes a course, or changes its name and description.
import { courseInput } from '@gongdao/functions/domain/schemas/training.js';
import { FormDialog, FormText } from '../../../components/form/index.js';
import { useWords } from '../../../hooks/useWords.js';
import { saveCourse } from '../../../services/training.service.js';

const CourseDialog = ({ course, onDone, ...dialog }) => {
    const { t } = useWords();
    return (
        <FormDialog
            {...dialog}
            title={t(course ? 'training.admin.editCourse' : 'training.admin.newCourse')}
            label={t('common.save')}
            schema={courseInput}
            service={saveCourse}
            initialValues={
                course && { courseId: course.id, title: course.title, description: course.description }
            }
            options={{ success: t('common.saved'), onDone }}
        >
            <FormText name="title" label={t('training.admin.courseTitle')} />
            <FormText name="description" label={t('training.admin.description')} multiline optional />
        </FormDialog>
    );
};

export default CourseDialog;
