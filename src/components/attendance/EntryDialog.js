// One entry of a timesheet in full, kept live, with what the reader may do about it.
//   entry   { crewId, date, id, kind }, where `kind` is 'shifts' (the default), 'tallies' or 'requests';
//           nothing while the dialog is closed
//   onDone  called after each of the employer's decisions
// Its forms open from inside it, because iOS shows a second dialog only as a child of the first.
import { entriesOf } from '@gongdao/functions/domain/attendance/timesheet.js';
import { monthOf } from '@gongdao/functions/domain/dates.js';
import { useState } from 'react';
import { useAccount } from '../../hooks/useAccount.js';
import { useValue } from '../../hooks/useValue.js';
import { useWords } from '../../hooks/useWords.js';
import { crewRecord } from '../../services/crew.service.js';
import { timesheetOf } from '../../services/timesheets.service.js';
import { dotted } from '../../utils/dotted.js';
import { BottomDialog, ReadState } from '../ui/index.js';
import requests from './RequestDetail.js';
import shifts from './ShiftDetail.js';
import tallies from './TallyDetail.js';

const DETAILS = { shifts, tallies, requests };

const EntryDialog = ({ entry: asked, onClose, onDone }) => {
    const { format } = useWords();
    const employs = useAccount().role === 'employer';
    // A request leads on to the entries of its day, and closing one of those comes back to it.
    const [further, setFurther] = useState(null);
    const close = further ? () => setFurther(null) : onClose;
    const { crewId, date, id, kind = 'shifts' } = { ...asked, ...further };

    const crewRead = useValue(asked && crewRecord(crewId));
    const sheetRead = useValue(asked && timesheetOf(crewId, monthOf(date)));
    const [crew, sheet] = [crewRead.value, sheetRead.value];
    const entry = crew && entriesOf(sheet, kind, date).find((one) => one.id === id);
    const { Facts, [employs ? 'EmployerButtons' : 'WorkerButtons']: Buttons } = DETAILS[kind];
    const parts = { crew, sheet, entry: { ...entry, kind } };
    const unread = [crewRead, sheetRead].find(({ state }) => state !== 'ready') ?? { state: 'missing' };
    return (
        <BottomDialog
            open={asked}
            onClose={close}
            title={asked && dotted(employs && crew?.workerName, format.weekday(date))}
            footer={entry && Buttons ? <Buttons key={id} {...parts} onClose={close} onDone={onDone} /> : null}
        >
            {entry ? <Facts {...parts} onOpen={setFurther} /> : <ReadState {...unread} />}
        </BottomDialog>
    );
};

export default EntryDialog;
