// A shift's start and end in a form, with the length that they come to. `span` is those as instants.
import { useWords } from '../../hooks/useWords.js';
import { dotted } from '../../utils/dotted.js';
import { FieldPair, FormTime } from '../form/index.js';
import { Callout } from '../ui/index.js';
import { spanOf } from './shiftWords.js';

const TimeFields = ({ date, span, optional }) => {
    const words = useWords();
    const { t, format } = words;
    return (
        <>
            <FieldPair>
                <FormTime name="inAt" label={t('attendance.start')} optional={optional} />
                <FormTime name="outAt" label={t('attendance.end')} optional={optional} />
            </FieldPair>
            {span.outAt > span.inAt ? (
                <Callout
                    icon="clock"
                    message={dotted(
                        spanOf({ date, ...span }, words),
                        format.duration(span.outAt - span.inAt),
                    )}
                />
            ) : null}
        </>
    );
};

export default TimeFields;
