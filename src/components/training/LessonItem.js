// A lesson's row: its place in the course or a tick, then its title over its length and size.
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords.js';
import { wash } from '../../theme/look.js';
import { AppText, Icon, Item } from '../ui/index.js';

const LessonItem = ({ lesson, place, done, ...row }) => {
    const { t } = useWords();
    return (
        <Item
            leading={
                <View style={[styles.disc, done && styles.done]}>
                    {done ? (
                        <Icon name="check" size={18} tone="good" />
                    ) : (
                        <AppText kind="label">{place + 1}</AppText>
                    )}
                </View>
            }
            title={lesson.title}
            detail={t('training.lessonFacts', { durationS: lesson.durationS, sizeBytes: lesson.sizeBytes })}
            {...row}
        />
    );
};

const styles = StyleSheet.create({
    disc: {
        width: 32,
        height: 32,
        borderRadius: 16,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: wash.quiet,
    },
    done: { backgroundColor: wash.good },
});

export default LessonItem;
