// Enters one addition or deduction, such as board or social insurance, for many of a draft's workers.
import { SHARED_KINDS } from '@gongdao/functions/domain/pay/net.js';
import { earningsIn } from '@gongdao/functions/domain/pay/trace.js';
import { sharedItemInput } from '@gongdao/functions/domain/schemas/payroll.js';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import FormWorkers from '../../../components/crew/FormWorkers.js';
import { ActionForm } from '../../../components/form/index.js';
import LeaveGuard from '../../../components/form/LeaveGuard.js';
import {
    ActionTrouble,
    AppText,
    BottomDialog,
    Button,
    Callout,
    Loaded,
    Page,
} from '../../../components/ui/index.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { addToLines, linesOf, runById } from '../../../services/payroll.service.js';
import PayItemFields from './PayItemFields.js';

// Unpacked once for each line, and not at every key that is typed.
const jobOf = weakMapMemoize((line) => earningsIn(line).at(-1)?.jobTitle);

// A draft also lists those who have left or are yet to start, and a bonus for all must not pay them.
const linesIn = (run) => ({
    sourceFor: (nameFilter) => linesOf(run, { nameFilter, payable: true }),
    jobOf,
});

const SharedItemScreen = ({
    navigation,
    route: {
        params: { runId, list },
    },
}) => {
    const { t } = useWords();
    const [leftOut, setLeftOut] = useState([]);
    const sent = useRef(false);
    const onDone = ({ leftOut: names }) => {
        sent.current = true;
        return names.length > 0 ? setLeftOut(names) : navigation.goBack();
    };

    const renderForm = (run, { action, values: { workerIds }, dirty, error, submitButton }) => (
        <Page
            fixed
            footer={
                <>
                    <ActionTrouble action={action} error={error} />
                    <Button
                        {...submitButton}
                        label={t(workerIds.length > 0 ? 'payroll.shared.save' : 'common.save', {
                            count: workerIds.length,
                        })}
                    />
                </>
            }
        >
            <FormWorkers
                among={linesIn(run)}
                header={
                    <PayItemFields
                        kinds={SHARED_KINDS[list]}
                        under="item"
                        title={t(`payroll.shared.${list}.each`)}
                        note={t('payroll.shared.replaces')}
                    />
                }
            />
            <LeaveGuard dirty={dirty} sent={sent} />
            <BottomDialog
                open={leftOut.length > 0}
                onClose={navigation.goBack}
                title={t('payroll.shared.leftOut', { people: leftOut.length })}
            >
                <Callout tone="wait" message={t('payroll.shared.whyLeftOut')} />
                <AppText>{leftOut.join(t('jobs.listSeparator'))}</AppText>
            </BottomDialog>
        </Page>
    );
    return (
        <Loaded page read={useValue(runById(runId))}>
            {(run) => (
                <ActionForm
                    schema={sharedItemInput}
                    service={addToLines}
                    initialValues={{ runId, list, workerIds: [] }}
                    toInput={(values) => ({ item: {}, ...values })}
                    options={{ verified: true, success: t('common.saved'), onDone }}
                >
                    {(form) => renderForm(run, form)}
                </ActionForm>
            )}
        </Loaded>
    );
};

export default SharedItemScreen;
