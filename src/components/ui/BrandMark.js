// The app's mark.
import Svg, { Path } from 'react-native-svg';
import { hue } from '../../theme/look.js';
import { MARK_GLYPH, MARK_SIDE, MARK_TILE } from '../../theme/mark.js';

const BrandMark = ({ size = 64 }) => (
    <Svg width={size} height={size} viewBox={`0 0 ${MARK_SIDE} ${MARK_SIDE}`} aria-hidden>
        <Path d={MARK_TILE} fill={hue.accent} />
        <Path d={MARK_GLYPH} fill={hue.inverse} />
    </Svg>
);

export default BrandMark;
