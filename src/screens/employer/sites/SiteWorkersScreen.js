// Ticks the workers who are assigned to one site.
import { useRef, useState } from 'react';
import CrewPicker from '../../../components/crew/CrewPicker.js';
import LeaveGuard from '../../../components/form/LeaveGuard.js';
import { ActionButton, Callout, Page } from '../../../components/ui/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useToday } from '../../../hooks/useNow.js';
import { useWords } from '../../../hooks/useWords.js';
import { changeAssignments } from '../../../services/sites.service.js';

const SiteWorkersScreen = ({ route, navigation }) => {
    const { t } = useWords();
    const today = useToday();
    const { site } = route.params;
    const [ticks, setTicks] = useState({});
    const sent = useRef(false);
    const changed = Object.keys(ticks).length > 0;
    const save = useAction(changeAssignments, {
        verified: true,
        success: t('common.saved'),
        onDone: () => {
            sent.current = true;
            navigation.goBack();
        },
    });

    const isChosen = ({ workerId, siteIds }) => ticks[workerId] ?? siteIds.includes(site.id);
    const choose = (members, chosen) =>
        setTicks({ ...ticks, ...Object.fromEntries(members.map(({ workerId }) => [workerId, chosen])) });
    const detailOf = (member) => {
        const [alone, withOthers] = isChosen(member)
            ? ['onlyHere', 'hereAndElsewhere']
            : ['anywhere', 'elsewhere'];
        return t(`sites.workers.${member.siteIds.some((id) => id !== site.id) ? withOthers : alone}`);
    };

    return (
        <Page
            fixed
            footer={
                <ActionButton
                    action={save}
                    input={{ siteId: site.id, ticks }}
                    label={t('common.save')}
                    disabled={!changed}
                />
            }
        >
            <CrewPicker
                since={today}
                header={<Callout icon="map-pin" title={site.name} message={t('sites.workers.rule')} />}
                isChosen={isChosen}
                detailOf={detailOf}
                onChoose={choose}
            />
            <LeaveGuard dirty={changed} sent={sent} />
        </Page>
    );
};

export default SiteWorkersScreen;
