import RoleChoiceScreen from '../../screens/auth/RoleChoiceScreen.js';
import SignInCodeScreen from '../../screens/auth/SignInCodeScreen.js';
import SignInScreen from '../../screens/auth/SignInScreen.js';
import ChangeNumberScreen from '../../screens/shared/me/ChangeNumberScreen.js';
import DeleteAccountScreen from '../../screens/shared/me/DeleteAccountScreen.js';
import MeScreen from '../../screens/shared/me/MeScreen.js';
import PrivacyScreen from '../../screens/shared/me/PrivacyScreen.js';
import VerificationScreen from '../../screens/shared/verification/VerificationScreen.js';

const Me = { screen: () => MeScreen, title: 'account.me.title', icon: 'user' };
const Privacy = { screen: () => PrivacyScreen, title: 'account.privacy.title' };
const toMe = (_, role) => (role === 'seeker' ? ['Tabs', { screen: 'Me' }] : ['Me']);
const toVerification = () => ['Verification'];

export default {
    signedOut: {
        SignIn: { screen: () => SignInScreen },
        SignInCode: { screen: () => SignInCodeScreen, title: 'account.signIn.title' },
        Privacy,
    },
    newcomer: { RoleChoice: { screen: () => RoleChoiceScreen } },
    tabs: { Me },
    employer: { Me },
    shared: {
        Verification: { screen: () => VerificationScreen, title: 'account.verify.title' },
        ChangeNumber: { screen: () => ChangeNumberScreen, title: 'account.number.title' },
        DeleteAccount: { screen: () => DeleteAccountScreen, title: 'account.deletion.title' },
        Privacy,
    },
    alerts: {
        'person-verified': toVerification,
        'person-rejected': toVerification,
        'company-verified': toVerification,
        'company-rejected': toVerification,
        'number-rebound': toMe,
        'account-suspended': toMe,
        'account-restored': toMe,
    },
};
