// What is overdue, and the next payday.
import { totalOf } from '@gongdao/functions/domain/pay/earnings.js';
import { overdueAmong } from '@gongdao/functions/domain/pay/paydays.js';
import { useNavigation } from '@react-navigation/native';
import { Section } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useToday } from '../../../hooks/useNow.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { wagesDueOf } from '../../../services/wages.service.js';
import PaydayItem from '../wages/PaydayItem.js';

const DueWages = () => {
    const { t } = useWords();
    const navigation = useNavigation();
    const { paydays = [], outdated } = useValue(wagesDueOf(useAccount().uid)).value ?? {};
    const overdue = overdueAmong(paydays, useToday());
    const next = paydays[overdue.length];
    const open = () => navigation.navigate('WagesDue');
    return (
        <Section title={t('wages.due.title')} note={outdated && t('wages.due.recounting')}>
            {overdue.length > 0 ? (
                <PaydayItem
                    due={{ ...overdue[0], amountFen: totalOf(overdue) }}
                    title={t('wages.due.overdue')}
                    detail={t('wages.due.seen')}
                    onPress={open}
                />
            ) : null}
            {next ? (
                <PaydayItem
                    due={next}
                    detail={t('payroll.workers', { count: next.workerCount })}
                    onPress={open}
                />
            ) : null}
        </Section>
    );
};

export default DueWages;
