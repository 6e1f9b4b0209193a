// Exports the wage ledger of every run whose period ends in one month.
import { addMonths } from '@gongdao/functions/domain/dates.js';
import { useState } from 'react';
import PaperButton from '../../../components/paper/PaperButton.js';
import { Item, Section, Stepper } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';

const MonthLedger = ({ latestMonth }) => {
    const { t, format } = useWords();
    const [month, setMonth] = useState(null);
    const step = (count, label) => ({ label, onPress: () => setMonth(addMonths(month, count)) });
    return (
        <Section padded={Boolean(month)} note={month && t('payroll.ledger.note')}>
            {month ? (
                <>
                    <Stepper
                        title={format.month(month)}
                        previous={step(-1, t('payroll.ledger.previous'))}
                        next={{ ...step(1, t('payroll.ledger.next')), disabled: month >= latestMonth }}
                    />
                    <PaperButton paper="wageLedger" input={{ month }} about={[month]} />
                </>
            ) : (
                <Item icon="book" title={t('payroll.ledger.title')} onPress={() => setMonth(latestMonth)} />
            )}
        </Section>
    );
};

export default MonthLedger;
