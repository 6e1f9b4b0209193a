// The choice of template, and of the language in which the contract is written.
import { CONTRACT_KINDS } from '@gongdao/functions/domain/contracts/kinds.js';
import { LANGUAGES } from '@gongdao/functions/domain/schemas/fields.js';
import { Item, Section, Segments } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';
import { chooseKind } from './choices.js';

const TemplateFields = ({ form, values }) => {
    const { t } = useWords();
    return (
        <>
            <Section title={t('contracts.issue.template')}>
                {Object.keys(CONTRACT_KINDS).map((kind) => (
                    <Item
                        key={kind}
                        radio
                        checked={values.kind === kind}
                        title={t(`contracts.kinds.${kind}.name`)}
                        detail={t(`contracts.kinds.${kind}.suits`)}
                        onPress={() => chooseKind(form, kind)}
                    />
                ))}
            </Section>
            <Segments
                value={values.language}
                onChange={(language) => form.change('language', language)}
                options={LANGUAGES.map((value) => ({
                    value,
                    label: t(`contracts.issue.writtenIn.${value}`),
                }))}
            />
        </>
    );
};

export default TemplateFields;
