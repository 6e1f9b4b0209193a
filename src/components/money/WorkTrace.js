// What each shift, day or tally earned, under its contract. A row opens that day in the calendar.
import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/useWords.js';
import { dotted } from '../../utils/dotted.js';
import { spanOf } from '../attendance/shiftWords.js';
import { Pill, Section } from '../ui/index.js';
import AmountItem from './AmountItem.js';
import { quantityText } from './wording.js';

const WorkTrace = ({ earnings, crewId, unlinked }) => {
    const words = useWords();
    const { t, format } = words;
    const navigation = useNavigation();
    const detailOf = ({ quantity, monthDays, ...work }, payType) =>
        dotted(
            work.inAt && spanOf(work, words),
            payType !== 'daily' && quantityText(payType, quantity, t),
            monthDays && t('payroll.monthDays', { monthDays }),
        );
    return earnings.map((earning) => (
        <Section
            key={earning.employmentId}
            title={dotted(t('payroll.dayByDay'), format.pay(earning))}
            note={earning.payType === 'hourly' ? t('payroll.roundedOnce') : null}
        >
            {earning.work.map((work) => (
                <AmountItem
                    key={work.ids[0] ?? work.date}
                    title={
                        work.lastDate ? format.period([work.date, work.lastDate]) : format.weekday(work.date)
                    }
                    detail={detailOf(work, earning.payType)}
                    tags={work.suspect ? <Pill tone="wait" label={t('payroll.flags.suspect.name')} /> : null}
                    fen={work.amountFen}
                    onPress={
                        unlinked
                            ? undefined
                            : () => navigation.navigate('WorkCalendar', { crewId, date: work.date })
                    }
                />
            ))}
        </Section>
    ));
};

export default WorkTrace;
