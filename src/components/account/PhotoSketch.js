// Shows which side to photograph, whole and inside four corner marks.
import { Image, StyleSheet } from 'react-native';
import back from '../../assets/sketch-back.png';
import front from '../../assets/sketch-front.png';
import licence from '../../assets/sketch-licence.png';

const SKETCHES = { front, back, licence };

const PhotoSketch = ({ slot }) => <Image source={SKETCHES[slot]} style={styles.sketch} aria-hidden />;

const styles = StyleSheet.create({ sketch: { width: 180, height: 124 } });

export default PhotoSketch;
