// Before joining: the own picture, and whether the other side is there.
import { isEarly, isPresent } from '@gongdao/functions/domain/talk/interviews.js';
import { otherRole, partyNameOf } from '@gongdao/functions/domain/talk/parties.js';
import { StyleSheet, View } from 'react-native';
import {
    ActionButton,
    ActionTrouble,
    Callout,
    Item,
    Page,
    Section,
    StatusDot,
} from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useAction } from '../../../hooks/useAction.js';
import { useNow } from '../../../hooks/useNow.js';
import { useWords } from '../../../hooks/useWords.js';
import { joinInterview } from '../../../services/interviews.service.js';
import { corner } from '../../../theme/look.js';
import { dotted } from '../../../utils/dotted.js';
import CallControls from './CallControls.js';
import OwnPicture from './OwnPicture.js';

const CallPreview = ({ interview, camera, onJoined }) => {
    const { t, format } = useWords();
    const them = otherRole(useAccount().role);
    const now = useNow();
    const join = useAction(joinInterview, { inline: true, onDone: onJoined });
    const there = isPresent(interview, them, now);
    const footer = (
        <>
            <ActionTrouble action={join} />
            <ActionButton
                action={join}
                input={{ interviewId: interview.id, ...camera.on }}
                icon="video"
                label={t('talk.call.join')}
            />
        </>
    );
    return (
        <Page footer={footer}>
            {isEarly(interview, now) && !there ? (
                <Callout icon="clock" message={t('talk.call.early')} />
            ) : null}
            <Section>
                <Item
                    title={partyNameOf(interview, them)}
                    detail={dotted(interview.jobTitle, format.moment(interview.scheduledAt))}
                    tags={
                        !join.disabled && (
                            <StatusDot
                                tone={there ? 'good' : 'quiet'}
                                label={t(there ? 'talk.standings.waiting' : 'talk.call.notThere')}
                            />
                        )
                    }
                />
            </Section>
            <View style={styles.mirror}>
                <OwnPicture camera={camera} style={styles.picture} />
                <CallControls camera={camera} />
            </View>
        </Page>
    );
};

const styles = StyleSheet.create({
    mirror: { flexGrow: 1, borderRadius: corner.xl, overflow: 'hidden' },
    picture: { flexGrow: 1, minHeight: 180 },
});

export default CallPreview;
