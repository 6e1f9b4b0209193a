// The employer sets a `shift`'s times, or without one adds a shift. Saving also answers a `request`.
import { clockTimesOf, instantsOf, withUsualHours } from '@gongdao/functions/domain/attendance/clockTimes.js';
import { entriesOf } from '@gongdao/functions/domain/attendance/timesheet.js';
import { termsOn } from '@gongdao/functions/domain/crew.js';
import { monthOf } from '@gongdao/functions/domain/dates.js';
import { addShiftSchema, correctShiftSchema } from '@gongdao/functions/domain/schemas/attendance.js';
import { useValue } from '../../hooks/useValue.js';
import { useWords } from '../../hooks/useWords.js';
import { siteListOf, sitesIn } from '../../services/sites.service.js';
import { addShift, correctShift, timesheetOf } from '../../services/timesheets.service.js';
import { dotted } from '../../utils/dotted.js';
import { FormDialog, FormDropdown, FormText } from '../form/index.js';
import { Section } from '../ui/index.js';
import TimeFields from './TimeFields.js';

const ADDING = { name: 'add', schema: addShiftSchema, service: addShift };
const CORRECTING = { name: 'correct', schema: correctShiftSchema, service: correctShift };

const ShiftTimesDialog = ({ open, onClose, onDone, crew, date, shift, request }) => {
    const { t, format } = useWords();
    const sites = sitesIn(useValue(open && !shift && siteListOf(crew.employerId)).value);
    const others = entriesOf(useValue(open && timesheetOf(crew.id, monthOf(date))).value, 'shifts');
    const { name, ...call } = shift ? CORRECTING : ADDING;
    const spanIn = (values) => instantsOf(values, { date, shift, others });
    const known = clockTimesOf({ inAt: request?.inAt ?? shift?.inAt, outAt: request?.outAt ?? shift?.outAt });
    return (
        <FormDialog
            {...call}
            open={open}
            onClose={onClose}
            title={t(`attendance.actions.${name}`)}
            label={t('common.save')}
            initialValues={crew ? withUsualHours(known, termsOn(crew, date)) : known}
            toInput={(values) => ({
                siteId: sites.length === 1 ? sites[0].id : undefined,
                ...values,
                ...spanIn(values),
                workerId: crew?.workerId,
                date,
                shiftId: shift?.id,
                answers: request,
            })}
            options={{ success: t(`attendance.done.${name}`), onDone }}
        >
            {({ values }) => (
                <Section padded title={dotted(crew.workerName, format.weekday(date))}>
                    <TimeFields date={date} span={spanIn(values)} />
                    {sites.length > 1 ? (
                        <FormDropdown
                            optional
                            name="siteId"
                            label={t('attendance.site')}
                            options={sites.map((site) => ({ value: site.id, label: site.name }))}
                        />
                    ) : null}
                    <FormText
                        optional
                        name="reason"
                        label={t('common.reason')}
                        hint={t('attendance.workerSeesIt')}
                    />
                </Section>
            )}
        </FormDialog>
    );
};

export default ShiftTimesDialog;
