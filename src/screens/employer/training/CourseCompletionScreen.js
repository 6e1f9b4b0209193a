// Who has finished a course and who has not, with a reminder and a spreadsheet of it all.
import { doneCountOf } from '@gongdao/functions/domain/training/assignments.js';
import { useState } from 'react';
import CourseStanding from '../../../components/training/CourseStanding.js';
import {
    ActionButton,
    Button,
    ButtonBar,
    ConfirmDialog,
    Initials,
    Item,
    LiveList,
    Page,
    SearchBox,
    Segments,
} from '../../../components/ui/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useNameSearch } from '../../../hooks/useNameSearch.js';
import { useToday } from '../../../hooks/useNow.js';
import { useWords } from '../../../hooks/useWords.js';
import { shareCompletionSheet } from '../../../services/paper.service.js';
import { remindOfCourse, traineesOf } from '../../../services/training.service.js';
import { announce } from '../../../utils/announce.js';
import TraineeDialog from './TraineeDialog.js';
import { useTraineeCounts } from './useTraineeCounts.js';
import { withCourse } from './withCourse.js';

const CourseCompletionScreen = ({ course }) => {
    const { t, language } = useWords();
    const today = useToday();
    const [status, setStatus] = useState('due');
    const [typed, setTyped] = useState('');
    const [openId, setOpenId] = useState(null);
    const [reminding, setReminding] = useState(false);
    const counts = useTraineeCounts(course);
    const found = useNameSearch(typed, (nameFilter) => traineesOf(course, { status, today, nameFilter }));
    const share = useAction(shareCompletionSheet);
    const onReminded = ({ count }) =>
        announce('good', count > 0 ? t('training.remind.done', { count }) : t('training.remind.already'));

    const header = (
        <>
            <SearchBox label={t('common.crewPicker.search')} value={typed} onChange={setTyped} />
            <Segments
                value={status}
                onChange={setStatus}
                options={Object.entries(counts).map(([value, count]) => ({
                    value,
                    count,
                    label: t(`training.views.${value}`),
                }))}
            />
        </>
    );
    const footer = (
        <ButtonBar>
            <ActionButton
                kind="outlined"
                label={t('training.table.export')}
                action={share}
                input={{ courseId: course.id, language, name: `${course.title} ${today}` }}
            />
            {counts.due > 0 ? (
                <Button
                    label={t('training.remind.all')}
                    disabled={share.disabled}
                    onPress={() => setReminding(true)}
                />
            ) : null}
        </ButtonBar>
    );

    return (
        <Page fixed header={header} footer={footer}>
            <LiveList
                {...found}
                empty={{
                    icon: 'users',
                    title: t(`training.table.${status}.title`),
                    message: t(`training.table.${status}.message`),
                }}
                renderRow={(assignment) => (
                    <Item
                        leading={<Initials name={assignment.workerName} />}
                        title={assignment.workerName}
                        tags={<CourseStanding assignment={assignment} />}
                        value={`${doneCountOf(assignment)}/${assignment.lessonIds.length}`}
                        onPress={() => setOpenId(assignment.id)}
                    />
                )}
            />
            <TraineeDialog
                course={course}
                assignment={found.rows.find(({ id }) => id === openId)}
                onClose={() => setOpenId(null)}
                onReminded={onReminded}
            />
            <ConfirmDialog
                open={reminding}
                onClose={() => setReminding(false)}
                title={t('training.remind.title', { count: counts.due ?? 0 })}
                message={t('training.remind.message')}
                label={t('training.remind.label')}
                service={remindOfCourse}
                input={{ courseId: course.id }}
                options={{ onDone: onReminded }}
            />
        </Page>
    );
};

export default withCourse(CourseCompletionScreen);
