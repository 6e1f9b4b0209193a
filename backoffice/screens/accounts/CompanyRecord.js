// An employer's company, its wallet, the `children`, and last the long list of its jobs.
import { bankTransferInput } from '@gongdao/functions/domain/schemas/wallet.js';
import VerifyStatus from '../../../src/components/account/VerifyStatus.js';
import { FormAmount, FormText } from '../../../src/components/form/index.js';
import { BigFigure, ButtonBar, Figures, Item, Section } from '../../../src/components/ui/index.js';
import { useToday } from '../../../src/hooks/useNow.js';
import { useWords } from '../../../src/hooks/useWords.js';
import JobStanding from '../../../src/screens/employer/jobs/JobStanding.js';
import StatementItem from '../../../src/screens/employer/wallet/StatementItem.js';
import { dotted } from '../../../src/utils/dotted.js';
import FormButton from '../../components/FormButton.js';
import TakedownButton from '../../components/TakedownButton.js';
import { recordBankTopUp, recordReturn } from '../../operator.service.js';

const WALLET_FIGURES = { balance: 'walletBalanceFen', held: 'heldFen', paidOut: 'paidOutFen' };

// The amount is shown back in large type, where a slipped zero stands out.
const TransferButton = ({ employer, ...form }) => {
    const { t, format } = useWords();
    return (
        <FormButton
            {...form}
            about={employer.companyName}
            schema={bankTransferInput}
            input={{ employerId: employer.id }}
        >
            {({ values: { amountFen } }) => (
                <>
                    <FormAmount name="amountFen" label={t('wallet.amount')} autoComplete="off" />
                    <FormText
                        name="reference"
                        label={t('office.accounts.bankReference')}
                        autoComplete="off"
                    />
                    <BigFigure value={amountFen ? format.money(amountFen) : undefined} />
                </>
            )}
        </FormButton>
    );
};

const CompanyRecord = ({ employer, ledger, jobs, children }) => {
    const { t, format } = useWords();
    const today = useToday();
    return (
        <>
            <Section title={t('office.accounts.company')}>
                <Item
                    title={employer.companyName}
                    detail={dotted(employer.creditCode, employer.address)}
                    status={<VerifyStatus status={employer.verifyStatus} />}
                />
            </Section>
            <Figures
                figures={Object.entries(WALLET_FIGURES).map(([name, field]) => ({
                    label: t(`wallet.company.${name}`),
                    value: format.money(employer[field]),
                }))}
            />
            <ButtonBar>
                <TransferButton employer={employer} words="office.returnMoney" service={recordReturn} />
                <TransferButton employer={employer} words="office.bankTopUp" service={recordBankTopUp} />
            </ButtonBar>
            <Section title={t('office.accounts.ledger')}>
                {ledger.map((entry) => (
                    <StatementItem
                        key={entry.id}
                        entry={entry}
                        detail={dotted(format.moment(entry.createdAt), entry.reference ?? entry.workerName)}
                    />
                ))}
            </Section>
            {children}
            <Section title={t('office.accounts.jobs')}>
                {jobs.map((job) => (
                    <Item
                        key={job.id}
                        title={job.title}
                        detail={dotted(format.pay(job), job.address)}
                        status={<JobStanding job={job} today={today} />}
                        trailing={<TakedownButton job={job} kind="text" />}
                    />
                ))}
            </Section>
        </>
    );
};

export default CompanyRecord;
