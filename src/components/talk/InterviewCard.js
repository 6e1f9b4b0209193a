// An interview: its time, where it stands and what to do next. `note` is what the employer wrote with it.
import { chinaDate } from '@gongdao/functions/domain/dates.js';
import { interviewStandingOf, isOpen, isPresent } from '@gongdao/functions/domain/talk/interviews.js';
import { otherRole } from '@gongdao/functions/domain/talk/parties.js';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/useAccount.js';
import { useNow } from '../../hooks/useNow.js';
import { useValue } from '../../hooks/useValue.js';
import { useWords } from '../../hooks/useWords.js';
import { interviewById } from '../../services/interviews.service.js';
import { gap } from '../../theme/look.js';
import { AppText, Icon, Inline, Loaded, Section, StatusDot } from '../ui/index.js';
import InterviewActions from './InterviewActions.js';

const TONES = { invited: 'wait', accepted: 'info', waiting: 'good', live: 'good', missed: 'bad' };

const Facts = ({ interview, note }) => {
    const { t, format } = useWords();
    const { role } = useAccount();
    const { status, scheduledAt } = interview;
    const theyWait = isPresent(interview, otherRole(role), useNow()) && status === 'scheduled';
    const standing = theyWait ? 'waiting' : interviewStandingOf(interview);
    return (
        <View style={styles.facts}>
            <Inline>
                <Icon name="video" size={16} tone={isOpen(interview) ? 'accent' : 'caption'} />
                <AppText kind="label" style={styles.name}>
                    {t('talk.interview.title')}
                </AppText>
                <StatusDot tone={TONES[standing] ?? 'quiet'} label={t(`talk.standings.${standing}`)} />
            </Inline>
            <AppText kind={isOpen(interview) ? 'figure' : 'item'}>
                {`${format.weekday(chinaDate(scheduledAt))} ${format.time(scheduledAt)}`}
            </AppText>
            {note ? <AppText tone="secondary">{note}</AppText> : null}
        </View>
    );
};

const InterviewCard = ({ application, interviewId = application.interviewId, note }) => (
    <Section padded>
        <Loaded read={useValue(interviewById(interviewId))}>
            {(interview) => (
                <View style={styles.card}>
                    <Facts interview={interview} note={note} />
                    {isOpen(interview) ? (
                        <InterviewActions application={application} interview={interview} />
                    ) : null}
                </View>
            )}
        </Loaded>
    </Section>
);

const styles = StyleSheet.create({
    card: { gap: gap.md },
    facts: { gap: gap.xs },
    name: { flexGrow: 1 },
});

export default InterviewCard;
