// One contract: where it stands, its key terms, its signature and its whole text.
import { otherPartyOf } from '../../../components/contracts/ContractItem.js';
import ContractText from '../../../components/contracts/ContractText.js';
import KeyTerms from '../../../components/contracts/KeyTerms.js';
import DisputeButton from '../../../components/disputes/DisputeButton.js';
import PaperButton from '../../../components/paper/PaperButton.js';
import { Loaded, Page } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import ContractStanding from './ContractStanding.js';
import EmploymentActions from './EmploymentActions.js';
import SignatureRecord from './SignatureRecord.js';
import SignOrDecline from './SignOrDecline.js';
import { useContract } from './useContract.js';
import VoidButton from './VoidButton.js';

const footerFor = (contract, role) => {
    const { id: contractId, status, workerName, values } = contract;
    if (status === 'sent') {
        return role === 'employer' ? (
            <VoidButton contract={contract} />
        ) : (
            <SignOrDecline contract={contract} />
        );
    }
    return status === 'signed' ? (
        <PaperButton paper="contract" input={{ contractId }} about={[workerName, values.startDate]} />
    ) : null;
};

const ContractScreen = ({ route }) => {
    const { role } = useAccount();
    return (
        <Loaded page read={useContract(route.params.contractId)}>
            {(contract) => (
                // A new status starts from the top, where it is announced.
                <Page key={`${contract.id} ${contract.status}`} footer={footerFor(contract, role)}>
                    <ContractStanding contract={contract} />
                    <KeyTerms values={contract.values} party={otherPartyOf(contract, role)} />
                    {contract.status === 'signed' ? (
                        <>
                            <EmploymentActions contract={contract} />
                            <SignatureRecord contract={contract} />
                        </>
                    ) : null}
                    <ContractText text={contract.text} language={contract.values.language} />
                    <DisputeButton subject={{ kind: 'contract', id: contract.id }} />
                </Page>
            )}
        </Loaded>
    );
};

export default ContractScreen;
