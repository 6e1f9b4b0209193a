// The app's mark.
import { Image } from 'react-native';
import mark from '../../assets/mark.png';

const BrandMark = ({ size = 64 }) => (
    <Image source={mark} style={{ width: size, height: size }} fadeDuration={0} aria-hidden />
);

export default BrandMark;
