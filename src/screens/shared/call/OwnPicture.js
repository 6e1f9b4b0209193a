// What the own camera sees, as in a mirror.
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui/index.js';
import { useDevice } from '../../../context/OutsideContext.js';
import { useWords } from '../../../hooks/useWords.js';
import { hue } from '../../../theme/look.js';

const OwnPicture = ({ camera: { stream, on, front }, style }) => {
    const { t } = useWords();
    const { Picture } = useDevice().calls;
    return (
        <View style={[styles.frame, style]}>
            {on.camera ? (
                <Picture
                    own
                    stream={stream}
                    mirrored={front}
                    label={t('talk.call.ownPicture')}
                    style={StyleSheet.absoluteFill}
                />
            ) : (
                <Icon name="video-off" size={28} tone="inverse" />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    frame: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        backgroundColor: hue.secondary,
    },
});

export default OwnPicture;
