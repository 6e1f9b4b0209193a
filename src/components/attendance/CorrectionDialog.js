// A worker asks their employer to correct a day. `inAt`, `outAt` and `reason` fill the form beforehand.
import { clockTimesOf, instantsOf } from '@gongdao/functions/domain/attendance/clockTimes.js';
import { askCorrectionSchema } from '@gongdao/functions/domain/schemas/attendance.js';
import { useWords } from '../../hooks/useWords.js';
import { askCorrection } from '../../services/timesheets.service.js';
import { FormDialog, FormText } from '../form/index.js';
import { Section } from '../ui/index.js';
import TimeFields from './TimeFields.js';

const CorrectionDialog = ({ open, onClose, onDone, employerId, date, shiftId, inAt, outAt, reason }) => {
    const { t, format } = useWords();
    const spanIn = (values) => (date ? instantsOf(values, { date, shift: { inAt, outAt } }) : {});
    return (
        <FormDialog
            open={open}
            onClose={onClose}
            title={t('attendance.ask.title')}
            label={t('attendance.ask.send')}
            schema={askCorrectionSchema}
            service={askCorrection}
            initialValues={{ ...clockTimesOf({ inAt, outAt }), reason }}
            toInput={(values) => ({ ...values, ...spanIn(values), employerId, date, shiftId })}
            options={{ success: t('attendance.ask.sent'), onDone }}
        >
            {({ values }) => (
                <Section padded title={format.weekday(date)}>
                    <FormText
                        multiline
                        name="reason"
                        label={t('attendance.ask.what')}
                        hint={t('attendance.ask.example')}
                    />
                    <TimeFields optional date={date} span={spanIn(values)} />
                </Section>
            )}
        </FormDialog>
    );
};

export default CorrectionDialog;
