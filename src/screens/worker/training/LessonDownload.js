// What stands in the player's place until the video is on the phone, and the button that fetches it.
import LabelledMeter from '../../../components/training/LabelledMeter.js';
import { AppText, BigFigure, Button, Callout, Section } from '../../../components/ui/index.js';
import { useOnline } from '../../../hooks/useOnline.js';
import { useWords } from '../../../hooks/useWords.js';

const stageOf = ({ running, waiting }) => (running ? (waiting ? 'waiting' : 'running') : 'paused');

export const DownloadCard = ({ lesson, download }) => {
    const { t, format } = useWords();
    return (
        <Section padded>
            <BigFigure
                label={t('training.download.size', { durationS: lesson.durationS })}
                value={format.fileSize(lesson.sizeBytes)}
            >
                <AppText tone="secondary" centred>
                    {t('training.wifiHint')}
                </AppText>
            </BigFigure>
            {download.running || download.keptBytes > 0 ? (
                <LabelledMeter
                    label={t(`training.download.${stageOf(download)}`)}
                    fraction={download.percent / 100}
                />
            ) : null}
        </Section>
    );
};

export const DownloadButton = ({ lesson, download }) => {
    const { t, word } = useWords();
    const online = useOnline();
    const { running, keptBytes, refusal } = download;
    const label = t(keptBytes > 0 ? 'training.download.resume' : 'training.download.start', {
        sizeBytes: lesson.sizeBytes - keptBytes,
    });
    return running ? (
        <Button kind="outlined" icon="pause" label={t('training.download.pause')} onPress={download.pause} />
    ) : (
        <>
            {online ? (
                <Callout tone="bad" message={refusal && word(refusal)} />
            ) : (
                <Callout tone="wait" message={t('training.download.needsSignal')} />
            )}
            <Button icon="download" label={label} disabled={!online} onPress={download.start} />
        </>
    );
};
