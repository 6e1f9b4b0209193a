// A lesson in the worker's course: how much is played, and a button to download it ahead of time.
import { playedPercentOf } from '@gongdao/functions/domain/training/progress.js';
import { StyleSheet, View } from 'react-native';
import LessonItem from '../../../components/training/LessonItem.js';
import { IconButton, Pill } from '../../../components/ui/index.js';
import { useLessonDownload } from '../../../hooks/useLessonDownload.js';
import { useOnline } from '../../../hooks/useOnline.js';
import { useWords } from '../../../hooks/useWords.js';
import { gap } from '../../../theme/look.js';

const downloadPillOf = ({ whole, running, refusal, keptBytes, percent }, t) => {
    if (whole) {
        return { icon: 'smartphone', label: t('training.download.kept') };
    }
    if (refusal) {
        return { tone: 'bad', label: t('training.download.stopped') };
    }
    return running || keptBytes > 0
        ? { tone: 'info', label: t('training.download.partly', { percent }) }
        : null;
};

const CourseLesson = ({ lesson, place, onOpen }) => {
    const { t } = useWords();
    const online = useOnline();
    const download = useLessonDownload(lesson);
    const { completed } = lesson.progress;
    const percent = playedPercentOf(lesson.durationS, lesson.progress);
    const pills = [
        completed && { tone: 'good', label: t('training.views.completed') },
        !completed && percent > 0 && { tone: 'accent', label: t('training.watchedShare', { percent }) },
        downloadPillOf(download, t),
    ].filter(Boolean);
    const button = download.running
        ? { icon: 'pause-circle', label: t('training.download.pause'), onPress: download.pause }
        : {
              icon: 'download',
              label: t('training.download.named', { title: lesson.title }),
              disabled: !online,
              onPress: download.start,
          };

    return (
        <View style={styles.row}>
            <View style={styles.lesson}>
                <LessonItem
                    lesson={lesson}
                    place={place}
                    done={completed}
                    tone={download.whole ? undefined : 'text'}
                    tags={pills.length > 0 ? pills.map((pill) => <Pill key={pill.label} {...pill} />) : null}
                    onPress={onOpen}
                />
            </View>
            {download.whole ? null : <IconButton tone="accent" style={styles.button} {...button} />}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    lesson: { flex: 1 },
    button: { marginRight: gap.xs },
});

export default CourseLesson;
