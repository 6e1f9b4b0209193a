// The shifts and days behind a line's flags, settled from here. The line is worked out again after each decision.
import { standingAt } from '@gongdao/functions/domain/attendance/shifts.js';
import { awaitsReview } from '@gongdao/functions/domain/attendance/standing.js';
import { chinaDate } from '@gongdao/functions/domain/dates.js';
import { recordsIn } from '@gongdao/functions/domain/pay/earnings.js';
import { draftLineOf } from '@gongdao/functions/domain/pay/lines.js';
import { useState } from 'react';
import EntryDialog from '../../../components/attendance/EntryDialog.js';
import ShiftItem from '../../../components/attendance/ShiftItem.js';
import MenuItem from '../../../components/home/MenuItem.js';
import { Callout, Section } from '../../../components/ui/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useEarnedIn } from '../../../hooks/useEarned.js';
import { useNow } from '../../../hooks/useNow.js';
import { useSettled } from '../../../hooks/useSettled.js';
import { useWords } from '../../../hooks/useWords.js';
import { refreshLine } from '../../../services/payroll.service.js';

const LineReview = ({ run, line, crewId }) => {
    const { t, format } = useWords();
    const now = useNow();
    const [entry, setEntry] = useState(null);
    const { value: records } = useEarnedIn(crewId);
    const { run: send, busy, disabled } = useAction(refreshLine);
    const refresh = () => send({ runId: run.id, workerId: line.workerId });

    const period = { ...run, today: chinaDate(now), now };
    const latest = records && draftLineOf(records.crew, records.timesheets, period, line);
    // The line and the timesheet arrive one after the other, so only a lasting difference counts.
    const outdated = useSettled(
        Boolean(latest) && !busy && (latest.netFen !== line.netFen || latest.grossFen !== line.grossFen),
    );
    if (!latest) {
        return null;
    }
    const dates = [...latest.waitingDates, ...latest.suspectDates];
    const days = dates.map((date) => ({ first: date, last: date }));
    const shifts = recordsIn(records.timesheets, 'shifts', days).filter(
        (shift) => awaitsReview(shift) || standingAt(shift, now) === 'lapsed',
    );
    return (
        <>
            {outdated ? (
                <Callout
                    message={t('payroll.line.outdated', { fen: latest.netFen })}
                    link={{ label: t('payroll.draft.refresh'), onPress: refresh, busy, disabled }}
                />
            ) : null}
            <Section title={t('payroll.line.toReview')}>
                {shifts.map((shift) => (
                    <ShiftItem
                        key={shift.id}
                        dated
                        shift={shift}
                        onPress={() => setEntry({ crewId, date: shift.date, id: shift.id })}
                    />
                ))}
            </Section>
            <Section title={t('payroll.flags.untallied.days')}>
                {latest.untalliedDates.map((date) => (
                    <MenuItem
                        key={date}
                        to="Tallies"
                        params={{ date, name: line.workerName }}
                        icon="package"
                        title={format.day(date)}
                        detail={t('attendance.tally.title')}
                    />
                ))}
            </Section>
            <EntryDialog entry={entry} onClose={() => setEntry(null)} onDone={refresh} />
        </>
    );
};

export default LineReview;
