// Shows which side to photograph, whole and inside four corner marks.
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { hue } from '../../theme/look.js';

const emblem = (x, y) => (
    <G transform={`translate(${x} ${y})`}>
        <Circle r="11" stroke={hue.accent} strokeWidth="2" />
        <Path d="M0-7 4.1 5.7-6.7-2.2H6.7L-4.1 5.7z" fill={hue.accent} />
    </G>
);

const SKETCHES = {
    front: {
        lines: 'M30 32h34M30 46h56M30 60h66M30 74h44M56 94h94',
        mark: <Path d="M132 31a11 11 0 1 0 .1 0zM113 76a19 19 0 0 1 38 0z" fill={hue.accent} />,
    },
    back: { lines: 'M72 32h66M64 46h82M56 80h70M56 94h84', mark: emblem(38, 38) },
    licence: { lines: 'M66 56h48M32 72h48M100 72h48M32 84h48M100 84h34M32 96h32', mark: emblem(90, 34) },
};

const PhotoSketch = ({ slot }) => (
    <Svg width={180} height={124} viewBox="0 0 180 124" fill="none" aria-hidden>
        <Path
            d="M3 21V3h18M159 3h18v18M177 103v18h-18M21 121H3v-18"
            stroke={hue.accent}
            strokeWidth="3"
            strokeLinecap="round"
            strokeLinejoin="round"
        />
        <Rect x="14" y="14" width="152" height="96" rx="8" fill={hue.surface} />
        <Path d={SKETCHES[slot].lines} stroke={hue.line} strokeWidth="6" strokeLinecap="round" />
        {SKETCHES[slot].mark}
    </Svg>
);

export default PhotoSketch;
