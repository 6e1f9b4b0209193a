// The punches that wait for a signal, and those that have lately been sent after waiting.
import { HOUR_MS } from '@gongdao/functions/domain/dates.js';
import { Section } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';
import { isWaiting } from '../../../store/punchQueue.js';
import PunchItem from './PunchItem.js';

const SHOWN_FOR_MS = 24 * HOUR_MS;

const QueuedPunches = ({ punches, now }) => {
    const { t } = useWords();
    return (
        <Section title={t('checkIn.queue.title')} note={punches.some(isWaiting) && t('checkIn.queue.note')}>
            {punches
                .filter((punch) => isWaiting(punch) || now - punch.sentLateAt < SHOWN_FOR_MS)
                .map((punch) => (
                    <PunchItem key={punch.id} punch={punch} />
                ))}
        </Section>
    );
};

export default QueuedPunches;
