// A screen's key amount, with a `caption` and other small facts under it.
import { useWords } from '../../hooks/useWords.js';
import { AppText, BigFigure, Section } from '../ui/index.js';

const AmountCard = ({ label, fen, caption, children }) => {
    const { format } = useWords();
    return (
        <Section padded>
            <BigFigure label={label} value={fen == null ? undefined : format.money(fen)}>
                {children}
                {caption ? (
                    <AppText kind="detail" centred>
                        {caption}
                    </AppText>
                ) : null}
            </BigFigure>
        </Section>
    );
};

export default AmountCard;
