// The worker's courses: those still to finish, and those finished.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import MenuItem from '../../../components/home/MenuItem.js';
import CourseMeter from '../../../components/training/CourseMeter.js';
import { Item, LiveList, Page, Section, Segments } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useDueCourses } from '../../../hooks/useDueCourses.js';
import { useList } from '../../../hooks/useList.js';
import { useWords } from '../../../hooks/useWords.js';
import { assignmentsOf } from '../../../services/learning.service.js';
import { selectKeptBytes } from '../../../store/lessonDownloads.js';
import { gap } from '../../../theme/look.js';

const TrainingScreen = ({ navigation }) => {
    const { t, format } = useWords();
    const [status, setStatus] = useState('due');
    const due = useDueCourses();
    const completed = { list: useList(assignmentsOf(useAccount().uid, 'completed')) };
    const keptBytes = useSelector(selectKeptBytes);
    const views = [
        { value: 'due', label: t('training.views.due'), count: due.rows.length },
        { value: 'completed', label: t('training.views.completed') },
    ];

    return (
        <Page fixed header={<Segments options={views} value={status} onChange={setStatus} />}>
            <LiveList
                {...(status === 'due' ? due : completed)}
                empty={{
                    icon: 'play-circle',
                    title: t(`training.mine.${status}.title`),
                    message: t(`training.mine.${status}.message`),
                }}
                renderRow={(assignment) => (
                    <Item
                        title={assignment.courseTitle}
                        detail={assignment.companyName}
                        tags={
                            <CourseMeter
                                assignment={assignment}
                                done={assignment.doneCount}
                                style={styles.meter}
                            />
                        }
                        onPress={() => navigation.navigate('Course', { courseId: assignment.courseId })}
                    />
                )}
                footer={
                    <Section>
                        {keptBytes > 0 ? (
                            <MenuItem
                                to="LessonDownloads"
                                icon="download"
                                title={t('training.downloads.title')}
                                value={format.fileSize(keptBytes)}
                            />
                        ) : null}
                    </Section>
                }
            />
        </Page>
    );
};

const styles = StyleSheet.create({ meter: { flex: 1, marginTop: gap.sm } });

export default TrainingScreen;
