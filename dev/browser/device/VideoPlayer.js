// The browser's own <video>.
import { View } from 'react-native';

const FILL = { position: 'absolute', width: '100%', height: '100%' };

const VideoPlayer = ({ uri, startS, label, onReport, onError, style }) => {
    const report = ({ target }) => onReport({ positionS: target.currentTime, playing: !target.paused });
    return (
        <View style={style}>
            <video
                src={`${uri}#t=${startS}`}
                aria-label={label}
                autoPlay
                controls
                controlsList="nodownload noplaybackrate"
                playsInline
                onPlaying={report}
                onTimeUpdate={report}
                onError={() => onError()}
                style={FILL}
            />
        </View>
    );
};

export default VideoPlayer;
