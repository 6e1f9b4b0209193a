// Issues a contract: to a job's applicants ({ jobId, applicationIds }), or as new terms or a renewal ({ crewId }).
import { valuesAfter, valuesForJob } from '@gongdao/functions/domain/contracts/prefill.js';
import { earliestStartFor } from '@gongdao/functions/domain/contracts/terms.js';
import { newTermsInput, offerInput } from '@gongdao/functions/domain/schemas/contracts.js';
import { Callout, Loaded } from '../../../components/ui/index.js';
import { useCurrent } from '../../../hooks/useCurrent.js';
import { useToday } from '../../../hooks/useNow.js';
import { useValue } from '../../../hooks/useValue.js';
import { useWords } from '../../../hooks/useWords.js';
import { contractById } from '../../../services/contracts.service.js';
import { crewRecord } from '../../../services/crew.service.js';
import { jobById } from '../../../services/jobs.service.js';
import ContractForm from './ContractForm.js';

const ForApplicants = ({ jobId, applicationIds }) => {
    const { t, language } = useWords();
    const today = useToday();
    return (
        <Loaded page read={useCurrent(jobById(jobId))}>
            {(job) => (
                <ContractForm
                    schema={offerInput}
                    initialValues={{ ...valuesForJob(job, today), language, jobId, applicationIds }}
                >
                    <Callout
                        icon="user-check"
                        title={t('contracts.issue.hiring', {
                            count: applicationIds.length,
                            jobTitle: job.title,
                        })}
                        message={t('contracts.issue.prefilled')}
                    />
                </ContractForm>
            )}
        </Loaded>
    );
};

const AfterLatest = ({ crew }) => {
    const { t } = useWords();
    const today = useToday();
    const latest = crew.terms[crew.terms.length - 1];
    return (
        <Loaded page read={useValue(contractById(latest.employmentId))}>
            {(contract) => (
                <ContractForm
                    schema={newTermsInput}
                    initialValues={{ ...valuesAfter(contract, crew, today), crewId: crew.id }}
                    earliestStart={earliestStartFor(crew)}
                >
                    <Callout
                        icon="refresh-cw"
                        title={t('contracts.issue.newTermsFor', { workerName: crew.workerName })}
                        message={t('contracts.issue.current', { pay: latest, endDate: latest.endDate })}
                    />
                </ContractForm>
            )}
        </Loaded>
    );
};

const ForWorker = ({ crewId }) => (
    <Loaded page read={useCurrent(crewRecord(crewId))}>
        {(crew) => <AfterLatest crew={crew} />}
    </Loaded>
);

const ContractIssueScreen = ({ route: { params } }) =>
    params.crewId ? <ForWorker {...params} /> : <ForApplicants {...params} />;

export default ContractIssueScreen;
