// The employer's buttons for one shift, with the forms that they open.
import { canApprove } from '@gongdao/functions/domain/attendance/decisions.js';
import { reviewSchema } from '@gongdao/functions/domain/schemas/attendance.js';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction.js';
import { useWords } from '../../hooks/useWords.js';
import { reviewShifts } from '../../services/timesheets.service.js';
import { ActionButton, Button, ButtonBar, Callout } from '../ui/index.js';
import ReasonDialog from './ReasonDialog.js';
import ShiftTimesDialog from './ShiftTimesDialog.js';

const ShiftDecisions = ({ crew, sheet, shift, onClose, onDone }) => {
    const { t } = useWords();
    const [form, setForm] = useState(null);
    const dialog = (name) => ({ open: form === name, onClose: () => setForm(null) });
    const shifts = [{ workerId: crew.workerId, date: shift.date, shiftId: shift.id }];
    const approvable = canApprove(sheet, shift);
    const approve = useAction(reviewShifts, {
        inline: true,
        success: t('attendance.done.approve', { count: 1 }),
        onDone: () => {
            onClose();
            onDone?.();
        },
    });
    const correct = {
        label: t('attendance.actions.correct'),
        disabled: approve.disabled,
        onPress: () => setForm('correct'),
    };
    return (
        <>
            <Callout tone="bad" message={approve.error} />
            {approvable ? <Button kind="text" icon="edit-2" {...correct} /> : null}
            <ButtonBar>
                {shift.verdict === 'reject' ? null : (
                    <Button
                        kind="outlined"
                        tone="bad"
                        label={t('attendance.actions.reject')}
                        disabled={approve.disabled}
                        onPress={() => setForm('reject')}
                    />
                )}
                {approvable ? (
                    <ActionButton
                        action={approve}
                        input={{ verdict: 'approve', shifts }}
                        label={t('attendance.actions.approve')}
                    />
                ) : (
                    <Button {...correct} />
                )}
            </ButtonBar>
            <ShiftTimesDialog
                {...dialog('correct')}
                crew={crew}
                date={shift.date}
                shift={shift}
                onDone={onDone}
            />
            <ReasonDialog
                {...dialog('reject')}
                title={t('attendance.rejectTitle')}
                label={t('attendance.actions.reject')}
                tone="bad"
                schema={reviewSchema}
                service={reviewShifts}
                input={{ verdict: 'reject', shifts }}
                options={{ success: t('attendance.done.reject'), onDone }}
            />
        </>
    );
};

export default ShiftDecisions;
