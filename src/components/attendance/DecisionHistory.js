// Each of the employer's decisions on a shift or a tally, the latest first.
import { useWords } from '../../hooks/useWords.js';
import { dotted } from '../../utils/dotted.js';
import { Item, Section } from '../ui/index.js';
import { spanOf } from './shiftWords.js';

const DecisionHistory = ({ entry: { date, decisions = [] } }) => {
    const words = useWords();
    const { t, format } = words;
    const changeOf = (decision) =>
        decision.kind === 'recount'
            ? `${decision.from} → ${decision.to}`
            : decision.outAt && spanOf({ ...decision, date }, words);
    return (
        <Section title={t('attendance.decisions')}>
            {[...decisions].reverse().map((decision) => (
                <Item
                    key={decision.id}
                    title={dotted(t(`attendance.decided.${decision.kind}`), changeOf(decision))}
                    detail={dotted(format.moment(decision.at), decision.reason)}
                />
            ))}
        </Section>
    );
};

export default DecisionHistory;
