// What <EntryDialog> shows of a tally, and how the employer mends a wrong one.
import { mendTallySchema } from '@gongdao/functions/domain/schemas/attendance.js';
import { useState } from 'react';
import { useWords } from '../../hooks/useWords.js';
import { mendTally } from '../../services/timesheets.service.js';
import { FormCount } from '../form/index.js';
import { Button, Callout, Section } from '../ui/index.js';
import AskCorrectionButton from './AskCorrectionButton.js';
import DayEarnings from './DayEarnings.js';
import DecisionHistory from './DecisionHistory.js';
import EntryItem from './EntryItem.js';
import ReasonDialog from './ReasonDialog.js';

const Facts = ({ crew, sheet, entry: tally }) => {
    const { t } = useWords();
    return (
        <>
            <Section>
                <EntryItem entry={tally} />
                <DayEarnings crew={crew} sheet={sheet} date={tally.date} />
            </Section>
            <Callout message={tally.payslipId && t('attendance.effects.paid')} />
            <DecisionHistory entry={tally} />
        </>
    );
};

const EmployerButtons = ({ crew, entry: { id, date, count, payslipId }, onDone }) => {
    const { t } = useWords();
    const [open, setOpen] = useState(false);
    return payslipId ? null : (
        <>
            <Button label={t('attendance.tally.mend')} onPress={() => setOpen(true)} />
            <ReasonDialog
                open={open}
                onClose={() => setOpen(false)}
                title={t('attendance.tally.mend')}
                label={t('common.save')}
                schema={mendTallySchema}
                service={mendTally}
                initialValues={{ count }}
                input={{ workerId: crew.workerId, date, tallyId: id }}
                options={{ success: t('common.saved'), onDone }}
            >
                <FormCount
                    name="count"
                    label={t('attendance.tally.count')}
                    hint={t('attendance.tally.zeroWithdraws')}
                />
            </ReasonDialog>
        </>
    );
};

const WorkerButtons = ({ crew, entry }) => <AskCorrectionButton crew={crew} date={entry.date} />;

export default { Facts, EmployerButtons, WorkerButtons };
