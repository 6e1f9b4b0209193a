// The request for a shift with no check-out, filled in with the contract's hours so that one tap sends it.
import { termsOn } from '@gongdao/functions/domain/crew.js';
import { shiftOn } from '@gongdao/functions/domain/jobs/shiftHours.js';
import { useNow } from '../../hooks/useNow.js';
import { useWords } from '../../hooks/useWords.js';
import CorrectionDialog from './CorrectionDialog.js';

const LeftAtDialog = ({ crew, shift: { id, date, inAt }, ...dialog }) => {
    const { t } = useWords();
    const now = useNow();
    const terms = termsOn(crew, date);
    const endAt = terms && shiftOn(terms, date).endAt;
    return (
        <CorrectionDialog
            {...dialog}
            employerId={crew.employerId}
            date={date}
            shiftId={id}
            inAt={inAt}
            outAt={inAt < endAt && endAt <= now ? endAt : undefined}
            reason={t('attendance.ask.forgot')}
        />
    );
};

export default LeftAtDialog;
