import { anyone, operator } from '../audiences.js';

const CALLS = [
    'waiting',
    'waitingVerifications',
    'decidePerson',
    'decideCompany',
    'disputes',
    'dispute',
    'askParties',
    'settleDispute',
    'findAccounts',
    'account',
    'setSuspension',
    'setTakedown',
    'rebindNumber',
    'recordBankTopUp',
    'recordReturn',
    'stuckPayouts',
    'closePayout',
    'resumePayout',
    'reconciliations',
    'findings',
    'auditLog',
];

export default () => ({
    'operator.sendPasscode': anyone(),
    'operator.signIn': anyone(),
    'download verificationPhoto': operator(),
    ...Object.fromEntries(CALLS.map((action) => [`operator.${action}`, operator()])),
});
