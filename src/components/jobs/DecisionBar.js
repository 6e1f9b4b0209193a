// Reject or Hire, for one applicant or several. Hire leads to the contract.
import { hiringObstacleOf } from '@gongdao/functions/domain/jobs/applications.js';
import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/useWords.js';
import { Button, ButtonBar, Callout } from '../ui/index.js';
import RejectButton from './RejectButton.js';

const DecisionBar = ({ applications, onDone }) => {
    const { t } = useWords();
    const navigation = useNavigation();
    const obstacle = hiringObstacleOf(applications);
    const hire = () => {
        onDone?.();
        navigation.navigate('ContractIssue', {
            jobId: applications[0].jobId,
            applicationIds: applications.map(({ id }) => id),
        });
    };
    return (
        <>
            {obstacle ? <Callout message={t(`jobs.applicants.cannotHire.${obstacle}`)} /> : null}
            <ButtonBar>
                <RejectButton applications={applications} onDone={onDone} />
                <Button label={t('jobs.applicants.hire')} disabled={Boolean(obstacle)} onPress={hire} />
            </ButtonBar>
        </>
    );
};

export default DecisionBar;
