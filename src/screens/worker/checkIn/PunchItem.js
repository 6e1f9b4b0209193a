// A punch made on this phone, and whether it is waiting, sent or refused.
import { Item, StatusDot } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';

const TONES = { waiting: 'wait', sent: 'good', refused: 'bad' };

const PunchItem = ({ punch: { type, at, site, state }, onPress }) => {
    const { t } = useWords();
    return (
        <Item
            title={t(`checkIn.queue.${type}`, { at })}
            detail={site.name}
            status={<StatusDot tone={TONES[state]} label={t(`checkIn.queue.${state}`)} />}
            onPress={onPress}
        />
    );
};

export default PunchItem;
