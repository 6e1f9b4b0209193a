// One of the employer's courses: its lessons, who takes it, and how far they are.
import { useState } from 'react';
import {
    AppText,
    Button,
    ButtonBar,
    Callout,
    ConfirmDialog,
    Item,
    Page,
    Section,
} from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';
import { archiveCourse } from '../../../services/training.service.js';
import AddLesson from './AddLesson.js';
import CourseDialog from './CourseDialog.js';
import CourseLessons from './CourseLessons.js';
import CourseTrainees from './CourseTrainees.js';
import { withCourse } from './withCourse.js';

const CourseAdminScreen = ({ course, navigation }) => {
    const { t } = useWords();
    const [dialog, setDialog] = useState(null);
    const close = () => setDialog(null);
    const { id: courseId, archived } = course;
    const hasLessons = course.lessonIds.length > 0;

    const footer = archived ? (
        <Button label={t('training.restore.label')} onPress={() => setDialog('restore')} />
    ) : (
        <ButtonBar>
            <AddLesson courseId={courseId} kind={hasLessons ? 'outlined' : 'filled'} />
            {hasLessons ? (
                <Button
                    label={t('training.assign.label')}
                    onPress={() => navigation.navigate('CourseAssign', { courseId })}
                />
            ) : null}
        </ButtonBar>
    );

    return (
        <Page footer={footer}>
            <Callout icon="archive" message={archived && t('training.admin.isArchived')} />
            <Section padded>
                <AppText kind="figure" role="heading">
                    {course.title}
                </AppText>
                {course.description ? <AppText tone="secondary">{course.description}</AppText> : null}
            </Section>
            <CourseLessons course={course} />
            {hasLessons ? <CourseTrainees course={course} /> : null}
            <Section>
                <Item
                    icon="edit-2"
                    title={t('training.admin.editCourse')}
                    onPress={() => setDialog('edit')}
                />
                {archived ? null : (
                    <Item
                        icon="archive"
                        tone="bad"
                        title={t('training.archive.label')}
                        onPress={() => setDialog('archive')}
                    />
                )}
            </Section>
            <CourseDialog course={course} open={dialog === 'edit'} onClose={close} />
            {['archive', 'restore'].map((step) => (
                <ConfirmDialog
                    key={step}
                    open={dialog === step}
                    onClose={close}
                    title={t(`training.${step}.title`)}
                    message={t(`training.${step}.message`)}
                    label={t(`training.${step}.confirm`)}
                    service={archiveCourse}
                    input={{ courseId, archived: step === 'archive' }}
                    options={{ success: t(`training.${step}.done`) }}
                />
            ))}
        </Page>
    );
};

export default withCourse(CourseAdminScreen);
