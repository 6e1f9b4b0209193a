// The sign-in, or the sidebar beside a stack of pages.
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useWords } from '../src/hooks/useWords.js';
import RouteStack from '../src/navigation/RouteStack.js';
import { navigationTheme } from '../src/theme/libraryThemes.js';
import Sidebar from './components/Sidebar.js';
import AccountScreen from './screens/accounts/AccountScreen.js';
import AccountSearchScreen from './screens/accounts/AccountSearchScreen.js';
import AuditLogScreen from './screens/AuditLogScreen.js';
import DisputeQueueScreen from './screens/disputes/DisputeQueueScreen.js';
import DisputeRecordScreen from './screens/disputes/DisputeRecordScreen.js';
import PasscodeScreen from './screens/PasscodeScreen.js';
import ReconciliationScreen from './screens/ReconciliationScreen.js';
import StuckPayoutsScreen from './screens/StuckPayoutsScreen.js';
import VerificationQueueScreen from './screens/verification/VerificationQueueScreen.js';

// A page that is a queue has the name under which the server counts it.
const PAGES = {
    person: { icon: 'user-check', title: 'office.pages.person', screen: () => VerificationQueueScreen },
    company: { icon: 'briefcase', title: 'office.pages.company', screen: () => VerificationQueueScreen },
    disputes: { icon: 'flag', title: 'office.pages.disputes', screen: () => DisputeQueueScreen },
    payouts: { icon: 'alert-circle', title: 'office.pages.payouts', screen: () => StuckPayoutsScreen },
    accounts: { icon: 'search', title: 'office.pages.accounts', screen: () => AccountSearchScreen },
    books: { icon: 'book-open', title: 'office.pages.books', screen: () => ReconciliationScreen },
    log: { icon: 'list', title: 'office.pages.log', screen: () => AuditLogScreen },
};

const STACK = {
    ...PAGES,
    account: { title: 'office.pages.account', screen: () => AccountScreen },
    dispute: { title: 'office.pages.disputes', screen: () => DisputeRecordScreen },
};

const Desk = () => {
    const navigation = useNavigationContainerRef();
    const [page, setPage] = useState('person');
    const open = (name) => {
        setPage(name);
        navigation.reset({ index: 0, routes: [{ name }] });
    };
    return (
        <View style={styles.desk}>
            <Sidebar pages={PAGES} current={page} onOpen={open} />
            <View role="main" style={styles.main}>
                <NavigationContainer
                    ref={navigation}
                    theme={navigationTheme}
                    documentTitle={{ enabled: false }}
                >
                    <RouteStack routes={STACK} />
                </NavigationContainer>
            </View>
        </View>
    );
};

const OfficeNavigator = () => {
    const { t, language } = useWords();
    const uid = useSelector((state) => state.session.uid);
    useEffect(() => {
        document.title = t('office.title');
        document.documentElement.lang = language;
    }, [t, language]);
    return uid ? <Desk key={uid} /> : <PasscodeScreen />;
};

const styles = StyleSheet.create({ desk: { flex: 1, flexDirection: 'row' }, main: { flex: 1 } });

export default OfficeNavigator;
