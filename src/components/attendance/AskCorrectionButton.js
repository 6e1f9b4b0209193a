// Opens the worker's request for a correction of a day, or of one `shift`.
import { lacksCheckOut } from '@gongdao/functions/domain/attendance/shifts.js';
import { entriesOf } from '@gongdao/functions/domain/attendance/timesheet.js';
import { useState } from 'react';
import { useNow } from '../../hooks/useNow.js';
import { useOnline } from '../../hooks/useOnline.js';
import { useWords } from '../../hooks/useWords.js';
import { Button } from '../ui/index.js';
import CorrectionDialog from './CorrectionDialog.js';
import LeftAtDialog from './LeftAtDialog.js';

const AskCorrectionButton = ({ crew, sheet, date, shift }) => {
    const { t } = useWords();
    const [open, setOpen] = useState(false);
    const now = useNow();
    const unended = (shift ? [shift] : entriesOf(sheet, 'shifts', date)).find((one) =>
        lacksCheckOut(one, now),
    );
    const dialog = { open, onClose: () => setOpen(false) };
    return (
        <>
            <Button
                kind="outlined"
                icon="edit-3"
                label={t('attendance.ask.title')}
                disabled={!useOnline()}
                onPress={() => setOpen(true)}
            />
            {unended ? (
                <LeftAtDialog {...dialog} crew={crew} shift={unended} />
            ) : (
                <CorrectionDialog
                    {...dialog}
                    employerId={crew.employerId}
                    date={date}
                    shiftId={shift?.id}
                    inAt={shift?.inAt}
                    outAt={shift?.outAt}
                />
            )}
        </>
    );
};

export default AskCorrectionButton;
