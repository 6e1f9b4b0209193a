// A job in the feed: its pay above all, then who, where and when, and why it is recommended.
import { districtOf } from '@gongdao/functions/domain/jobs/district.js';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import JobBadges from '../../../components/jobs/JobBadges.js';
import { useJobWords } from '../../../components/jobs/useJobWords.js';
import { AppText, Inline, Pill, StatusDot } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';
import { gap } from '../../../theme/look.js';
import { dotted } from '../../../utils/dotted.js';

const TONES = { payType: 'accent', flexible: 'accent', trade: 'accent' };

const FeedRow = ({ job, onPress }) => {
    const { t, format } = useWords();
    const words = useJobWords();
    const payType = t(`common.payTypes.${job.payType}`);
    const reasons = job.reasons.length > 0 ? job.reasons : ['chosenCity'];
    return (
        <TouchableRipple role="button" onPress={onPress}>
            <View style={styles.row}>
                <Inline style={styles.top}>
                    <AppText kind="title">{job.title}</AppText>
                    <AppText kind="headline" tone="accent">
                        {format.pay(job)}
                    </AppText>
                </Inline>
                <AppText tone="secondary" numberOfLines={1}>
                    {job.companyName}
                </AppText>
                <AppText kind="detail">{dotted(districtOf(job), words.shift(job), words.dates(job))}</AppText>
                <Inline style={styles.reasons}>
                    {job.applied ? <StatusDot tone="good" label={t('jobs.feed.applied')} /> : null}
                    <JobBadges job={job} />
                    {reasons.map((reason) => (
                        <Pill
                            key={reason}
                            tone={TONES[reason]}
                            label={t(`jobs.reasons.${reason}`, { payType })}
                        />
                    ))}
                </Inline>
            </View>
        </TouchableRipple>
    );
};

const styles = StyleSheet.create({
    row: { gap: 2, paddingHorizontal: gap.lg, paddingVertical: gap.md },
    top: { justifyContent: 'space-between', rowGap: 0 },
    reasons: { marginVertical: gap.xs },
});

export default FeedRow;
