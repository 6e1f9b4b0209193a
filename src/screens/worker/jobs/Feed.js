// The jobs of one city, best first, with their search and filters.
import { showsInFeed } from '@gongdao/functions/domain/jobs/showsInFeed.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useJobWords } from '../../../components/jobs/useJobWords.js';
import { Callout, ChoiceChip, LiveList, Page, SearchBox } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useList } from '../../../hooks/useList.js';
import { useSettled } from '../../../hooks/useSettled.js';
import { useWords } from '../../../hooks/useWords.js';
import { jobFeed } from '../../../services/feed.service.js';
import { gap } from '../../../theme/look.js';
import FeedShortcuts from '../dayWork/FeedShortcuts.js';
import FeedFilters, { NO_FILTERS } from './FeedFilters.js';
import FeedRow from './FeedRow.js';
import FindMeQuestion from './FindMeQuestion.js';

const Feed = ({ city, onCityPress, saveCity, navigation }) => {
    const { t } = useWords();
    const { profile } = useAccount();
    const place = { city: useJobWords().city(city) };
    const [filters, setFilters] = useState(NO_FILTERS);
    const [typed, setTyped] = useState('');
    const search = useSettled(typed);
    const list = useList(jobFeed(profile, { ...filters, city, search }));
    const makeOwn = {
        label: t('jobs.feed.makeMyCity'),
        onPress: () => saveCity.run({ city }),
        busy: saveCity.busy,
        disabled: saveCity.disabled,
    };
    return (
        <Page
            fixed
            header={
                <View style={styles.bar}>
                    <View style={styles.city}>
                        <ChoiceChip icon="map-pin" label={place.city} onPress={onCityPress} />
                    </View>
                    <View style={styles.search}>
                        <SearchBox label={t('jobs.feed.search')} value={typed} onChange={setTyped} />
                    </View>
                </View>
            }
        >
            <LiveList
                list={list}
                rows={list.rows.filter((job) => showsInFeed(job, search))}
                filtered={[search.trim(), ...Object.values(filters)].some(Boolean)}
                header={
                    <>
                        <FeedShortcuts city={city} />
                        <FeedFilters filters={filters} onChange={setFilters} />
                        {city === profile.city ? (
                            <FindMeQuestion />
                        ) : (
                            <Callout message={t('jobs.feed.elsewhere', place)} link={makeOwn} />
                        )}
                    </>
                }
                renderRow={(job) => (
                    <FeedRow job={job} onPress={() => navigation.navigate('JobDetail', { jobId: job.id })} />
                )}
                empty={{
                    icon: 'briefcase',
                    title: t('jobs.feed.empty.title', place),
                    message: t('jobs.feed.empty.message'),
                    link: { kind: 'outlined', label: t('jobs.feed.otherCity'), onPress: onCityPress },
                }}
            />
        </Page>
    );
};

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
    city: { maxWidth: '50%' },
    search: { flex: 1 },
});

export default Feed;
