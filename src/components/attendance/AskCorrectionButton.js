// Opens the worker's request for a correction of a day, or of one `shift`.
import { useState } from 'react';
import { useOnline } from '../../hooks/useOnline.js';
import { useWords } from '../../hooks/useWords.js';
import { Button } from '../ui/index.js';
import CorrectionDialog from './CorrectionDialog.js';

const AskCorrectionButton = ({ crew, date, shift }) => {
    const { t } = useWords();
    const [open, setOpen] = useState(false);
    return (
        <>
            <Button
                kind="outlined"
                icon="edit-3"
                label={t('attendance.ask.title')}
                disabled={!useOnline()}
                onPress={() => setOpen(true)}
            />
            <CorrectionDialog
                open={open}
                onClose={() => setOpen(false)}
                employerId={crew.employerId}
                date={date}
                shiftId={shift?.id}
                inAt={shift?.inAt}
                outAt={shift?.outAt}
            />
        </>
    );
};

export default AskCorrectionButton;
