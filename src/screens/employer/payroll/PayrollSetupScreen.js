// The start of a payroll run: which period, and which workers.
import { usualPeriodsOn, usualStartDayOf } from '@gongdao/functions/domain/pay/periods.js';
import { draftInput } from '@gongdao/functions/domain/schemas/payroll.js';
import FormWorkers from '../../../components/crew/FormWorkers.js';
import { ActionForm } from '../../../components/form/index.js';
import { ActionTrouble, AppText, Button, Page } from '../../../components/ui/index.js';
import { useCrewSearch } from '../../../hooks/useCrewSearch.js';
import { useToday } from '../../../hooks/useNow.js';
import { useWords } from '../../../hooks/useWords.js';
import { draftOrResume } from '../../../services/payroll.service.js';
import SetupFields from './SetupFields.js';

const PayrollSetupScreen = ({ navigation }) => {
    const { t } = useWords();
    const periods = usualPeriodsOn(useToday(), usualStartDayOf(useCrewSearch('').rows));

    const toInput = ({ preset, selection, periodStart, periodEnd, siteId = '', workerIds }) => ({
        periodStart: periods[preset]?.first ?? periodStart,
        periodEnd: periods[preset]?.last ?? periodEnd,
        ...(selection === 'site' && { siteId }),
        ...(selection === 'chosen' && { workerIds }),
    });

    const renderForm = ({ action, values, error, submitButton }) => {
        const { workerIds } = values;
        const picking = values.selection === 'chosen';
        const nobody = picking && workerIds.length === 0;
        const fields = <SetupFields values={values} periods={periods} />;
        const footer = (
            <>
                <ActionTrouble action={action} error={!nobody && error} />
                {picking ? (
                    <AppText kind="detail" centred>
                        {nobody
                            ? t('payroll.setup.tickSome')
                            : t('payroll.setup.ticked', { count: workerIds.length })}
                    </AppText>
                ) : null}
                <Button
                    {...submitButton}
                    label={t('payroll.setup.draft')}
                    disabled={submitButton.disabled || nobody}
                />
            </>
        );
        return (
            <Page fixed={picking} footer={footer}>
                {picking ? <FormWorkers header={fields} /> : fields}
            </Page>
        );
    };

    return (
        <ActionForm
            schema={draftInput}
            service={draftOrResume}
            toInput={toInput}
            initialValues={{
                preset: 'monthSoFar',
                periodStart: periods.monthSoFar.first,
                periodEnd: periods.monthSoFar.last,
                selection: 'all',
                workerIds: [],
            }}
            options={{
                verified: true,
                onDone: ({ id }) => navigation.isFocused() && navigation.replace('PayrollRun', { runId: id }),
            }}
        >
            {renderForm}
        </ActionForm>
    );
};

export default PayrollSetupScreen;
