// The disputed record, drawn by the same parts that its two parties see.
import { entriesOf } from '@gongdao/functions/domain/attendance/timesheet.js';
import { advanceStateOf } from '@gongdao/functions/domain/pay/advances.js';
import { earningsIn } from '@gongdao/functions/domain/pay/trace.js';
import { Image, StyleSheet } from 'react-native';
import DayEarnings from '../../../src/components/attendance/DayEarnings.js';
import DecisionHistory from '../../../src/components/attendance/DecisionHistory.js';
import { PunchRows } from '../../../src/components/attendance/PunchRecords.js';
import ShiftItem from '../../../src/components/attendance/ShiftItem.js';
import KeyTerms from '../../../src/components/contracts/KeyTerms.js';
import Statements from '../../../src/components/disputes/Statements.js';
import JobHeadline from '../../../src/components/jobs/JobHeadline.js';
import AdvanceHistory from '../../../src/components/money/AdvanceHistory.js';
import AmountCard from '../../../src/components/money/AmountCard.js';
import MoneyStatus, { PayslipStatus } from '../../../src/components/money/MoneyStatus.js';
import PayBreakdown from '../../../src/components/money/PayBreakdown.js';
import PayoutFacts from '../../../src/components/money/PayoutFacts.js';
import { periodText } from '../../../src/components/money/wording.js';
import WorkTrace from '../../../src/components/money/WorkTrace.js';
import { AppText, Callout, Item, Section } from '../../../src/components/ui/index.js';
import { useWords } from '../../../src/hooks/useWords.js';
import TakedownButton from '../../components/TakedownButton.js';

const Shift = ({ dispute: { subject }, crew, sheet, punches }) => {
    const { t } = useWords();
    const shifts = entriesOf(sheet, 'shifts', subject.date);
    const shift = entriesOf(sheet, 'shifts').find(({ id }) => id === subject.id);
    return (
        <>
            <Section>
                <ShiftItem dated shift={shift} />
                <DayEarnings crew={crew} sheet={sheet} date={shift.date} />
            </Section>
            <PunchRows shift={shift} punches={punches} />
            <DecisionHistory entry={shift} />
            <Section title={t('office.disputes.otherShifts')}>
                {shifts
                    .filter(({ id }) => id !== shift.id)
                    .map((other) => (
                        <ShiftItem key={other.id} shift={other} />
                    ))}
            </Section>
        </>
    );
};

const Payslip = ({ payslip }) => {
    const { t, format } = useWords();
    const { payoutFailure } = payslip;
    return (
        <>
            <AmountCard label={periodText(payslip, format)} fen={payslip.netFen}>
                <PayslipStatus payslip={payslip} />
            </AmountCard>
            <Callout tone="wait" title={payoutFailure && t(`wallet.failures.${payoutFailure}`)} />
            <PayBreakdown unlinked pay={payslip} />
            <PayoutFacts payout={payslip} />
            <WorkTrace unlinked earnings={earningsIn(payslip)} />
        </>
    );
};

const Advance = ({ advance }) => (
    <>
        <AmountCard fen={advance.amountFen} caption={advance.reason}>
            <MoneyStatus of="advance" status={advanceStateOf(advance)} />
        </AmountCard>
        <AdvanceHistory advance={advance} />
        <PayoutFacts payout={advance} />
    </>
);

const Contract = ({ contract, signature }) => {
    const { t, format } = useWords();
    const { values, workerName, status, signedAt, declineReason, docHash, text } = contract;
    return (
        <>
            <KeyTerms values={values} party={workerName} />
            <Section>
                <Item
                    title={t(`contracts.statuses.${status}`)}
                    detail={signedAt ? format.moment(signedAt) : declineReason}
                    trailing={
                        signature ? (
                            <Image
                                source={{ uri: signature }}
                                aria-label={t('contracts.signature.of', { workerName })}
                                resizeMode="contain"
                                style={styles.signature}
                            />
                        ) : null
                    }
                />
                <Item title={t('contracts.signature.hash')} detail={docHash} />
            </Section>
            <Section padded>
                <AppText>{text}</AppText>
            </Section>
        </>
    );
};

const Job = ({ job, current }) => (
    <>
        <JobHeadline job={job} />
        <Section padded>
            <AppText tone="secondary">{job.address}</AppText>
            <AppText>{job.description}</AppText>
        </Section>
        {current ? <TakedownButton job={current} /> : null}
    </>
);

const Conversation = ({ dispute, messages }) => {
    const { t } = useWords();
    const worded = messages.map((message) =>
        message.kind === 'text'
            ? message
            : { ...message, text: t('office.disputes.invitation', { note: message.text }) },
    );
    return messages.length > 0 ? (
        <Statements dispute={dispute} statements={worded} title={dispute.about.title} />
    ) : (
        <Callout message={t('office.disputes.noMessages')} />
    );
};

const BY_KIND = {
    shift: Shift,
    payslip: Payslip,
    advance: Advance,
    contract: Contract,
    job: Job,
    conversation: Conversation,
};

const Evidence = ({ dispute }) => {
    const Records = BY_KIND[dispute.subject.kind];
    return <Records dispute={dispute} {...dispute.evidence} />;
};

const styles = StyleSheet.create({ signature: { width: 200, height: 80 } });

export default Evidence;
