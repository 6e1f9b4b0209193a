// The employer's courses.
import { useState } from 'react';
import { Button, Item, LiveList, Page, Segments } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useList } from '../../../hooks/useList.js';
import { useOnline } from '../../../hooks/useOnline.js';
import { useVerifiedGate } from '../../../hooks/useVerifiedGate.js';
import { useWords } from '../../../hooks/useWords.js';
import { coursesOf } from '../../../services/training.service.js';
import CourseDialog from './CourseDialog.js';

const TrainingAdminScreen = ({ navigation }) => {
    const { t } = useWords();
    const online = useOnline();
    const passesGate = useVerifiedGate();
    const [view, setView] = useState('current');
    const [creating, setCreating] = useState(false);
    const list = useList(coursesOf(useAccount().uid, view === 'archived'));
    const views = ['current', 'archived'].map((value) => ({
        value,
        label: t(`training.admin.${value}.label`),
    }));
    const open = (courseId) => navigation.navigate('CourseAdmin', { courseId });

    return (
        <Page
            fixed
            header={<Segments options={views} value={view} onChange={setView} />}
            footer={
                <Button
                    icon="plus"
                    label={t('training.admin.newCourse')}
                    disabled={!online}
                    onPress={() => setCreating(passesGate())}
                />
            }
        >
            <LiveList
                list={list}
                empty={{
                    icon: view === 'archived' ? 'archive' : 'play-circle',
                    title: t(`training.admin.${view}.title`),
                    message: t(`training.admin.${view}.message`),
                }}
                renderRow={({ id, title, lessonIds }) => (
                    <Item
                        icon="play-circle"
                        title={title}
                        detail={t('training.lessonCount', { count: lessonIds.length })}
                        onPress={() => open(id)}
                    />
                )}
            />
            <CourseDialog open={creating} onClose={() => setCreating(false)} onDone={open} />
        </Page>
    );
};

export default TrainingAdminScreen;
