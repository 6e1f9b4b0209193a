// Plays a downloaded lesson from where it stopped, and records what is really played.
import { progressBetween, resumePointOf } from '@gongdao/functions/domain/training/progress.js';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Callout } from '../../../components/ui/index.js';
import { useDevice } from '../../../context/OutsideContext.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useWords } from '../../../hooks/useWords.js';
import { lessonPlayed, sendProgress } from '../../../store/lessonProgress.js';
import { gap, hue } from '../../../theme/look.js';

const LessonPlayer = ({ lesson, onDiscard }) => {
    const { t } = useWords();
    const { VideoPlayer, videos, clock } = useDevice();
    const { uid } = useAccount();
    const dispatch = useDispatch();
    const [startS] = useState(() => resumePointOf(lesson.durationS, lesson.progress));
    const [{ uri, broken }, setVideo] = useState({});
    const lastReport = useRef(null);

    useEffect(() => {
        videos.openKept(uid, lesson.id).then(setVideo, () => setVideo({ broken: true }));
        return () => void dispatch(sendProgress());
    }, [dispatch, videos, uid, lesson.id]);

    const record = (report) => {
        // Never earlier than the last record, in case another phone's clock runs ahead.
        const step = progressBetween(
            lastReport.current,
            report,
            Math.max(clock.now(), lesson.progress.playedAt),
        );
        lastReport.current = report;
        if (step) {
            dispatch(lessonPlayed({ uid, lesson, records: [lesson.progress, step] }));
        }
    };

    if (broken) {
        return (
            <Callout
                tone="bad"
                message={t('training.unplayable')}
                link={{ label: t('training.downloads.remove'), onPress: onDiscard }}
            />
        );
    }
    return uri ? (
        <VideoPlayer
            uri={uri}
            startS={startS}
            label={lesson.title}
            onReport={record}
            onError={() => setVideo({ broken: true })}
            style={styles.picture}
        />
    ) : (
        <View style={styles.picture} />
    );
};

const styles = StyleSheet.create({
    picture: {
        aspectRatio: 16 / 9,
        marginHorizontal: -gap.lg,
        marginTop: -gap.lg,
        backgroundColor: hue.scrim,
    },
});

export default LessonPlayer;
