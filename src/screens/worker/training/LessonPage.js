// A lesson's player over how much of it has been played, or the way to download it.
import { COMPLETE_PERCENT, playedPercentOf } from '@gongdao/functions/domain/training/progress.js';
import { useSelector } from 'react-redux';
import LabelledMeter from '../../../components/training/LabelledMeter.js';
import { AppText, Button, Callout, Page, Section, StatusDot } from '../../../components/ui/index.js';
import { useInView } from '../../../hooks/useInView.js';
import { useLessonDownload } from '../../../hooks/useLessonDownload.js';
import { useOnline } from '../../../hooks/useOnline.js';
import { useWords } from '../../../hooks/useWords.js';
import { selectPlayed } from '../../../store/lessonProgress.js';
import { DownloadButton, DownloadCard } from './LessonDownload.js';
import LessonPlayer from './LessonPlayer.js';

const LessonPage = ({ lesson, last, onFinish }) => {
    const { t } = useWords();
    const online = useOnline();
    const inView = useInView();
    const download = useLessonDownload(lesson);
    const unsent = useSelector((state) => selectPlayed(state)[lesson.id]?.unsent);
    const { completed } = lesson.progress;
    const finish = completed && (
        <Button label={t(last ? 'common.done' : 'training.nextLesson')} onPress={onFinish} />
    );

    return (
        <Page footer={download.whole ? finish : <DownloadButton lesson={lesson} download={download} />}>
            {download.whole ? null : <DownloadCard lesson={lesson} download={download} />}
            {download.whole && inView ? <LessonPlayer lesson={lesson} onDiscard={download.remove} /> : null}
            <Section
                padded
                note={completed ? null : t('training.completionRule', { percent: COMPLETE_PERCENT })}
            >
                <AppText kind="title" role="heading">
                    {lesson.title}
                </AppText>
                <LabelledMeter
                    label={t('training.watched')}
                    fraction={completed ? 1 : playedPercentOf(lesson.durationS, lesson.progress) / 100}
                    tone={completed ? 'good' : 'accent'}
                    end={completed ? <StatusDot tone="good" label={t('training.lessonCompleted')} /> : null}
                />
            </Section>
            <Callout icon="upload-cloud" message={unsent && !online ? t('training.sentLater') : null} />
        </Page>
    );
};

export default LessonPage;
