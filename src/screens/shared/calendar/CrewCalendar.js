// One worker's month with one employer, as either of them sees it. With `onDay` it opens with the chosen
// day's entries in sight, which on a small phone lie below the grid.
import { datesOfMonth, dayOf } from '@gongdao/functions/domain/attendance/days.js';
import { chinaDate, monthOf } from '@gongdao/functions/domain/dates.js';
import { spanOf, workIn } from '@gongdao/functions/domain/pay/lines.js';
import { covers } from '@gongdao/functions/domain/pay/spans.js';
import { earningsIn } from '@gongdao/functions/domain/pay/trace.js';
import { StyleSheet, View } from 'react-native';
import AskCorrectionButton from '../../../components/attendance/AskCorrectionButton.js';
import MonthFigures from '../../../components/attendance/MonthFigures.js';
import PeriodStepper from '../../../components/attendance/PeriodStepper.js';
import { Page, ReadState } from '../../../components/ui/index.js';
import { useReveal } from '../../../components/ui/useReveal.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useList } from '../../../hooks/useList.js';
import { useNow } from '../../../hooks/useNow.js';
import { useValue } from '../../../hooks/useValue.js';
import { timesheetOf } from '../../../services/timesheets.service.js';
import { failedPayslipsIn } from '../../../services/wallet.service.js';
import { gap, hue } from '../../../theme/look.js';
import AddShiftButton from './AddShiftButton.js';
import DayEntries from './DayEntries.js';
import MonthGrid from './MonthGrid.js';

const CrewCalendar = ({ crew, date, onDay, onChange, header }) => {
    const DayButton = useAccount().role === 'employer' ? AddShiftButton : AskCorrectionButton;
    const now = useNow();
    const today = chinaDate(now);
    const month = monthOf(date);
    const read = useValue(timesheetOf(crew.id, month));
    const { value: sheet } = read;
    const failed = workIn(useList(failedPayslipsIn(crew)).rows.flatMap(earningsIn)).map(spanOf);
    // A timesheet knows only that its work is on a payslip, and not whether the money arrived.
    const withPayout = (day) =>
        day.state === 'paid' && covers(failed, day.date) ? { ...day, state: 'failed' } : day;
    const days =
        read.state === 'ready' &&
        datesOfMonth(month).map((one) => withPayout(dayOf(crew, sheet, one, { now, today })));
    const { scroller, onLayout } = useReveal(onDay);
    return (
        <Page
            scroller={scroller}
            header={header}
            footer={<DayButton crew={crew} sheet={sheet} date={date} />}
        >
            <View style={styles.calendar}>
                <PeriodStepper by="month" date={date} onChange={onChange} />
                {days ? <MonthGrid days={days} date={date} today={today} onChange={onChange} /> : null}
            </View>
            <ReadState {...read} />
            {days ? (
                <>
                    <View onLayout={onLayout}>
                        <DayEntries crew={crew} sheet={sheet} day={days.find((day) => day.date === date)} />
                    </View>
                    <MonthFigures crew={crew} month={month} />
                </>
            ) : null}
        </Page>
    );
};

// Edge to edge, so that seven days across are still wide enough for a thumb.
const styles = StyleSheet.create({
    calendar: {
        marginHorizontal: -gap.lg,
        marginTop: -gap.lg,
        paddingHorizontal: 2,
        backgroundColor: hue.surface,
    },
});

export default CrewCalendar;
