// What a worker most needs to know of a contract, in large type.
import { View } from 'react-native';
import { useWords } from '../../hooks/useWords.js';
import { useJobWords } from '../jobs/useJobWords.js';
import { AppText, BigFigure, Section } from '../ui/index.js';
import { paydayInWords } from './paydayInWords.js';

const KeyTerms = ({ values, party }) => {
    const { t, format } = useWords();
    const words = useJobWords();
    const { startDate, endDate } = values;
    const facts = {
        term:
            startDate === endDate ? t('contracts.termDay', { startDate }) : format.term([startDate, endDate]),
        payday: values.payAtCheckOut
            ? t('dayWork.paidAtCheckOut', { payday: paydayInWords(values, t) })
            : paydayInWords(values, t),
        hours: words.shift(values),
        workplace: values.workplace,
        extraTerms: values.extraTerms,
    };
    return (
        <Section padded>
            <BigFigure label={values.jobTitle} value={format.pay(values)}>
                <AppText tone="secondary" centred>
                    {party}
                </AppText>
            </BigFigure>
            {Object.entries(facts)
                .filter(([, fact]) => fact)
                .map(([name, fact]) => (
                    <View key={name}>
                        <AppText kind="caption">{t(`contracts.fields.${name}`)}</AppText>
                        <AppText kind="title">{fact}</AppText>
                    </View>
                ))}
        </Section>
    );
};

export default KeyTerms;
