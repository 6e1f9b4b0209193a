// One worker's line in a draft: shifts to review, additions and deductions, and the work behind the gross.
import { crewIdOf } from '@gongdao/functions/domain/crew.js';
import { LIMITS } from '@gongdao/functions/domain/limits.js';
import { earningsIn } from '@gongdao/functions/domain/pay/trace.js';
import { useState } from 'react';
import MenuItem from '../../../components/home/MenuItem.js';
import AmountCard from '../../../components/money/AmountCard.js';
import PayBreakdown from '../../../components/money/PayBreakdown.js';
import { periodText } from '../../../components/money/wording.js';
import WorkTrace from '../../../components/money/WorkTrace.js';
import { Button, ButtonBar, Loaded, Page, Section } from '../../../components/ui/index.js';
import { useOnline } from '../../../hooks/useOnline.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { lineOf, runById } from '../../../services/payroll.service.js';
import { announce } from '../../../utils/announce.js';
import { FlagNotes } from './Flags.js';
import LineReview from './LineReview.js';
import PayItemDialog from './PayItemDialog.js';

const DraftLine = ({ run, line, fresh }) => {
    const { t, format } = useWords();
    // An edit made on a stored copy would be refused if any item had come since.
    const editable = useOnline() && fresh && run.status === 'draft';
    const [editing, setEditing] = useState(null);
    const crewId = crewIdOf(run.employerId, line.workerId);
    const max = LIMITS.itemsPerPayslip;
    const edit = (list, index) =>
        index < max
            ? setEditing({ line, list, index, open: true })
            : announce('bad', t('payroll.line.full', { max }));
    const footer = (
        <ButtonBar>
            {['deductions', 'additions'].map((list) => (
                <Button
                    key={list}
                    kind="outlined"
                    icon={list === 'additions' ? 'plus' : 'minus'}
                    label={t(`payroll.line.${list}.add`)}
                    disabled={!editable}
                    onPress={() => edit(list, line[list].length)}
                />
            ))}
        </ButtonBar>
    );
    return (
        <Page footer={footer}>
            <AmountCard label={line.workerName} fen={line.netFen} caption={periodText(run, format)} />
            <FlagNotes line={line} />
            {run.status === 'draft' ? <LineReview run={run} line={line} crewId={crewId} /> : null}
            <PayBreakdown pay={line} onEdit={editable ? edit : undefined} />
            <WorkTrace earnings={earningsIn(line)} crewId={crewId} />
            <Section>
                <MenuItem
                    to="WorkCalendar"
                    params={{ crewId, date: run.periodStart }}
                    icon="calendar"
                    title={t('payroll.line.calendar')}
                />
                <MenuItem
                    to="CrewMember"
                    params={{ crewId }}
                    icon="user"
                    title={t('attendance.member.title')}
                />
            </Section>
            {editing ? (
                <PayItemDialog
                    {...editing}
                    runId={run.id}
                    onClose={() => setEditing({ ...editing, open: false })}
                />
            ) : null}
        </Page>
    );
};

const PayrollLineScreen = ({ route }) => {
    const { runId, workerId } = route.params;
    const runRead = useValue(runById(runId));
    const { value: run } = runRead;
    const lineRead = useValue(run && lineOf(run, workerId));
    return (
        <Loaded page read={run ? lineRead : runRead}>
            {(line) => <DraftLine run={run} line={line} fresh={lineRead.fresh} />}
        </Loaded>
    );
};

export default PayrollLineScreen;
