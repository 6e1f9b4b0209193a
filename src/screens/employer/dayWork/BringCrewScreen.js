// Two ways to fill a job with people whom the employer knows: a code to share, and an invitation back.
import { valuesForJob } from '@gongdao/functions/domain/contracts/prefill.js';
import { spacedCrewCode } from '@gongdao/functions/domain/dayWork/crewCode.js';
import { useState } from 'react';
import KeyTerms from '../../../components/contracts/KeyTerms.js';
import {
    ActionButton,
    AppText,
    BigFigure,
    ConfirmDialog,
    Item,
    Loaded,
    Page,
    Section,
} from '../../../components/ui/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useToday } from '../../../hooks/useNow.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import {
    crewCodeFor,
    inviteBack,
    makeCrewCode,
    shareCrewCode,
    stopCrewCode,
} from '../../../services/dayWork.service.js';
import { jobById } from '../../../services/jobs.service.js';
import { announce } from '../../../utils/announce.js';

const CodeButton = ({ job: { id: jobId, title: jobTitle, companyName }, code }) => {
    const { t } = useWords();
    const make = useAction(makeCrewCode, { verified: true });
    const share = useAction(shareCrewCode, { offline: true });
    return code ? (
        <ActionButton
            icon="share-2"
            action={share}
            input={{ message: t('dayWork.crew.message', { companyName, jobTitle, code }) }}
            label={t('dayWork.crew.share')}
        />
    ) : (
        <ActionButton icon="hash" action={make} input={{ jobId }} label={t('dayWork.crew.make')} />
    );
};

const BringCrew = ({ job }) => {
    const { t } = useWords();
    const today = useToday();
    const shared = useValue(crewCodeFor(job.employerId, job.id)).value?.[0];
    const code = shared && spacedCrewCode(shared.code);
    const [asking, setAsking] = useState(null);
    const question = (name) => ({
        open: asking === name,
        onClose: () => setAsking(null),
        title: t(`dayWork.crew.${name}.title`),
        message: t(`dayWork.crew.${name}.message`),
        label: t(`dayWork.crew.${name}.confirm`),
        input: { jobId: job.id },
    });
    const onInvited = ({ count }) =>
        announce(
            'good',
            count > 0 ? t('dayWork.crew.invite.done', { count }) : t('dayWork.crew.invite.nobody'),
        );
    return (
        <Page footer={<CodeButton job={job} code={code} />}>
            <Section padded>
                {code ? <BigFigure label={t('dayWork.join.code')} value={code} tone="accent" /> : null}
                <AppText tone="secondary" centred>
                    {t('dayWork.crew.about')}
                </AppText>
            </Section>
            <Section>
                <Item
                    icon="rotate-ccw"
                    title={t('dayWork.crew.invite.open')}
                    onPress={() => setAsking('invite')}
                />
                {code ? (
                    <Item
                        icon="slash"
                        tone="bad"
                        title={t('dayWork.crew.stop.open')}
                        onPress={() => setAsking('stop')}
                    />
                ) : null}
            </Section>
            <KeyTerms values={valuesForJob(job, today)} party={t('dayWork.crew.terms')} />
            <ConfirmDialog
                {...question('invite')}
                service={inviteBack}
                options={{ verified: true, onDone: onInvited }}
            />
            <ConfirmDialog
                {...question('stop')}
                tone="bad"
                service={stopCrewCode}
                options={{ success: t('dayWork.crew.stop.done') }}
            />
        </Page>
    );
};

const BringCrewScreen = ({ route }) => (
    <Loaded page read={useValue(jobById(route.params.jobId))}>
        {(job) => <BringCrew job={job} />}
    </Loaded>
);

export default BringCrewScreen;
