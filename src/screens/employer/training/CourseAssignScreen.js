// Assigns a course to everyone, a site or chosen workers, with a due date.
import { addDays } from '@gongdao/functions/domain/dates.js';
import { assignInput } from '@gongdao/functions/domain/schemas/training.js';
import FormWorkers from '../../../components/crew/FormWorkers.js';
import { ActionForm } from '../../../components/form/index.js';
import { ActionTrouble, Button, Page } from '../../../components/ui/index.js';
import { useToday } from '../../../hooks/useNow.js';
import { useWords } from '../../../hooks/useWords.js';
import { assignCourse } from '../../../services/training.service.js';
import { announce } from '../../../utils/announce.js';
import AssignFields from './AssignFields.js';

const USUAL_DAYS = 7;

const CourseAssignScreen = ({ navigation, route }) => {
    const { t } = useWords();
    const today = useToday();
    const onDone = ({ count }) => {
        announce('good', count > 0 ? t('training.assign.done', { count }) : t('training.assign.nobodyYet'));
        navigation.goBack();
    };

    const renderForm = ({ action, values: { to, workerIds }, error, submitButton }) => {
        const choosing = to === 'workers';
        const count = choosing && workerIds?.length;
        const fields = <AssignFields to={to} today={today} />;
        const footer = (
            <>
                <ActionTrouble action={action} error={error} />
                <Button
                    label={count ? t('training.assign.toCount', { count }) : t('training.assign.confirm')}
                    {...submitButton}
                />
            </>
        );
        return (
            <Page fixed={choosing} footer={footer}>
                {choosing ? <FormWorkers since={today} header={fields} /> : fields}
            </Page>
        );
    };

    return (
        <ActionForm
            schema={assignInput}
            service={assignCourse}
            initialValues={{
                courseId: route.params.courseId,
                to: 'everyone',
                dueDate: addDays(today, USUAL_DAYS),
            }}
            options={{ verified: true, onDone }}
        >
            {renderForm}
        </ActionForm>
    );
};

export default CourseAssignScreen;
