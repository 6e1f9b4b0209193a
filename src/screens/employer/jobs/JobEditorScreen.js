// Writes a new job, edits one (`jobId`) or starts from a copy of one (`copyOf`).
import { jobFormValues } from '@gongdao/functions/domain/jobs/jobFormValues.js';
import { jobSchemaOn } from '@gongdao/functions/domain/schemas/jobs.js';
import { useLayoutEffect, useMemo, useState } from 'react';
import { FormPage } from '../../../components/form/index.js';
import { Button, ButtonBar, Loaded } from '../../../components/ui/index.js';
import { useBackend } from '../../../context/OutsideContext.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useCurrent } from '../../../hooks/useCurrent.js';
import { useToday } from '../../../hooks/useNow.js';
import { useWords } from '../../../hooks/useWords.js';
import { newRequestId } from '../../../services/calls.service.js';
import { jobById, saveJob } from '../../../services/jobs.service.js';
import { announce } from '../../../utils/announce.js';
import { useHeldJobSave } from '../wages/useHeldJobSave.js';
import JobFields from './JobFields.js';

const DraftOrPublish = ({ form, values, submitButton }) => {
    const { t } = useWords();
    const savingAs = (status) => ({
        busy: submitButton.busy && values.status === status,
        disabled: submitButton.disabled || (submitButton.busy && values.status !== status),
        onPress: () => {
            form.change('status', status);
            submitButton.onPress();
        },
    });
    return (
        <ButtonBar>
            <Button kind="outlined" label={t('jobs.editor.saveDraft')} {...savingAs('draft')} />
            <Button label={t('jobs.editor.publish')} {...savingAs('open')} />
        </ButtonBar>
    );
};

const JobForm = ({ model, editing, navigation }) => {
    const { t } = useWords();
    const { employer } = useAccount();
    const backend = useBackend();
    const today = useToday();
    // Made beforehand, so that a save that was never answered and a corrected repeat are one job.
    const [jobId] = useState(() => (editing ? model.id : newRequestId(backend)));
    const [published] = useState(editing && model.status !== 'draft');
    const { service = saveJob, label = t('common.save'), onRefused } = useHeldJobSave(editing ? model : null);
    const onDone = ({ status }) => {
        announce('good', published ? t('common.saved') : t(`jobs.editor.done.${status}`));
        navigation[editing ? 'popTo' : 'replace']('PostedJob', { jobId });
    };
    return (
        <FormPage
            label={label}
            footer={published ? undefined : (state) => <DraftOrPublish {...state} />}
            schema={useMemo(() => jobSchemaOn(today), [today])}
            service={service}
            initialValues={jobFormValues({ model, employer, today })}
            toInput={(values) => ({ ...values, jobId })}
            options={{ verified: true, onDone, onRefused }}
        >
            {({ values }) => <JobFields values={values} />}
        </FormPage>
    );
};

const JobEditorScreen = ({ navigation, route: { params: { jobId, copyOf } = {} } }) => {
    const { t } = useWords();
    const modelId = jobId ?? copyOf;
    const read = useCurrent(modelId && jobById(modelId));
    useLayoutEffect(() => {
        navigation.setOptions({ title: t(jobId ? 'jobs.editor.edit' : 'jobs.editor.title') });
    }, [navigation, t, jobId]);
    const form = (model) => (
        <JobForm key={modelId} model={model} editing={Boolean(jobId)} navigation={navigation} />
    );
    return modelId ? (
        <Loaded page read={read}>
            {form}
        </Loaded>
    ) : (
        form()
    );
};

export default JobEditorScreen;
