// Everything that the kit and the hooks need around them.
import { useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { OutsideContext, useDevice } from '../../context/OutsideContext.js';
import { createI18n } from '../../i18n/createI18n.js';
import { selectLanguage } from '../../store/preferences.js';
import { storeFor } from '../../store/storeFor.js';
import { paperTheme } from '../../theme/libraryThemes.js';
import { Announcements, Icon } from '../ui/index.js';
import CrashBoundary from './CrashBoundary.js';

const PAPER_SETTINGS = { icon: (icon) => <Icon {...icon} /> };

const InChosenLanguage = ({ strings, children }) => {
    const device = useDevice();
    const language = useSelector((state) => selectLanguage(state, device));
    const i18n = useMemo(
        () => createI18n(language, device.reportError, strings),
        [language, device, strings],
    );
    return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
};

// It mounts with the first screen, so that nothing of Firebase delays the first rows.
const Connection = ({ connect }) => {
    useEffect(() => void connect(), [connect]);
    return null;
};

const Providers = ({ device, backend, strings, children }) => {
    const outside = useMemo(() => ({ device, backend }), [device, backend]);
    const { store, persistor, connect } = storeFor(outside);
    return (
        <OutsideContext value={outside}>
            <Provider store={store}>
                <PersistGate persistor={persistor}>
                    <InChosenLanguage strings={strings}>
                        <GestureHandlerRootView style={styles.fill}>
                            <SafeAreaProvider>
                                <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
                                    <Connection connect={connect} />
                                    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                                        <CrashBoundary>{children}</CrashBoundary>
                                    </KeyboardAvoidingView>
                                    <Announcements />
                                </PaperProvider>
                            </SafeAreaProvider>
                        </GestureHandlerRootView>
                    </InChosenLanguage>
                </PersistGate>
            </Provider>
        </OutsideContext>
    );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

export default Providers;
