// How the operator settled a dispute. Before that it shows nothing.
import { useWords } from '../../hooks/useWords.js';
import { dotted } from '../../utils/dotted.js';
import { AppText, Section } from '../ui/index.js';

const DisputeOutcome = ({ dispute: { outcome, closedAt } }) => {
    const { t, format } = useWords();
    return outcome ? (
        <Section padded title={dotted(t('disputes.outcome'), format.moment(closedAt))}>
            <AppText kind="figure">{t(`disputes.verdicts.${outcome.verdict}`)}</AppText>
            <AppText selectable>{outcome.text}</AppText>
        </Section>
    ) : null;
};

export default DisputeOutcome;
