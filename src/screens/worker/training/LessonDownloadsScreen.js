// The lessons on this phone, which can be removed to make room.
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmDialog, Guidance, IconButton, Item, Page, Section } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';
import { removeDownload, selectDownloads } from '../../../store/lessonDownloads.js';

const LessonDownloadsScreen = () => {
    const { t, format } = useWords();
    const dispatch = useDispatch();
    const downloads = Object.values(useSelector(selectDownloads));
    const [removing, setRemoving] = useState(null);
    const sizeOf = ({ keptBytes, sizeBytes }) =>
        keptBytes < sizeBytes
            ? t('training.downloads.partOf', { keptBytes, sizeBytes })
            : format.fileSize(sizeBytes);

    return (
        <Page>
            {downloads.length === 0 ? (
                <Guidance
                    icon="download"
                    title={t('training.downloads.empty')}
                    message={t('training.wifiHint')}
                />
            ) : null}
            <Section>
                {downloads.map((download) => (
                    <Item
                        key={download.id}
                        icon="film"
                        title={download.title}
                        detail={sizeOf(download)}
                        trailing={
                            <IconButton
                                icon="trash-2"
                                label={`${t('training.downloads.remove')}, ${download.title}`}
                                onPress={() => setRemoving(download)}
                            />
                        }
                    />
                ))}
            </Section>
            <ConfirmDialog
                open={removing}
                onClose={() => setRemoving(null)}
                title={removing?.title}
                message={t('training.downloads.removeMessage')}
                label={t('training.remove')}
                tone="bad"
                service={(lesson, { uid }) => dispatch(removeDownload(uid, lesson))}
                input={removing}
                options={{ offline: true, success: t('training.removed') }}
            />
        </Page>
    );
};

export default LessonDownloadsScreen;
