// A site's radius, typed or slid. The slider's steps grow with the radius, so it is as usable at 50 m as at 5,000.
import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { FormCount } from '../../../components/form/index.js';
import { AppText } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';
import { hue, TOUCH } from '../../../theme/look.js';

const STOPS = [
    50, 60, 70, 80, 100, 120, 150, 200, 250, 300, 400, 500, 600, 800, 1000, 1500, 2000, 2500, 3000, 4000,
    5000,
];

// Counted from 1, because the slider takes a value of 0 for no value.
const stepOf = (metres) => Math.max(1, STOPS.filter((stop) => stop <= metres).length);

const FormRadius = ({ name, value, onSlide }) => {
    const { t, format } = useWords();
    return (
        <View>
            <FormCount
                name={name}
                label={t('sites.radius')}
                suffix={t('sites.metres')}
                hint={t('sites.radiusHint')}
            />
            <Slider
                aria-label={t('sites.radiusSlider')}
                aria-valuemin={STOPS[0]}
                aria-valuemax={STOPS.at(-1)}
                aria-valuenow={STOPS[stepOf(value) - 1]}
                minimumValue={1}
                maximumValue={STOPS.length}
                step={1}
                value={stepOf(value)}
                onValueChange={(step) => onSlide(STOPS[Math.round(step) - 1])}
                tapToSeek
                minimumTrackTintColor={hue.accent}
                maximumTrackTintColor={hue.outline}
                thumbTintColor={hue.accent}
                style={styles.slider}
            />
            <View aria-hidden style={styles.ends}>
                <AppText kind="caption">{format.distance(STOPS[0])}</AppText>
                <AppText kind="caption">{format.distance(STOPS.at(-1))}</AppText>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    slider: { height: TOUCH },
    ends: { flexDirection: 'row', justifyContent: 'space-between' },
});

export default FormRadius;
