// Catches a screen that throws, and offers to open the app again.
import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { OutsideContext } from '../../context/OutsideContext.js';
import { useWords } from '../../hooks/useWords.js';
import { hue } from '../../theme/look.js';
import { Guidance } from '../ui/index.js';

const Apology = ({ onReopen }) => {
    const { t } = useWords();
    return (
        <View style={styles.page}>
            <Guidance
                icon="alert-triangle"
                tone="wait"
                title={t('common.crash.title')}
                message={t('common.crash.message')}
                link={{ label: t('common.crash.reopen'), onPress: onReopen }}
            />
        </View>
    );
};

class CrashBoundary extends Component {
    static contextType = OutsideContext;

    static getDerivedStateFromError = () => ({ crashed: true });

    state = { crashed: false };

    componentDidCatch(error) {
        this.context.device.reportError(error);
    }

    render() {
        return this.state.crashed ? (
            <Apology onReopen={() => this.setState({ crashed: false })} />
        ) : (
            this.props.children
        );
    }
}

const styles = StyleSheet.create({
    page: { flex: 1, justifyContent: 'center', backgroundColor: hue.surface },
});

export default CrashBoundary;
