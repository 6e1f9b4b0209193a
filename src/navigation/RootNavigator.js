// Picks one stack by sign-in and role.
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useCallback, useImperativeHandle } from 'react';
import { useSelector } from 'react-redux';
import SuspensionDialog from '../components/account/SuspensionDialog.js';
import { AccountContext, useAccountRead } from '../hooks/useAccount.js';
import { useAlertRaiser } from '../hooks/useAlertRaiser.js';
import { useLanguageOnProfile } from '../hooks/useLanguageOnProfile.js';
import { useConsentDelivery } from '../hooks/useLocationConsent.js';
import { useMessageSender } from '../hooks/useMessageSender.js';
import { useNotificationQuestion } from '../hooks/useNotificationQuestion.js';
import { usePunchSender } from '../hooks/usePunchSender.js';
import { useSessionHealth } from '../hooks/useSessionHealth.js';
import OpeningScreen from '../screens/auth/OpeningScreen.js';
import { navigationTheme } from '../theme/libraryThemes.js';
import AlertOpener from './AlertOpener.js';
import { isOnTop, targetOf } from './alertTargets.js';
import EmployerNavigator from './EmployerNavigator.js';
import RouteStack from './RouteStack.js';
import { routesFor } from './routes/index.js';
import WorkerNavigator from './WorkerNavigator.js';

const navigatorFor = ({ uid, role }) => {
    if (role) {
        return role === 'employer' ? <EmployerNavigator /> : <WorkerNavigator />;
    }
    return <RouteStack routes={routesFor(uid ? 'newcomer' : 'signedOut')} />;
};

const RootNavigator = ({ ref }) => {
    const known = useSelector((state) => state.session.known);
    const { account, profileRead } = useAccountRead();
    const container = useNavigationContainerRef();
    useImperativeHandle(ref, () => container, [container]);
    const isShowing = useCallback(
        (alert) => isOnTop(container, targetOf(alert, account.role)),
        [container, account.role],
    );
    useSessionHealth(profileRead);
    useConsentDelivery(account);
    usePunchSender(account.uid);
    useMessageSender();
    useLanguageOnProfile(profileRead);
    useAlertRaiser(account, isShowing);
    useNotificationQuestion(account.profile);

    const { uid, role, profile, employer } = account;
    if (!known || (uid && profile === undefined) || (role === 'employer' && !employer)) {
        return <OpeningScreen read={profileRead} />;
    }
    return (
        <AccountContext value={account}>
            <NavigationContainer
                key={`${uid} ${role}`}
                ref={container}
                theme={navigationTheme}
                documentTitle={{ enabled: false }}
            >
                <AlertOpener>{navigatorFor(account)}</AlertOpener>
            </NavigationContainer>
            {profile?.suspended ? <SuspensionDialog /> : null}
        </AccountContext>
    );
};

export default RootNavigator;
