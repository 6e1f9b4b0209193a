// The thread of one application, under a bar that names the job.
import { canJoin } from '@gongdao/functions/domain/talk/interviews.js';
import { otherRole, partyNameOf } from '@gongdao/functions/domain/talk/parties.js';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ApplicationStatus from '../../../components/jobs/ApplicationStatus.js';
import InviteButton from '../../../components/talk/InviteButton.js';
import { useTalkWith } from '../../../components/talk/useTalkWith.js';
import { AppText, Button, Callout, IconButton, Loaded, Page } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { applicationById } from '../../../services/applications.service.js';
import { gap, TOUCH } from '../../../theme/look.js';
import Composer from './Composer.js';
import ConversationMenu from './ConversationMenu.js';
import Thread from './Thread.js';

const Conversation = ({ application }) => {
    const { t } = useWords();
    const { role } = useAccount();
    const navigation = useNavigation();
    const { interview, block, canInvite } = useTalkWith(application);
    const [menuOpen, setMenuOpen] = useState(false);
    const name = partyNameOf(application, otherRole(role));

    useLayoutEffect(() => {
        navigation.setOptions({
            title: name,
            headerRight: () => (
                <IconButton
                    icon="more-horizontal"
                    label={t('talk.menu.open')}
                    onPress={() => setMenuOpen(true)}
                />
            ),
        });
    }, [navigation, name, t]);

    const header = (
        <View style={styles.bar}>
            <View style={styles.job}>
                <AppText kind="item" numberOfLines={1}>
                    {application.jobTitle}
                </AppText>
                <ApplicationStatus application={application} />
            </View>
            {canInvite ? <InviteButton kind="text" application={application} style={styles.link} /> : null}
            {canJoin(interview, role) ? (
                <Button
                    kind="text"
                    label={t('talk.interview.join')}
                    onPress={() => navigation.navigate('VideoCall', { interviewId: interview.id })}
                    style={styles.link}
                />
            ) : null}
        </View>
    );
    const footer = block ? (
        <Callout tone="quiet" icon="slash" message={t(`talk.blocked.${block}`)} />
    ) : (
        <Composer applicationId={application.id} />
    );
    return (
        <Page fixed header={header} footer={footer}>
            <Thread application={application} />
            <ConversationMenu
                open={menuOpen}
                onClose={() => setMenuOpen(false)}
                application={application}
                name={name}
                blocked={block === 'mine'}
            />
        </Page>
    );
};

const ConversationScreen = ({ route }) => (
    <Loaded page read={useValue(applicationById(route.params.applicationId))}>
        {(application) => <Conversation key={application.id} application={application} />}
    </Loaded>
);

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH },
    job: { flex: 1 },
    link: { maxWidth: '60%', marginRight: -gap.sm, paddingHorizontal: gap.sm },
});

export default ConversationScreen;
