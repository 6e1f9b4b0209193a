// A contract's first and last days, with the usual lengths a tap away.
import { endOfTerm } from '@gongdao/functions/domain/contracts/prefill.js';
import { FieldPair, FormDate } from '../../../components/form/index.js';
import { Callout, Chips, ChoiceChip, Section } from '../../../components/ui/index.js';
import { useToday } from '../../../hooks/useNow.js';
import { useWords } from '../../../hooks/useWords.js';

const USUAL_MONTHS = [1, 6, 12, 36];

const TermFields = ({ form, values: { startDate, endDate }, earliestStart }) => {
    const { t } = useWords();
    const today = useToday();
    return (
        <Section padded title={t('contracts.fields.term')}>
            <FieldPair>
                <FormDate name="startDate" label={t('contracts.fields.startDate')} min={earliestStart} />
                <FormDate name="endDate" label={t('contracts.fields.endDate')} min={startDate} />
            </FieldPair>
            <Chips>
                {USUAL_MONTHS.map((months) => (
                    <ChoiceChip
                        key={months}
                        label={t(`contracts.issue.months.${months}`)}
                        chosen={endDate === endOfTerm(startDate, months)}
                        onPress={() => form.change('endDate', endOfTerm(startDate, months))}
                    />
                ))}
            </Chips>
            {startDate < today ? <Callout tone="wait" message={t('contracts.issue.backdated')} /> : null}
        </Section>
    );
};

export default TermFields;
