// The thread of one application, under a bar that names the job and leads to it, or for the employer to the applicant.
import { canJoin } from '@gongdao/functions/domain/talk/interviews.js';
import { otherRole, partyNameOf } from '@gongdao/functions/domain/talk/parties.js';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import ApplicationStatus from '../../../components/jobs/ApplicationStatus.js';
import InviteButton from '../../../components/talk/InviteButton.js';
import { useOpenCall } from '../../../components/talk/useOpenCall.js';
import { useTalkWith } from '../../../components/talk/useTalkWith.js';
import { AppText, Button, Callout, Icon, IconButton, Loaded, Page } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { applicationById } from '../../../services/applications.service.js';
import { gap, TOUCH } from '../../../theme/look.js';
import Composer from './Composer.js';
import ConversationMenu from './ConversationMenu.js';
import Thread from './Thread.js';

const Subject = ({ application }) => {
    const navigation = useNavigation();
    const { id: applicationId, jobId, jobTitle, status } = application;
    const target =
        useAccount().role === 'seeker'
            ? ['JobDetail', { jobId }]
            : ['Applicants', { jobId, status, applicationId }];
    return (
        <TouchableRipple role="button" onPress={() => navigation.navigate(...target)} style={styles.subject}>
            <View>
                <View style={styles.job}>
                    <AppText kind="item" numberOfLines={1}>
                        {jobTitle}
                    </AppText>
                    <Icon name="chevron-right" size={18} tone="caption" />
                </View>
                <ApplicationStatus application={application} />
            </View>
        </TouchableRipple>
    );
};

const Conversation = ({ application }) => {
    const { t } = useWords();
    const { role } = useAccount();
    const navigation = useNavigation();
    const { interview, block, canInvite } = useTalkWith(application);
    const openCall = useOpenCall(interview?.id);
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
            <Subject application={application} />
            {canInvite ? <InviteButton kind="text" application={application} style={styles.link} /> : null}
            {canJoin(interview, role) ? (
                <Button kind="text" label={t('talk.interview.join')} onPress={openCall} style={styles.link} />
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
    subject: { flex: 1, minHeight: TOUCH, justifyContent: 'center' },
    job: { flexDirection: 'row', alignItems: 'center' },
    link: { maxWidth: '60%', marginRight: -gap.sm, paddingHorizontal: gap.sm },
});

export default ConversationScreen;
