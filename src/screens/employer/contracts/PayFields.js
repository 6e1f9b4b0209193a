// How much a contract pays, and when.
import { yuanInCapitals } from '@gongdao/functions/domain/contracts/capitals.js';
import { CONTRACT_KINDS, hasPayMonth } from '@gongdao/functions/domain/contracts/kinds.js';
import { canPayAtCheckOut } from '@gongdao/functions/domain/jobs/options.js';
import { LAST_PAYDAYS } from '@gongdao/functions/domain/schemas/contracts.js';
import { paydayInWords } from '../../../components/contracts/paydayInWords.js';
import { FormAmount, FormChips, FormDropdown, FormSwitch } from '../../../components/form/index.js';
import { Section } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';
import { choosePayCycle, choosePayType } from './choices.js';

const PayFields = ({ form, values }) => {
    const { t } = useWords();
    const { payTypes, payCycles } = CONTRACT_KINDS[values.kind];
    const daysOf = (payCycle) =>
        Array.from({ length: LAST_PAYDAYS[payCycle] }, (_, index) => ({
            value: index + 1,
            label: paydayInWords({ payCycle, payday: index + 1 }, t),
        }));
    return (
        <>
            <Section padded title={t('contracts.issue.pay')}>
                <FormChips
                    name="payType"
                    label={t('contracts.fields.payType')}
                    options={payTypes.map((value) => ({ value, label: t(`common.payTypes.${value}`) }))}
                    onChange={(payType) => choosePayType(form, payType)}
                />
                <FormAmount
                    name="wageFen"
                    label={t(`contracts.fields.wage.${values.payType}`)}
                    hint={values.wageFen > 0 ? yuanInCapitals(values.wageFen) : null}
                />
                <FormChips
                    name="payCycle"
                    label={t('contracts.fields.payCycle')}
                    options={payCycles.map((value) => ({ value, label: t(`contracts.payCycles.${value}`) }))}
                    onChange={(payCycle) => choosePayCycle(form, payCycle)}
                />
                {values.payCycle === 'day' ? null : (
                    <FormDropdown
                        name="payday"
                        label={t('contracts.fields.payday')}
                        options={daysOf(values.payCycle)}
                    />
                )}
                {hasPayMonth(values) ? (
                    <FormDropdown
                        name="monthStartDay"
                        label={t('contracts.fields.monthStartDay')}
                        options={daysOf('month')}
                    />
                ) : null}
            </Section>
            <Section>
                {canPayAtCheckOut(values) ? (
                    <FormSwitch
                        name="payAtCheckOut"
                        title={t('dayWork.options.payAtCheckOut.title')}
                        detail={t('dayWork.options.payAtCheckOut.detail')}
                    />
                ) : null}
            </Section>
        </>
    );
};

export default PayFields;
