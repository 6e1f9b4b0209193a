// A seeker's applications by status, each with its next step. A `status` param picks the segment.
import { ENDED, UNDECIDED, VACANCIES } from '@gongdao/functions/domain/jobs/applications.js';
import { useState } from 'react';
import ApplicationStatus from '../../../components/jobs/ApplicationStatus.js';
import { AppText, Item, LiveList, Page, Segments } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useList } from '../../../hooks/useList.js';
import { useWords } from '../../../hooks/useWords.js';
import { ownApplications } from '../../../services/applications.service.js';
import { dotted } from '../../../utils/dotted.js';
import MyApplicationDialog from './MyApplicationDialog.js';
import { useNextStep } from './useNextStep.js';

const SEGMENTS = { going: UNDECIDED, hired: ['hired'], ended: [...ENDED, ...VACANCIES] };

const NextLine = ({ application }) => <AppText kind="caption">{useNextStep(application)}</AppText>;

const MyApplicationsScreen = ({ navigation, route }) => {
    const { t, format } = useWords();
    const { uid } = useAccount();
    const names = Object.keys(SEGMENTS);
    const segment = names.find((name) => SEGMENTS[name].includes(route.params?.status)) ?? 'going';
    const list = useList(ownApplications(uid, segment));
    const [openId, setOpenId] = useState(null);
    const showSegment = (name) => {
        setOpenId(null);
        navigation.setParams({ status: SEGMENTS[name][0] });
    };
    const renderRow = (application) => (
        <Item
            title={application.jobTitle}
            detail={dotted(format.pay(application), application.companyName)}
            tags={
                <>
                    <ApplicationStatus application={application} />
                    <NextLine application={application} />
                </>
            }
            onPress={() => setOpenId(application.id)}
        />
    );
    const options = names.map((value) => ({ value, label: t(`jobs.mine.segments.${value}`) }));
    return (
        <Page fixed header={<Segments options={options} value={segment} onChange={showSegment} />}>
            <LiveList
                list={list}
                renderRow={renderRow}
                empty={{
                    icon: 'send',
                    title: t(`jobs.mine.empty.${segment}`),
                    message: t('jobs.mine.empty.message'),
                    link: {
                        label: t('jobs.mine.findJobs'),
                        onPress: () => navigation.popTo('Tabs', { screen: 'Jobs' }),
                    },
                }}
            />
            <MyApplicationDialog
                application={list.rows.find(({ id }) => id === openId)}
                onClose={() => setOpenId(null)}
            />
        </Page>
    );
};

export default MyApplicationsScreen;
