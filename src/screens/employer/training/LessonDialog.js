// Renames a lesson, or removes it after a second question.
import { lessonTitleInput } from '@gongdao/functions/domain/schemas/training.js';
import { useState } from 'react';
import { FormDialog, FormText } from '../../../components/form/index.js';
import { Callout, Item, Section } from '../../../components/ui/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useWords } from '../../../hooks/useWords.js';
import { removeLesson, renameLesson } from '../../../services/training.service.js';

const Removal = ({ lesson, onDone }) => {
    const { t } = useWords();
    const [asked, setAsked] = useState(false);
    const { run, busy, disabled, error } = useAction(removeLesson, {
        inline: true,
        success: t('training.removed'),
        onDone,
    });
    const onPress = () => run({ courseId: lesson.courseId, lessonId: lesson.id });
    return asked ? (
        <Callout
            tone="bad"
            message={error || t('training.admin.removeMessage')}
            link={{ label: t('training.remove'), busy, disabled, onPress }}
        />
    ) : (
        <Section>
            <Item
                icon="trash-2"
                tone="bad"
                title={t('training.admin.removeLesson')}
                onPress={() => setAsked(true)}
            />
        </Section>
    );
};

const LessonDialog = ({ lesson, onClose }) => {
    const { t } = useWords();
    return (
        <FormDialog
            open={lesson}
            onClose={onClose}
            title={t('training.admin.editLesson')}
            label={t('common.save')}
            schema={lessonTitleInput}
            service={renameLesson}
            initialValues={{ lessonId: lesson?.id, title: lesson?.title }}
            options={{ success: t('common.saved') }}
        >
            <FormText name="title" label={t('training.admin.lessonTitle')} />
            <Removal lesson={lesson} onDone={onClose} />
        </FormDialog>
    );
};

export default LessonDialog;
