// Lets the employer add a shift to one worker's day, or says why they cannot.
import { termsOn } from '@gongdao/functions/domain/crew.js';
import { isDatePaid } from '@gongdao/functions/domain/pay/unpaid.js';
import { useState } from 'react';
import ShiftTimesDialog from '../../../components/attendance/ShiftTimesDialog.js';
import { AppText, Button } from '../../../components/ui/index.js';
import { useOnline } from '../../../hooks/useOnline.js';
import { useWords } from '../../../hooks/useWords.js';

const AddShiftButton = ({ crew, sheet, date }) => {
    const { t, word } = useWords();
    const online = useOnline();
    const [open, setOpen] = useState(false);
    const reason = termsOn(crew, date) ? isDatePaid(crew, sheet, date) && 'already-paid' : 'not-employed';
    return (
        <>
            {reason ? (
                <AppText kind="detail" centred>
                    {word({ reason })}
                </AppText>
            ) : null}
            <Button
                kind="outlined"
                icon="plus"
                label={t('attendance.actions.add')}
                disabled={Boolean(reason) || !online}
                onPress={() => setOpen(true)}
            />
            <ShiftTimesDialog open={open} onClose={() => setOpen(false)} crew={crew} date={date} />
        </>
    );
};

export default AddShiftButton;
