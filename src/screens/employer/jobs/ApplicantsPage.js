// One segment of the applicants. A row opens the person's card; after Select, rows are ticked to act on many.
import { UNDECIDED } from '@gongdao/functions/domain/jobs/applications.js';
import { LIMITS } from '@gongdao/functions/domain/limits.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DecisionBar from '../../../components/jobs/DecisionBar.js';
import { AppText, Button, Callout, LiveList, Page, SearchBox } from '../../../components/ui/index.js';
import { useSelection } from '../../../hooks/useSelection.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { applicationById } from '../../../services/applications.service.js';
import { jobById } from '../../../services/jobs.service.js';
import { gap, TOUCH } from '../../../theme/look.js';
import ApplicantDialog from './ApplicantDialog.js';
import ApplicantItem from './ApplicantItem.js';

const ApplicantsPage = ({ found, typed, onType, jobId, segment, segments, openId }) => {
    const { list } = found;
    const { t } = useWords();
    const navigation = useNavigation();
    const { value: job } = useValue(jobId && jobById(jobId));
    const { value: opened } = useValue(openId && { ...applicationById(openId), stored: false });
    const setOpenId = (applicationId) => navigation.setParams({ applicationId });
    const [wantsMany, setWantsMany] = useState(false);
    const [takingAll, setTakingAll] = useState(false);
    const selection = useSelection();
    // Those who were ticked stay so while a search hides them.
    const [tickedBefore, setTickedBefore] = useState([]);

    const selectable = found.rows.filter(({ status }) => UNDECIDED.includes(status));
    const hidden = tickedBefore.filter(({ id }) => !selectable.some((shown) => shown.id === id));
    const chosen = [...hidden, ...selectable].filter(({ id }) => selection.has(id));
    const selecting = wantsMany && selectable.length + chosen.length > 0;
    const search = (name) => {
        setTickedBefore(chosen);
        onType(name);
    };
    const most = LIMITS.applicantsAtOnce;
    const stopSelecting = () => {
        setWantsMany(false);
        setTakingAll(false);
        selection.clear();
    };

    // "All" reaches past the rows that scrolling has loaded.
    useEffect(() => {
        if (takingAll && selectable.length < most && (list.hasMore || list.loadingMore)) {
            list.loadMore();
        } else if (takingAll) {
            selection.set([...new Set([...chosen, ...selectable].map(({ id }) => id))].slice(0, most));
            setTakingAll(false);
        }
    }, [takingAll, selectable, chosen, most, list, selection]);

    const link = (label, onPress) => (
        <Button kind="text" label={label} onPress={onPress} style={styles.link} />
    );
    const toolbar = (
        <View style={styles.toolbar}>
            <AppText kind="label" style={styles.caption}>
                {selecting
                    ? t('jobs.applicants.selected', { people: chosen.length })
                    : jobId
                      ? job?.title
                      : t('jobs.applicants.allJobs')}
            </AppText>
            {selecting && link(t('jobs.applicants.selectAll'), () => setTakingAll(true))}
            {selecting && link(t('common.cancel'), stopSelecting)}
            {!selecting &&
                selectable.length > 1 &&
                link(t('jobs.applicants.select'), () => setWantsMany(true))}
        </View>
    );
    const footer =
        chosen.length > most ? (
            <Callout tone="wait" message={t('refusals.too-many', { max: most })} />
        ) : (
            <DecisionBar applications={chosen} onDone={stopSelecting} />
        );
    const suggest = {
        label: t('jobs.suggested.see'),
        onPress: () => navigation.navigate('SuggestedPeople', { jobId }),
    };

    return (
        <Page fixed header={segments} footer={selecting && footer}>
            <LiveList
                {...found}
                header={
                    <>
                        <SearchBox label={t('common.crewPicker.search')} value={typed} onChange={search} />
                        {toolbar}
                    </>
                }
                renderRow={(application) => (
                    <ApplicantItem
                        application={application}
                        withJob={!jobId}
                        checked={selecting ? selection.has(application.id) : undefined}
                        onPress={() => (selecting ? selection.toggle : setOpenId)(application.id)}
                    />
                )}
                empty={{
                    icon: 'users',
                    title: t(`jobs.applicants.empty.${segment}.title`),
                    message: t(`jobs.applicants.empty.${segment}.message`),
                    link: segment === 'fresh' && job?.status === 'open' ? suggest : undefined,
                }}
            />
            <ApplicantDialog
                application={opened ?? list.rows.find(({ id }) => id === openId)}
                onClose={() => setOpenId(null)}
            />
        </Page>
    );
};

const styles = StyleSheet.create({
    toolbar: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH, marginVertical: -gap.md },
    caption: { flex: 1, paddingLeft: gap.xs },
    link: { paddingHorizontal: gap.md },
});

export default ApplicantsPage;
