// A city's flexible jobs whose shift is still to come today, then those of tomorrow.
import { addDays, chinaDate, chinaTime } from '@gongdao/functions/domain/dates.js';
import { isDayOpen } from '@gongdao/functions/domain/dayWork/booking.js';
import { hasPlaceBy } from '@gongdao/functions/domain/jobs/freedPlaces.js';
import { useJobWords } from '../../../components/jobs/useJobWords.js';
import { LiveList, Page } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useList } from '../../../hooks/useList.js';
import { useNow } from '../../../hooks/useNow.js';
import { useWords } from '../../../hooks/useWords.js';
import { jobsOn } from '../../../services/dayWork.service.js';
import FeedRow from '../jobs/FeedRow.js';

const DayWorkScreen = ({ navigation, route }) => {
    const { city } = route.params;
    const { t } = useWords();
    const words = useJobWords();
    const { profile } = useAccount();
    const now = useNow();
    const dates = { today: chinaDate(now), tomorrow: addDays(chinaDate(now), 1) };
    const lists = {
        // From this hour, or each evening all of today's jobs would be read before any of tomorrow's showed.
        today: useList(jobsOn(profile, city, dates.today, `${chinaTime(now).slice(0, 2)}:00`)),
        tomorrow: useList(jobsOn(profile, city, dates.tomorrow)),
    };
    // Tomorrow follows only once today is whole, so that no row moves under the finger.
    const { state, hasMore, loadingMore } = lists.today;
    const days = state === 'ready' && !hasMore && !loadingMore ? ['today', 'tomorrow'] : ['today'];
    const rows = days.flatMap((day) =>
        lists[day].rows
            .filter((job) => isDayOpen(job, dates[day], { now }) && hasPlaceBy(job, dates[day]))
            .map((job) => ({ id: `${day} ${job.id}`, day, job })),
    );
    return (
        <Page fixed>
            <LiveList
                list={lists[days[days.length - 1]]}
                rows={rows}
                groupOf={({ day }) => t(`dayWork.days.${day}`, { date: dates[day] })}
                renderRow={({ job, day }) => (
                    <FeedRow
                        job={job}
                        onPress={() =>
                            navigation.navigate('JobDetail', {
                                jobId: job.id,
                                fromTomorrow: day === 'tomorrow',
                            })
                        }
                    />
                )}
                empty={{
                    icon: 'sunrise',
                    title: t('dayWork.days.empty.title', { city: words.city(city) }),
                    message: t('dayWork.days.empty.message'),
                    link: { kind: 'outlined', label: t('dayWork.days.allJobs'), onPress: navigation.goBack },
                }}
            />
        </Page>
    );
};

export default DayWorkScreen;
