// A row with where the worker's day stands with one employer.
import { useWords } from '../../hooks/useWords.js';
import { Item, StatusDot } from '../ui/index.js';
import { todayOf } from './todayOf.js';

const TodayItem = ({ crew, now, onPress }) => {
    const { t } = useWords();
    const { state, tone, at, startDate } = todayOf(crew, now);
    return (
        <Item
            title={crew.companyName}
            detail={t(`checkIn.today.${state}.detail`, { at, startDate })}
            status={<StatusDot tone={tone} label={t(`checkIn.today.${state}.label`)} />}
            onPress={onPress}
        />
    );
};

export default TodayItem;
