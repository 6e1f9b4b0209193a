// A person's or company's round badge: the end of a Chinese name, or the initials of a Latin one.
import { legalNameIn } from '@gongdao/functions/domain/identity/namesakes.js';
import { CITIES } from '@gongdao/functions/domain/jobs/cities.js';
import { StyleSheet } from 'react-native';
import { Avatar } from 'react-native-paper';
import { hue, wash } from '../../theme/look.js';

const TONES = ['accent', 'good', 'info', 'wait'];

// A company's name starts with its city, which would give all of a city's companies one badge.
const CITY_PREFIX = new RegExp(`^(${CITIES.map(({ zh }) => zh).join('|')})市?(?=..)`);

const lettersOf = (name, company) => {
    if (/^[A-Za-z]/.test(name)) {
        return name
            .match(/\b[A-Za-z]/g)
            .slice(0, 2)
            .join('')
            .toUpperCase();
    }
    const chars = Array.from(company ? name.replace(CITY_PREFIX, '') : name.split('·')[0]);
    return (company || chars.length > 3 ? chars.slice(0, 2) : chars.slice(-2)).join('');
};

const Initials = ({ name, company, size = 40 }) => {
    const letters = lettersOf(legalNameIn(name || ''), company);
    const tone = TONES[(letters.codePointAt(0) ?? 0) % TONES.length];
    const look = { size, color: hue[tone], style: { backgroundColor: wash[tone] }, 'aria-hidden': true };
    return letters ? (
        <Avatar.Text
            {...look}
            label={letters}
            labelStyle={[styles.letters, { fontSize: size * 0.35 }]}
            maxFontSizeMultiplier={1}
        />
    ) : (
        <Avatar.Icon {...look} icon="user" />
    );
};

const styles = StyleSheet.create({ letters: { fontWeight: '600' } });

export default Initials;
