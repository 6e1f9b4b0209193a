// Today's state with each employer, and the way to Check-in. Nothing for someone with no employment.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useCurrentEmployers } from '../../hooks/useCurrentEmployers.js';
import { useWords } from '../../hooks/useWords.js';
import { isRefused, isWaiting } from '../../store/punchQueue.js';
import { gap } from '../../theme/look.js';
import { Button, Item, ReadState, Section } from '../ui/index.js';
import TodayItem from './TodayItem.js';

const TodayCard = () => {
    const { t } = useWords();
    const navigation = useNavigation();
    const { read, crews, punches, now } = useCurrentEmployers();
    const [waiting, refused] = [isWaiting, isRefused].map((test) => punches.filter(test).length);
    const open = (crewId) => navigation.navigate('CheckIn', { crewId });

    if (crews.length + waiting + refused === 0) {
        return read.state === 'failed' ? <ReadState {...read} /> : null;
    }
    return (
        <Section title={t('checkIn.today.title')}>
            {crews.map((crew) => (
                <TodayItem
                    key={crew.id}
                    crew={crew}
                    now={now}
                    onPress={crews.length > 1 ? () => open(crew.id) : undefined}
                />
            ))}
            {waiting > 0 ? (
                <Item icon="upload-cloud" tone="wait" title={t('checkIn.waitingCount', { count: waiting })} />
            ) : null}
            {refused > 0 ? (
                <Item
                    icon="alert-circle"
                    tone="bad"
                    title={t('checkIn.refusedCount', { count: refused })}
                    onPress={open}
                />
            ) : null}
            <Button large icon="map-pin" label={t('checkIn.open')} onPress={open} style={styles.button} />
        </Section>
    );
};

const styles = StyleSheet.create({ button: { margin: gap.lg } });

export default TodayCard;
