// A video with the system's controls, which starts by itself at `startS`. `onReport` gets
// { positionS, playing } about twice a second.
import { useMemo, useRef } from 'react';
import Video from 'react-native-video';

// Without the settings button, Android offers no faster speeds.
const CONTROLS = { hideNext: true, hidePrevious: true, hideSettingButton: true };

const VideoPlayer = ({ uri, startS, label, onReport, onError, style }) => {
    const playing = useRef(false);
    const source = useMemo(() => ({ uri, startPosition: startS * 1000 }), [uri, startS]);
    return (
        <Video
            source={source}
            accessibilityLabel={label}
            controls
            controlsStyles={CONTROLS}
            resizeMode="contain"
            ignoreSilentSwitch="ignore"
            progressUpdateInterval={500}
            onPlaybackStateChanged={({ isPlaying }) => (playing.current = isPlaying)}
            onProgress={({ currentTime }) => onReport({ positionS: currentTime, playing: playing.current })}
            onError={() => onError()}
            style={style}
        />
    );
};

export default VideoPlayer;
