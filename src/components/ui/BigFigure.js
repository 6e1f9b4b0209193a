// The largest thing on a screen: an amount or a distance, under its label.
import { StyleSheet, View } from 'react-native';
import { gap } from '../../theme/look.js';
import AppText from './AppText.js';

const LONGEST_HERO = 11;

const BigFigure = ({ label, value, tone, children }) => (
    <View style={styles.figure}>
        {label ? (
            <AppText kind="detail" centred>
                {label}
            </AppText>
        ) : null}
        <AppText
            kind={value?.length > LONGEST_HERO ? 'headline' : 'hero'}
            tone={tone}
            centred
            maxFontSizeMultiplier={1.1}
        >
            {value ?? '–'}
        </AppText>
        {children}
    </View>
);

const styles = StyleSheet.create({ figure: { alignItems: 'center', gap: gap.xs } });

export default BigFigure;
