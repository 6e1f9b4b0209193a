// One of a seeker's applications, and what can be done with it.
import { UNDECIDED } from '@gongdao/functions/domain/jobs/applications.js';
import { useNavigation } from '@react-navigation/native';
import ApplicationTalk from '../../../components/talk/ApplicationTalk.js';
import {
    ActionButton,
    BottomDialog,
    Button,
    ButtonBar,
    Callout,
    ConfirmButton,
    Item,
    Section,
} from '../../../components/ui/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useWords } from '../../../hooks/useWords.js';
import { applyForJob, withdrawApplication } from '../../../services/applications.service.js';
import NextStep from './NextStep.js';

const WithdrawButton = ({ application, onDone, style }) => {
    const { t } = useWords();
    return (
        <ConfirmButton
            buttonLabel={t('jobs.withdraw.button')}
            style={style}
            title={t('jobs.withdraw.title')}
            message={t('jobs.withdraw.message')}
            label={t('jobs.withdraw.confirm')}
            service={withdrawApplication}
            input={{ applicationId: application.id }}
            options={{ success: t('jobs.withdraw.done'), onDone }}
        >
            {application.status === 'offered' ? (
                <Callout tone="wait" message={t('jobs.offerWillBeVoid')} />
            ) : null}
        </ConfirmButton>
    );
};

const Actions = ({ application, onClose, leaveFor }) => {
    const { t } = useWords();
    const { status, jobId, contractId } = application;
    const renew = useAction(applyForJob, {
        verified: true,
        inline: true,
        success: t('jobs.detail.applied'),
        onDone: onClose,
    });
    return (
        <>
            <Callout tone="bad" message={renew.error} />
            <ButtonBar>
                {UNDECIDED.includes(status) ? (
                    <WithdrawButton application={application} onDone={onClose} />
                ) : null}
                {contractId ? (
                    <Button
                        label={t(status === 'offered' ? 'jobs.mine.sign' : 'jobs.seeContract')}
                        onPress={() => leaveFor('Contract', { contractId })}
                    />
                ) : null}
                {status === 'withdrawn' ? (
                    <ActionButton action={renew} input={{ jobId }} label={t('jobs.mine.renew')} />
                ) : null}
            </ButtonBar>
        </>
    );
};

const MyApplicationDialog = ({ application, onClose }) => {
    const { t, format } = useWords();
    const navigation = useNavigation();
    const leaveFor = (...route) => {
        onClose();
        navigation.navigate(...route);
    };
    return (
        <BottomDialog
            open={application}
            onClose={onClose}
            title={application?.jobTitle}
            footer={
                application && <Actions application={application} onClose={onClose} leaveFor={leaveFor} />
            }
        >
            {application ? (
                <>
                    <NextStep application={application} />
                    <ApplicationTalk application={application} onLeave={onClose} />
                    <Section>
                        <Item
                            title={application.companyName}
                            value={format.pay(application)}
                            valueKind="strong"
                        />
                        <Item title={t('jobs.appliedAt')} value={format.moment(application.appliedAt)} />
                        <Item
                            title={t('jobs.mine.seeJob')}
                            onPress={() => leaveFor('JobDetail', { jobId: application.jobId })}
                        />
                    </Section>
                </>
            ) : null}
        </BottomDialog>
    );
};

export default MyApplicationDialog;
