// A Feather outline icon. Screen readers skip it, since the words beside it carry the meaning.
import Feather from '@react-native-vector-icons/feather/static';
import { hue } from '../../theme/look.js';

const Icon = ({ name, size = 20, tone = 'secondary', color = hue[tone] }) => (
    <Feather name={name} size={size} color={color} aria-hidden />
);

export default Icon;
