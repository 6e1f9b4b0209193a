// A video on its way to the server, or one that stopped or was refused, with the reason.
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import LabelledMeter from '../../../components/training/LabelledMeter.js';
import { AppText, IconButton, Item } from '../../../components/ui/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useWords } from '../../../hooks/useWords.js';
import { cancelUpload } from '../../../services/lessonVideos.service.js';
import { selectTransfer, stopTransfer } from '../../../store/lessonTransfers.js';

const stageOf = ({ waiting, percent }) => (waiting ? 'waiting' : percent === 100 ? 'checking' : 'running');

const UploadState = ({ upload, transfer }) => {
    const { t, word } = useWords();
    if (upload.fault) {
        return (
            <AppText kind="detail" tone="bad" role="alert">
                {word({ reason: upload.fault })}
            </AppText>
        );
    }
    // A finished upload stays in the list until the listener hears of its lesson.
    if (transfer.running || (transfer.percent === 100 && !transfer.refusal)) {
        return (
            <LabelledMeter
                label={t(`training.upload.${stageOf(transfer)}`)}
                fraction={transfer.percent / 100}
                tone={transfer.waiting ? 'wait' : 'accent'}
                style={styles.meter}
            />
        );
    }
    return (
        <AppText kind="detail" tone="wait">
            {[transfer.refusal && word(transfer.refusal), t('training.upload.stopped')]
                .filter(Boolean)
                .join(' ')}
        </AppText>
    );
};

const UploadItem = ({ upload }) => {
    const { t } = useWords();
    const dispatch = useDispatch();
    const transfer = useSelector((state) => selectTransfer(state, upload.id)) ?? {};
    const clearParts = useAction(cancelUpload);
    const cancel = async () => {
        await dispatch(stopTransfer(upload.id));
        await clearParts.run({ lessonId: upload.id });
    };
    return (
        <Item
            title={upload.title}
            tags={<UploadState upload={upload} transfer={transfer} />}
            trailing={
                <IconButton
                    icon="x"
                    label={`${t('training.upload.cancel')}, ${upload.title}`}
                    disabled={clearParts.busy || (clearParts.disabled && !transfer.running)}
                    onPress={cancel}
                />
            }
        />
    );
};

const styles = StyleSheet.create({ meter: { flex: 1 } });

export default UploadItem;
