// What <EntryDialog> shows of a shift: the facts, the effect on pay, its decisions and its punches.
import { earnedIf } from '@gongdao/functions/domain/attendance/days.js';
import { canApprove } from '@gongdao/functions/domain/attendance/decisions.js';
import { isShiftPaid } from '@gongdao/functions/domain/attendance/paid.js';
import { standingAt } from '@gongdao/functions/domain/attendance/shifts.js';
import { termsOn } from '@gongdao/functions/domain/crew.js';
import { earnedOn } from '@gongdao/functions/domain/pay/figures.js';
import { useNow } from '../../hooks/useNow.js';
import { useWords } from '../../hooks/useWords.js';
import DisputeButton from '../disputes/DisputeButton.js';
import { Callout, Item, Section } from '../ui/index.js';
import AskCorrectionButton from './AskCorrectionButton.js';
import DayEarnings from './DayEarnings.js';
import DecisionHistory from './DecisionHistory.js';
import PunchRecords from './PunchRecords.js';
import ShiftDecisions from './ShiftDecisions.js';
import ShiftItem from './ShiftItem.js';

// Why a shift earns nothing yet, by its standing. Monthly and piece pay do not go by shifts.
const UNPAID = {
    held: 'onceApproved',
    missed: 'onceCorrected',
    lapsed: 'onceCorrected',
    evidence: 'evidence',
};
const EFFECTS = {
    hourly: { ...UNPAID, suspect: 'unlessRejected' },
    daily: { ...UNPAID, suspect: 'onceApproved' },
};

const Facts = ({ crew, sheet, entry: shift }) => {
    const { t, format } = useWords();
    const terms = termsOn(crew, shift.date);
    const standing = standingAt(shift, useNow());
    const paid = isShiftPaid(crew, sheet, shift);
    const effect = paid ? 'paid' : EFFECTS[terms?.payType]?.[standing];
    const { amountFen } = earnedOn(crew, sheet, shift.date);
    const ifApprovedFen =
        !paid && canApprove(sheet, shift) ? earnedIf('approve', crew, sheet, shift) : amountFen;
    return (
        <>
            <Section>
                <ShiftItem shift={shift} />
                <DayEarnings crew={crew} sheet={sheet} date={shift.date} />
                {ifApprovedFen === amountFen ? null : (
                    <Item
                        title={t('attendance.ifApproved')}
                        value={format.money(ifApprovedFen)}
                        valueKind="title"
                        valueTone="good"
                    />
                )}
            </Section>
            <Callout message={effect && t(`attendance.effects.${effect}`)} />
            <DecisionHistory entry={shift} />
            <PunchRecords crew={crew} shift={shift} />
            <DisputeButton subject={{ kind: 'shift', id: shift.id, crewId: crew.id, date: shift.date }} />
        </>
    );
};

const EmployerButtons = ({ entry: shift, ...rest }) =>
    isShiftPaid(rest.crew, rest.sheet, shift) ? null : <ShiftDecisions shift={shift} {...rest} />;

const WorkerButtons = ({ crew, entry: shift }) => (
    <AskCorrectionButton crew={crew} date={shift.date} shift={shift} />
);

export default { Facts, EmployerButtons, WorkerButtons };
