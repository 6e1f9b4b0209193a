// The signature pad. It has the screen to itself, so nothing can scroll under the finger.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, Button, ButtonBar, Callout, Page } from '../../../components/ui/index.js';
import { useDevice } from '../../../context/OutsideContext.js';
import { useAction } from '../../../hooks/useAction.js';
import { useWords } from '../../../hooks/useWords.js';
import { signContract } from '../../../services/contracts.service.js';
import { corner, gap, hue } from '../../../theme/look.js';

const STROKE_WIDTH = 4;

const SigningScreen = ({ navigation, route }) => {
    const { contractId, docHash, workerName } = route.params;
    const { t } = useWords();
    const { SignaturePad } = useDevice();
    const [signature, setSignature] = useState(null);
    const [attempt, setAttempt] = useState(0);
    const sign = useAction(signContract, {
        verified: true,
        inline: true,
        success: t('contracts.sign.done'),
        onDone: () => navigation.isFocused() && navigation.goBack(),
    });
    const startAgain = () => {
        setSignature(null);
        setAttempt(attempt + 1);
        sign.clear();
    };
    const footer = (
        <>
            <AppText kind="detail" centred>
                {t(sign.disabled ? 'contracts.sign.needsSignal' : 'contracts.sign.meaning')}
            </AppText>
            <ButtonBar>
                <Button
                    kind="outlined"
                    tone="text"
                    label={t('contracts.sign.clear')}
                    disabled={!signature || sign.busy}
                    onPress={startAgain}
                />
                <ActionButton
                    label={t('contracts.sign.confirm')}
                    action={sign}
                    input={{ contractId, docHash, signature }}
                    disabled={!signature}
                />
            </ButtonBar>
        </>
    );
    return (
        <Page fixed footer={footer}>
            <AppText kind="title" centred style={styles.prompt}>
                {t('contracts.sign.prompt', { workerName })}
            </AppText>
            <View style={[styles.pad, sign.busy && styles.untouchable]}>
                <SignaturePad
                    key={attempt}
                    label={t('contracts.sign.pad')}
                    ink={hue.text}
                    strokeWidth={STROKE_WIDTH}
                    onDrawn={setSignature}
                />
                {/* Laid over the pad, since a pad that changed size would cut the writing off. */}
                <View
                    style={[
                        StyleSheet.absoluteFill,
                        styles.untouchable,
                        signature ? styles.atFoot : styles.inMiddle,
                    ]}
                >
                    {signature ? (
                        <Callout tone="bad" message={sign.error} />
                    ) : (
                        <AppText tone="caption" centred>
                            {t('contracts.sign.here')}
                        </AppText>
                    )}
                </View>
            </View>
        </Page>
    );
};

const styles = StyleSheet.create({
    prompt: { flexShrink: 0, paddingHorizontal: gap.lg, paddingTop: gap.md },
    pad: {
        flex: 1,
        margin: gap.md,
        borderRadius: corner.lg,
        borderWidth: 1,
        borderColor: hue.outline,
        backgroundColor: hue.surface,
        overflow: 'hidden',
    },
    untouchable: { pointerEvents: 'none' },
    inMiddle: { justifyContent: 'center' },
    atFoot: { justifyContent: 'flex-end', padding: gap.sm },
});

export default SigningScreen;
