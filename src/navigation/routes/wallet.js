import AdvancesScreen from '../../screens/employer/advances/AdvancesScreen.js';
import CompanyWalletScreen from '../../screens/employer/wallet/CompanyWalletScreen.js';
import TopUpScreen from '../../screens/employer/wallet/TopUpScreen.js';
import AdvanceDetailScreen from '../../screens/shared/money/AdvanceDetailScreen.js';
import EarnedSoFarScreen from '../../screens/worker/wallet/EarnedSoFarScreen.js';
import PayoutAccountScreen from '../../screens/worker/wallet/PayoutAccountScreen.js';
import WalletScreen from '../../screens/worker/wallet/WalletScreen.js';

const toAdvance = ({ advanceId }) => ['AdvanceDetail', { advanceId }];

export default {
    tabs: { Wallet: { screen: () => WalletScreen, title: 'wallet.title', icon: 'credit-card' } },
    worker: {
        EarnedSoFar: { screen: () => EarnedSoFarScreen, title: 'wallet.earned' },
        PayoutAccount: { screen: () => PayoutAccountScreen, title: 'wallet.account.title' },
    },
    employer: {
        CompanyWallet: { screen: () => CompanyWalletScreen, title: 'home.menu.wallet' },
        TopUp: { screen: () => TopUpScreen, title: 'wallet.topUp.title' },
        Advances: { screen: () => AdvancesScreen, title: 'home.menu.advances' },
    },
    shared: { AdvanceDetail: { screen: () => AdvanceDetailScreen, title: 'wallet.advances.detail' } },
    alerts: {
        'advance-requested': toAdvance,
        'advance-paid': toAdvance,
        'advance-paid-outside': toAdvance,
        'advance-failed': toAdvance,
        'advance-unsent': toAdvance,
        'advance-rejected': toAdvance,
        'advance-written-off': toAdvance,
        'payout-account-changed': () => ['PayoutAccount'],
        'topped-up': () => ['CompanyWallet'],
        'money-returned': () => ['CompanyWallet'],
    },
};
