// A job's title over its pay, which is the largest thing on the screen.
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords.js';
import { gap } from '../../theme/look.js';
import { AppText, BigFigure, Inline, Pill, Section } from '../ui/index.js';
import JobBadges from './JobBadges.js';

const JobHeadline = ({ job, children }) => {
    const { t, format } = useWords();
    return (
        <Section padded>
            <View style={styles.headline}>
                <AppText kind="figure" role="heading" centred>
                    {job.title}
                </AppText>
                <BigFigure value={format.pay(job)} tone="accent" />
                <Inline style={styles.tags}>
                    <Pill label={t(`jobs.trades.${job.trade}`)} />
                    {job.flexible ? <Pill tone="info" label={t('jobs.flexible')} /> : null}
                    <JobBadges job={job} />
                    {children}
                </Inline>
            </View>
        </Section>
    );
};

const styles = StyleSheet.create({ headline: { gap: gap.xs }, tags: { justifyContent: 'center' } });

export default JobHeadline;
