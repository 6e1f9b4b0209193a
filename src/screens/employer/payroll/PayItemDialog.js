// Adds, changes or removes one item on a draft line. `list` is 'additions' or 'deductions', and an
// `index` past its end makes a new item.
import { ADDITION_KINDS, DEDUCTION_KINDS } from '@gongdao/functions/domain/pay/net.js';
import { additionInput, deductionInput } from '@gongdao/functions/domain/schemas/payroll.js';
import { FormDialog } from '../../../components/form/index.js';
import { ActionButton, Callout } from '../../../components/ui/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useWords } from '../../../hooks/useWords.js';
import { editLine } from '../../../services/payroll.service.js';
import PayItemFields from './PayItemFields.js';

const LISTS = {
    additions: { kinds: ADDITION_KINDS, schema: additionInput },
    deductions: { kinds: DEDUCTION_KINDS, schema: deductionInput },
};

const Removal = ({ service, onDone }) => {
    const { t } = useWords();
    const remove = useAction(service, { inline: true, success: t('payroll.line.removed'), onDone });
    return (
        <>
            <Callout tone="bad" message={remove.error} />
            <ActionButton kind="outlined" tone="bad" action={remove} label={t('payroll.line.remove')} />
        </>
    );
};

// `line` is as it was when the dialog opened, so that sending twice cannot add the item twice.
const PayItemDialog = ({ runId, line, list, index, open, onClose }) => {
    const { t } = useWords();
    const { workerId, additions, deductions, [list]: items } = line;
    const save = (item, context) => {
        const edited = [...items.slice(0, index), ...(item ? [item] : []), ...items.slice(index + 1)];
        const shown = { additions, deductions };
        return editLine({ runId, workerId, shown, ...shown, [list]: edited }, context);
    };
    return (
        <FormDialog
            open={open}
            onClose={onClose}
            title={t(`payroll.line.${list}.title`)}
            label={t('common.save')}
            schema={LISTS[list].schema}
            service={save}
            initialValues={items[index]}
            options={{ success: t('common.saved') }}
        >
            {({ values }) => (
                <>
                    <PayItemFields kinds={LISTS[list].kinds} item={values} />
                    {items[index] ? <Removal service={save} onDone={onClose} /> : null}
                </>
            )}
        </FormDialog>
    );
};

export default PayItemDialog;
