// What the shift that has just ended earned. Only hourly pay goes by the shift; the rest go by the day.
import { lengthOf } from '@gongdao/functions/domain/attendance/shifts.js';
import { awaitsReview, standingOf } from '@gongdao/functions/domain/attendance/standing.js';
import { entriesOf, withEntry } from '@gongdao/functions/domain/attendance/timesheet.js';
import { termsOn } from '@gongdao/functions/domain/crew.js';
import { HOUR_MS } from '@gongdao/functions/domain/dates.js';
import { earnedOn } from '@gongdao/functions/domain/pay/figures.js';
import { AppText, BigFigure, Section, StatusDot } from '../../../components/ui/index.js';
import { useWords } from '../../../hooks/useWords.js';
import CheckOutPay from './CheckOutPay.js';

const SHOWN_FOR_MS = 2 * HOUR_MS;

const EarnedCard = ({ crew, sheet, today: { state, date, at }, now }) => {
    const { t, format } = useWords();
    const shift = entriesOf(sheet, 'shifts', date).find(({ outAt }) => outAt === at);
    const terms = termsOn(crew, date);
    if (state !== 'done' || !shift || !terms || now - at > SHOWN_FOR_MS) {
        return null;
    }
    const hourly = terms.payType === 'hourly';
    // Punches that waited for a signal make a suspect shift, which is valued here as if approved.
    const doubted = awaitsReview(shift) && standingOf(shift) === 'suspect';
    const expected = doubted || shift.unsent;
    const own = doubted ? { ...shift, verdict: 'approve' } : shift;
    const valued = hourly ? { shifts: [own] } : { ...sheet, shifts: withEntry(sheet.shifts, own) };
    const { amountFen } = earnedOn(crew, valued, date);
    const untallied = terms.payType === 'piece' && amountFen === 0;
    const unknown = untallied || (amountFen === 0 && awaitsReview(shift));
    const earned = (
        <Section padded>
            <BigFigure
                label={t(`checkIn.${expected ? 'expected' : 'earned'}.${hourly ? 'shift' : 'day'}`)}
                value={unknown ? null : format.money(amountFen)}
                tone={unknown || expected ? 'caption' : 'good'}
            >
                <AppText
                    tone="secondary"
                    centred
                >{`${format.duration(lengthOf(shift))} · ${format.pay(terms)}`}</AppText>
                {untallied ? <StatusDot tone="info" label={t('checkIn.earned.untallied')} /> : null}
                {awaitsReview(shift) ? <StatusDot tone="wait" label={t('checkIn.earned.review')} /> : null}
                {shift.unsent ? <StatusDot tone="wait" label={t('checkIn.earned.unsent')} /> : null}
            </BigFigure>
        </Section>
    );
    return terms.payAtCheckOut && !shift.unsent ? (
        <CheckOutPay crew={crew} sheet={sheet} date={date}>
            {earned}
        </CheckOutPay>
    ) : (
        earned
    );
};

export default EarnedCard;
