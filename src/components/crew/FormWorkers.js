// A <CrewPicker> that fills a form's `workerIds`.
import { useWords } from '../../hooks/useWords.js';
import { ticked } from '../../utils/toggled.js';
import { useFormField } from '../form/index.js';
import { Callout } from '../ui/index.js';
import CrewPicker from './CrewPicker.js';

const FormWorkers = ({ header, ...picker }) => {
    const { t } = useWords();
    const { value: workerIds = [], onChange, error } = useFormField('workerIds');
    const chosenIds = new Set(workerIds);
    const idOf = ({ workerId }) => workerId;
    return (
        <CrewPicker
            {...picker}
            isChosen={(row) => chosenIds.has(idOf(row))}
            onChoose={(rows, chosen) => onChange(ticked(workerIds, rows.map(idOf), chosen))}
            header={
                <>
                    {header}
                    <Callout
                        tone="bad"
                        message={error && workerIds.length === 0 ? t('common.crewPicker.nobody') : error}
                    />
                </>
            }
        />
    );
};

export default FormWorkers;
