// The shifts that earn nothing for want of a check-out, until the worker has asked about them.
import { lacksCheckOut } from '@gongdao/functions/domain/attendance/shifts.js';
import { isAskedAbout } from '@gongdao/functions/domain/attendance/timesheet.js';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow.js';
import { useOnline } from '../../hooks/useOnline.js';
import { useWords } from '../../hooks/useWords.js';
import { selectPunches } from '../../store/punchQueue.js';
import LeftAtDialog from '../attendance/LeftAtDialog.js';
import { Item, Section } from '../ui/index.js';

// `earnings` is the value of useEarnedEverywhere.
const ForgottenOuts = ({ earnings }) => {
    const { t } = useWords();
    const now = useNow();
    const online = useOnline();
    const punches = useSelector(selectPunches);
    const [asking, setAsking] = useState(null);
    const isOutOnPhone = ({ id }) => punches.some(({ type, shiftId }) => type === 'out' && shiftId === id);
    return (
        <>
            <Section title={t('home.waiting.title')}>
                {earnings?.flatMap(({ crew, timesheets, waitingShifts }) =>
                    waitingShifts
                        .filter((shift) => lacksCheckOut(shift, now) && !isOutOnPhone(shift))
                        .filter(({ date }) => !timesheets.some((sheet) => isAskedAbout(sheet, date)))
                        .map((shift) => (
                            <Item
                                key={shift.id}
                                icon="edit-3"
                                title={t('checkIn.forgotten.on', { date: shift.date })}
                                detail={t(`checkIn.forgotten.${online ? 'tell' : 'offline'}`, {
                                    companyName: crew.companyName,
                                })}
                                disabled={!online}
                                onPress={() => setAsking({ crew, shift, open: true })}
                            />
                        )),
                )}
            </Section>
            {asking ? (
                <LeftAtDialog {...asking} onClose={() => setAsking({ ...asking, open: false })} />
            ) : null}
        </>
    );
};

export default ForgottenOuts;
