// How many have finished a course, and the groups whose newcomers get it by themselves.
import { useState } from 'react';
import MenuItem from '../../../components/home/MenuItem.js';
import { ConfirmDialog, Item, MoreItem, Section } from '../../../components/ui/index.js';
import { useList } from '../../../hooks/useList.js';
import { useWords } from '../../../hooks/useWords.js';
import { audiencesOf, closeAudience } from '../../../services/training.service.js';
import { useTraineeCounts } from './useTraineeCounts.js';

const CourseTrainees = ({ course }) => {
    const { t } = useWords();
    const { due, completed } = useTraineeCounts(course);
    const audiences = useList(audiencesOf(course));
    const [closing, setClosing] = useState(null);
    const total = due + completed;
    const summary =
        total > 0 ? t('training.table.summary', { completed, total }) : t('training.table.nobody');

    return (
        <>
            <Section title={t('training.audience.title')}>
                <MenuItem
                    to="CourseCompletion"
                    params={{ courseId: course.id }}
                    icon="check-square"
                    title={t('training.table.title')}
                    detail={Number.isNaN(total) ? '–' : summary}
                />
                {audiences.rows.map((audience) => (
                    <Item
                        key={audience.id}
                        icon={audience.siteId ? 'map-pin' : 'users'}
                        title={audience.siteName ?? t('training.assign.to.everyone')}
                        detail={
                            audience.daysGiven > 0
                                ? t('training.audience.detail', { count: audience.daysGiven })
                                : t('training.audience.sameDay')
                        }
                        onPress={() => setClosing({ audienceId: audience.id })}
                    />
                ))}
                {audiences.hasMore ? <MoreItem onPress={audiences.loadMore} /> : null}
            </Section>
            <ConfirmDialog
                open={closing}
                onClose={() => setClosing(null)}
                title={t('training.audience.stopTitle')}
                message={t('training.audience.stopMessage')}
                label={t('training.audience.stop')}
                service={closeAudience}
                input={closing}
                options={{ success: t('training.audience.stopped') }}
            />
        </>
    );
};

export default CourseTrainees;
