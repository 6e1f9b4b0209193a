// What a job is, and when and where: the same for its employer as for a seeker.
import { placesLeft } from '@gongdao/functions/domain/jobs/places.js';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../hooks/useOnline.js';
import { useWords } from '../../hooks/useWords.js';
import { gap } from '../../theme/look.js';
import MapView from '../map/MapView.js';
import { AppText, Item, Section } from '../ui/index.js';
import { useJobWords } from './useJobWords.js';

// A job that opens from the feed's stored copy has everything but its description.
const DescriptionToCome = () => {
    const { t } = useWords();
    return (
        <AppText tone="secondary">{t(useOnline() ? 'common.loading' : 'jobs.detail.aboutOffline')}</AppText>
    );
};

const JobFacts = ({ job }) => {
    const { t } = useWords();
    const words = useJobWords();
    const places = { headcount: job.headcount, left: placesLeft(job) };
    return (
        <>
            <Section>
                {job.flexible ? (
                    <Item icon="calendar" title={t('jobs.detail.dates')} value={words.dates(job)} />
                ) : null}
                <Item icon="clock" title={t('jobs.detail.shift')} value={words.shift(job)} />
                <Item
                    icon="users"
                    title={t('jobs.detail.places')}
                    value={t('jobs.detail.placesLeft', places)}
                />
            </Section>
            <Section padded title={t('jobs.detail.about')}>
                {job.description ? <AppText selectable>{job.description}</AppText> : null}
                {job.description === undefined ? <DescriptionToCome /> : null}
            </Section>
            <Section title={t('jobs.detail.where')}>
                <Item icon="map-pin" title={job.address} detail={words.city(job.city)} />
                <View style={styles.map}>
                    <MapView pin={job} label={job.title} />
                </View>
            </Section>
        </>
    );
};

const styles = StyleSheet.create({ map: { padding: gap.sm } });

export default JobFacts;
