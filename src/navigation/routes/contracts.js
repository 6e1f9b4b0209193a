import ContractIssueScreen from '../../screens/employer/contracts/ContractIssueScreen.js';
import ContractScreen from '../../screens/shared/contracts/ContractScreen.js';
import ContractsScreen from '../../screens/shared/contracts/ContractsScreen.js';
import SigningScreen from '../../screens/worker/contracts/SigningScreen.js';

const itsContract = ({ contractId }) => ['Contract', { contractId }];

export default {
    shared: {
        Contracts: { screen: () => ContractsScreen, title: 'home.menu.contracts' },
        Contract: { screen: () => ContractScreen, title: 'contracts.title' },
    },
    worker: {
        // A stroke from the left must not swipe the screen away.
        Signing: {
            screen: () => SigningScreen,
            title: 'contracts.sign.title',
            options: { gestureEnabled: false },
        },
    },
    employer: { ContractIssue: { screen: () => ContractIssueScreen, title: 'contracts.issue.title' } },
    alerts: {
        'contract-sent': itsContract,
        'contract-signed': itsContract,
        'contract-declined': itsContract,
        'contract-voided': itsContract,
        'contract-lapsed': itsContract,
        'employment-ending': itsContract,
        'worker-leaving': itsContract,
    },
};
