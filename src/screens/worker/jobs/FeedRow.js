// A job in the feed: its pay above all, then who, where and when, and why it is recommended or,
// once applied for, how that stands.
import { districtOf } from '@gongdao/functions/domain/jobs/district.js';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import ApplicationStatus from '../../../components/jobs/ApplicationStatus.js';
import JobBadges from '../../../components/jobs/JobBadges.js';
import { useJobWords } from '../../../components/jobs/useJobWords.js';
import { AppText, Inline } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';
import { gap } from '../../../theme/look.js';
import { dotted } from '../../../utils/dotted.js';

// The strongest come first, and more would bury the job.
const MOST_REASONS = 2;

const Reasons = ({ job }) => {
    const { t } = useWords();
    const payType = t(`common.payTypes.${job.payType}`);
    const reasons = job.reasons.length > 0 ? job.reasons.slice(0, MOST_REASONS) : ['chosenCity'];
    return (
        <AppText kind="detail" style={styles.reasons}>
            {dotted(...reasons.map((reason) => t(`jobs.reasons.${reason}`, { payType })))}
        </AppText>
    );
};

const FeedRow = ({ job, onPress }) => {
    const { format } = useWords();
    const words = useJobWords();
    const { application } = job;
    return (
        <TouchableRipple role="button" onPress={onPress}>
            <View style={styles.row}>
                <Inline style={styles.top}>
                    <AppText kind="title">{job.title}</AppText>
                    <AppText kind="headline" tone="accent" maxFontSizeMultiplier={1.1}>
                        {format.pay(job)}
                    </AppText>
                </Inline>
                <AppText tone="secondary" numberOfLines={1}>
                    {job.companyName}
                </AppText>
                <Inline style={styles.facts}>
                    <AppText kind="detail">{dotted(districtOf(job), words.shift(job))}</AppText>
                    {job.flexible ? <AppText kind="label">{words.dates(job)}</AppText> : null}
                </Inline>
                <Inline style={styles.tags}>
                    {application ? <ApplicationStatus application={application} /> : null}
                    <JobBadges job={job} />
                    {application ? null : <Reasons job={job} />}
                </Inline>
            </View>
        </TouchableRipple>
    );
};

const styles = StyleSheet.create({
    row: { gap: 2, paddingHorizontal: gap.lg, paddingVertical: gap.md },
    top: { justifyContent: 'space-between', rowGap: 0 },
    facts: { rowGap: 0 },
    tags: { marginVertical: gap.xs },
    reasons: { width: '100%' },
});

export default FeedRow;
