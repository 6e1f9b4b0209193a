// The employer enters one day's piece counts for a whole crew.
import { sumOf } from '@gongdao/functions/domain/numbers.js';
import { tallyCountsSchema } from '@gongdao/functions/domain/schemas/attendance.js';
import { useRef, useState } from 'react';
import PeriodStepper from '../../../components/attendance/PeriodStepper.js';
import { ActionForm } from '../../../components/form/index.js';
import LeaveGuard from '../../../components/form/LeaveGuard.js';
import { AppText, Button, Callout, Page } from '../../../components/ui/index.js';
import { useBackend } from '../../../context/OutsideContext.js';
import { useWords } from '../../../hooks/useWords.js';
import { newRequestId } from '../../../services/calls.service.js';
import { addTallies } from '../../../services/timesheets.service.js';
import TallyList from './TallyList.js';

const SaveBar = ({ action, values, error, submitButton }) => {
    const { t } = useWords();
    const counts = Object.values(values.counts ?? {});
    const sum = { count: counts.length, pieces: sumOf(counts, (count) => count || 0) };
    const progress = counts.length > 0 ? t('attendance.tally.sum', sum) : t('attendance.tally.fillIn');
    return (
        <>
            <Callout tone="bad" message={error} />
            <AppText kind="detail" centred>
                {action.disabled ? t('common.needsSignal') : progress}
            </AppText>
            <Button
                {...submitButton}
                label={t('common.save')}
                disabled={submitButton.disabled || counts.length === 0}
            />
        </>
    );
};

const TalliesScreen = ({ route, navigation }) => {
    const { t } = useWords();
    const backend = useBackend();
    // One id for every try, so that counts whose answer was lost are not added again beside a changed one.
    const [formId] = useState(() => newRequestId(backend));
    const sent = useRef(false);
    const onDone = () => {
        sent.current = true;
        navigation.goBack();
    };
    return (
        <ActionForm
            schema={tallyCountsSchema}
            service={(input, context) => addTallies({ ...input, formId }, context)}
            initialValues={{ date: route.params.date }}
            options={{ verified: true, success: t('attendance.tally.saved'), onDone }}
        >
            {(form) => (
                <Page
                    fixed
                    header={
                        <PeriodStepper
                            by="day"
                            date={form.values.date}
                            onChange={(date) => form.form.change('date', date)}
                        />
                    }
                    footer={<SaveBar {...form} />}
                >
                    <TallyList formId={formId} date={form.values.date} name={route.params.name} />
                    <LeaveGuard dirty={Boolean(form.values.counts)} sent={sent} />
                </Page>
            )}
        </ActionForm>
    );
};

export default TalliesScreen;
