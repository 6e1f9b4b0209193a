// The mark: 工, whose upright is a road (道) running to the horizon.
import Svg, { Path, Rect } from 'react-native-svg';
import { hue } from '../../theme/look.js';

const BrandMark = ({ size = 64 }) => (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
        <Rect width="64" height="64" rx="15" fill={hue.accent} />
        <Rect x="17" y="14" width="30" height="7" rx="2" fill={hue.inverse} />
        <Rect x="12" y="43" width="40" height="7" rx="2" fill={hue.inverse} />
        <Path d="M28 20h8l5 24H23z" fill={hue.inverse} />
        <Path d="M31.3 23h1.4l.2 5h-1.8zM31 31.5h2l.3 8h-2.6z" fill={hue.accent} />
    </Svg>
);

export default BrandMark;
