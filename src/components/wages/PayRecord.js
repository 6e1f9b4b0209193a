// How a company has paid in the last half year, from its card. Overdue wages show even for a new employer.
import { FEWEST_WORKERS, RECORD_DAYS } from '@gongdao/functions/domain/pay/payRecord.js';
import { useValue } from '../../hooks/useValue.js';
import { useWords } from '../../hooks/useWords.js';
import { companyCardOf } from '../../services/jobs.service.js';
import { Item, Section, StatusDot } from '../ui/index.js';

const toneOf = (percent) => (percent >= 95 ? 'good' : percent >= 80 ? 'wait' : 'bad');

const PayRecord = ({ employerId, title }) => {
    const { t } = useWords();
    const { value: card } = useValue(companyCardOf(employerId));
    if (!card) {
        return null;
    }
    const { workerCount, onTimePercent = null, overdue } = card.payRecord ?? {};
    const isNew = onTimePercent === null;
    return (
        <Section
            title={title ?? t('wages.record.title')}
            note={t('wages.record.note', { days: RECORD_DAYS })}
        >
            {isNew ? (
                <Item
                    title={t('wages.record.new')}
                    detail={t('wages.record.newWhy', { fewest: FEWEST_WORKERS })}
                />
            ) : null}
            {isNew ? null : (
                <Item
                    title={t('wages.record.onTime')}
                    value={`${onTimePercent}%`}
                    valueKind="title"
                    valueTone={toneOf(onTimePercent)}
                />
            )}
            {isNew ? null : (
                <Item title={t('wages.record.paid')} value={t('payroll.workers', { count: workerCount })} />
            )}
            {overdue || !isNew ? (
                <Item
                    title={t('wages.record.now')}
                    status={
                        <StatusDot
                            tone={overdue ? 'bad' : 'good'}
                            label={t(overdue ? 'wages.record.overdue' : 'wages.record.clear')}
                        />
                    }
                />
            ) : null}
        </Section>
    );
};

export default PayRecord;
