// Takes a job down, or restores it.
import { takedown } from '@gongdao/functions/domain/schemas/operator.js';
import { FormText } from '../../src/components/form/index.js';
import { useWords } from '../../src/hooks/useWords.js';
import { setTakedown } from '../operator.service.js';
import FormButton from './FormButton.js';

const TakedownButton = ({ job: { id, title, takenDown }, ...button }) => {
    const { t } = useWords();
    return (
        <FormButton
            {...button}
            words={takenDown ? 'office.restoreJob' : 'office.takeDown'}
            tone={takenDown ? 'accent' : 'bad'}
            about={title}
            schema={takedown}
            service={setTakedown}
            // Fixed as the form opens, so that a colleague's change cannot turn it into its opposite.
            initialValues={{ jobId: id, takenDown: !takenDown }}
        >
            <FormText multiline name="reason" label={t('common.reason')} />
        </FormButton>
    );
};

export default TakedownButton;
