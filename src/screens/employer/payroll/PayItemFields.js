// The fields of an addition or a deduction. `under` names the form's value that holds them, if one does.
import { FormAmount, FormChips, FormDate, FormText } from '../../../components/form/index.js';
import { Section } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';

const PayItemFields = ({ kinds, item, under, ...section }) => {
    const { t } = useWords();
    const nameOf = (field) => (under ? `${under}.${field}` : field);
    return (
        <Section padded {...section}>
            <FormChips
                name={nameOf('kind')}
                label={t('payroll.line.kind')}
                options={kinds.map((value) => ({ value, label: t(`payroll.kinds.${value}`) }))}
            />
            {item?.kind === 'mend' ? (
                <FormDate
                    name={nameOf('date')}
                    label={t('payroll.line.mendDate')}
                    hint={t('payroll.line.mendHint')}
                />
            ) : null}
            <FormAmount name={nameOf('amountFen')} label={t('wallet.amount')} />
            <FormText
                name={nameOf('reason')}
                label={t('common.reason')}
                hint={t('payroll.line.reasonHint')}
            />
        </Section>
    );
};

export default PayItemFields;
