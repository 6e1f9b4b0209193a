// A dialog that rises from the bottom. While `locked` it cannot be dismissed; while `sticky`, not by a
// stray tap beside it.
import { useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useInView } from '../../hooks/useInView.js';
import { useWords } from '../../hooks/useWords.js';
import { corner, gap, hue } from '../../theme/look.js';
import AppText from './AppText.js';
import { OnTurn, useDialogTurn } from './dialogTurns.js';
import IconButton from './IconButton.js';
import { SCROLLING } from './scrolling.js';

const BottomDialog = ({ open, onClose, locked, sticky, ...content }) => {
    const { t } = useWords();
    const insets = useSafeAreaInsets();
    const frame = useSafeAreaFrame();
    const inView = useInView();
    const turn = useDialogTurn(Boolean(open) && inView);
    // What it showed stays while it slides away, though the screen has let go of it.
    const shown = useRef(content);
    if (open) {
        shown.current = content;
    }
    const { title, footer, children } = shown.current;
    const held = locked || !turn.active;
    const dismiss = () => held || onClose();
    return (
        <Modal
            isVisible={turn.visible}
            aria-label={title}
            aria-hidden={turn.covered}
            onBackdropPress={() => sticky || dismiss()}
            onBackButtonPress={dismiss}
            backdropColor={hue.scrim}
            backdropOpacity={0.45}
            animationInTiming={200}
            animationOutTiming={150}
            backdropTransitionOutTiming={1}
            deviceWidth={frame.width}
            deviceHeight={frame.height}
            statusBarTranslucent
            style={styles.modal}
        >
            <OnTurn turn={turn}>
                <KeyboardAvoidingView
                    behavior="padding"
                    style={[styles.lift, { marginTop: insets.top + gap.xl }, !turn.active && styles.going]}
                >
                    <View style={[styles.dialog, { paddingBottom: insets.bottom + gap.md }]}>
                        <View style={styles.heading}>
                            <AppText kind="title" role="heading" style={styles.title}>
                                {title}
                            </AppText>
                            <IconButton
                                icon="x"
                                label={t('common.close')}
                                disabled={locked}
                                onPress={dismiss}
                            />
                        </View>
                        <ScrollView {...SCROLLING} contentContainerStyle={styles.content}>
                            {children}
                        </ScrollView>
                        {footer ? <View style={styles.footer}>{footer}</View> : null}
                    </View>
                </KeyboardAvoidingView>
            </OnTurn>
        </Modal>
    );
};

const styles = StyleSheet.create({
    modal: { justifyContent: 'flex-end', margin: 0 },
    lift: { flexShrink: 1, alignSelf: 'center', width: '100%', maxWidth: 560 },
    going: { pointerEvents: 'none' },
    dialog: {
        flexShrink: 1,
        borderTopLeftRadius: corner.xl,
        borderTopRightRadius: corner.xl,
        backgroundColor: hue.page,
    },
    heading: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        padding: gap.xs,
        paddingLeft: gap.lg,
    },
    title: { paddingVertical: gap.md },
    content: { gap: gap.lg, paddingHorizontal: gap.lg, paddingBottom: gap.sm },
    footer: { gap: gap.sm, paddingHorizontal: gap.lg, paddingTop: gap.sm },
});

export default BottomDialog;
