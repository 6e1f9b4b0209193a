// The fields of the job editor.
import {
    FieldPair,
    FormAmount,
    FormChips,
    FormCount,
    FormDate,
    FormDropdown,
    FormText,
    FormTime,
} from '../../../components/form/index.js';
import FormCity from '../../../components/jobs/FormCity.js';
import { useJobOptions } from '../../../components/jobs/useJobOptions.js';
import { cityCentre } from '../../../components/map/cityCentre.js';
import FormPin from '../../../components/map/FormPin.js';
import { Section } from '../../../components/ui/index.js';
import { useToday } from '../../../hooks/useNow.js';
import { useWords } from '../../../hooks/useWords.js';
import JobOptionFields from './JobOptionFields.js';

const JobFields = ({ values }) => {
    const { t } = useWords();
    const today = useToday();
    const { trades, payTypes } = useJobOptions();
    const field = (name) => ({ name, label: t(`jobs.fields.${name}`) });
    const terms = [
        { value: false, label: t('jobs.ongoing') },
        { value: true, label: t('jobs.flexible') },
    ];
    return (
        <>
            <Section padded>
                <FormText {...field('title')} placeholder={t('jobs.editor.titleExample')} />
                <FieldPair>
                    <FormDropdown {...field('trade')} options={trades} />
                    <FormCount {...field('headcount')} />
                </FieldPair>
                <FormText
                    {...field('description')}
                    hint={t('jobs.editor.descriptionHint')}
                    optional
                    multiline
                />
            </Section>
            <Section padded title={t('jobs.editor.pay')}>
                <FormChips {...field('payType')} options={payTypes} />
                <FormAmount name="payFen" label={t(`jobs.editor.payPer.${values.payType}`)} />
            </Section>
            <Section padded title={t('jobs.editor.when')}>
                <FormChips {...field('flexible')} options={terms} />
                {values.flexible ? (
                    <FieldPair>
                        <FormDate {...field('firstDate')} min={today} />
                        <FormDate {...field('lastDate')} min={today} />
                    </FieldPair>
                ) : null}
                <FieldPair>
                    <FormTime {...field('shiftStart')} />
                    <FormTime
                        {...field('shiftEnd')}
                        hint={values.shiftEnd > values.shiftStart ? null : t('jobs.editor.nextDay')}
                    />
                </FieldPair>
            </Section>
            <Section padded title={t('jobs.detail.where')}>
                <FormCity {...field('city')} />
                <FormText {...field('address')} hint={t('jobs.editor.addressHint')} />
                <FormPin {...field('pin')} near={cityCentre(values.city)} />
            </Section>
            <JobOptionFields values={values} />
        </>
    );
};

export default JobFields;
