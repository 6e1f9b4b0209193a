// What <EntryDialog> shows of a request for a correction, and how the employer answers it.
import { everythingOn, shiftAskedAbout } from '@gongdao/functions/domain/attendance/days.js';
import { isShiftPaid } from '@gongdao/functions/domain/attendance/paid.js';
import { entriesOf } from '@gongdao/functions/domain/attendance/timesheet.js';
import { isDatePaid } from '@gongdao/functions/domain/pay/unpaid.js';
import { answerRequestSchema } from '@gongdao/functions/domain/schemas/attendance.js';
import { useState } from 'react';
import { useWords } from '../../hooks/useWords.js';
import { replyToRequest } from '../../services/timesheets.service.js';
import { dotted } from '../../utils/dotted.js';
import { Button, ButtonBar, Callout, Item, Section } from '../ui/index.js';
import EntryItem from './EntryItem.js';
import ReasonDialog from './ReasonDialog.js';
import ShiftTimesDialog from './ShiftTimesDialog.js';
import { spanOf } from './shiftWords.js';

const Facts = ({ sheet, entry: request, onOpen }) => {
    const words = useWords();
    const { t, format } = words;
    const { date, inAt, outAt, answer } = request;
    const recorded = everythingOn(sheet, date).filter(({ kind }) => kind !== 'requests');
    return (
        <>
            <Section>
                <EntryItem entry={request} />
                {inAt || outAt ? (
                    <Item title={t('attendance.request.times')} value={spanOf(request, words)} />
                ) : null}
                {answer ? (
                    <Item
                        title={t('attendance.request.answer')}
                        detail={dotted(format.moment(answer.at), answer.reason)}
                    />
                ) : null}
            </Section>
            <Section title={t('attendance.request.recorded')}>
                {recorded.map((entry) => (
                    <EntryItem key={entry.id} entry={entry} onPress={() => onOpen(entry)} />
                ))}
                {recorded.length === 0 ? <Item disabled title={t('attendance.calendar.emptyDay')} /> : null}
            </Section>
        </>
    );
};

const EmployerButtons = ({ crew, sheet, entry: request, onDone }) => {
    const { t } = useWords();
    const [form, setForm] = useState(null);
    const close = () => setForm(null);
    const { id, date, answer } = request;
    const shift = shiftAskedAbout(request, entriesOf(sheet, 'shifts', date));
    const paid = shift ? isShiftPaid(crew, sheet, shift) : isDatePaid(crew, sheet, date);
    const buttons = (
        <>
            <Callout message={paid && t('attendance.effects.paid')} />
            <ButtonBar>
                <Button
                    kind="outlined"
                    label={t('attendance.request.reply')}
                    onPress={() => setForm('reply')}
                />
                {paid ? null : (
                    <Button
                        label={t(shift ? 'attendance.actions.correct' : 'attendance.actions.add')}
                        onPress={() => setForm('times')}
                    />
                )}
            </ButtonBar>
        </>
    );
    return (
        <>
            {answer ? null : buttons}
            <ShiftTimesDialog
                open={form === 'times'}
                onClose={close}
                {...{ crew, date, shift, request, onDone }}
            />
            <ReasonDialog
                open={form === 'reply'}
                onClose={close}
                title={t('attendance.request.replyTitle')}
                label={t('attendance.request.reply')}
                reasonLabel={t('attendance.request.answer')}
                schema={answerRequestSchema}
                service={replyToRequest}
                input={{ workerId: crew.workerId, date, id }}
                options={{ success: t('attendance.request.replied'), onDone }}
            />
        </>
    );
};

export default { Facts, EmployerButtons };
