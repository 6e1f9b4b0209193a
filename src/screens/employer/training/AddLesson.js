// The button that picks a video, asks for the lesson's name and starts the upload.
import { lessonTitleInput } from '@gongdao/functions/domain/schemas/training.js';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { FormDialog, FormText } from '../../../components/form/index.js';
import { ActionButton } from '../../../components/ui/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useWords } from '../../../hooks/useWords.js';
import { beginUpload, pickVideo, sendVideo } from '../../../services/lessonVideos.service.js';
import { startTransfer } from '../../../store/lessonTransfers.js';

const AddLesson = ({ courseId, ...button }) => {
    const { t } = useWords();
    const dispatch = useDispatch();
    const [file, setFile] = useState(null);
    const pick = useAction(pickVideo, { verified: true, onDone: (picked) => setFile(picked) });
    return (
        <>
            <ActionButton action={pick} label={t('training.upload.add')} {...button} />
            <FormDialog
                open={file}
                onClose={() => setFile(null)}
                title={t('training.upload.add')}
                label={t('training.upload.start')}
                schema={lessonTitleInput}
                service={({ title }, context) => beginUpload({ courseId, title, file }, context)}
                options={{
                    onDone: (upload) =>
                        dispatch(startTransfer(upload.lessonId, (...how) => sendVideo(upload, ...how))),
                }}
            >
                <FormText
                    name="title"
                    label={t('training.admin.lessonTitle')}
                    hint={file && t('training.upload.hint', { sizeBytes: file.size })}
                />
            </FormDialog>
        </>
    );
};

export default AddLesson;
