// The camera or the microphone cannot be used: how to allow them, and the way to the text thread.
import { Button, ButtonBar, Guidance, Item, Page, Section } from '../../../components/ui/index.js';
import { useDevice } from '../../../context/OutsideContext.js';
import { useWords } from '../../../hooks/useWords.js';

const STEPS = { open: 'settings', allow: 'toggle-right', back: 'rotate-cw' };

const NoCamera = ({ camera: { refusal, retry }, onWriteInstead }) => {
    const { t, word } = useWords();
    const { permissions } = useDevice();
    const denied = refusal.reason === 'call-denied';
    const footer = (
        <>
            <ButtonBar>
                <Button kind={denied ? 'outlined' : 'filled'} label={t('common.retry')} onPress={retry} />
                {denied ? (
                    <Button label={t('common.openSettings')} onPress={permissions.openSettings} />
                ) : null}
            </ButtonBar>
            <Button
                kind="text"
                icon="message-circle"
                label={t('talk.call.writeInstead')}
                onPress={onWriteInstead}
            />
        </>
    );
    return (
        <Page footer={footer}>
            <Guidance icon="video-off" tone="wait" title={t('talk.call.noCamera')} message={word(refusal)} />
            <Section>
                {denied &&
                    Object.entries(STEPS).map(([step, icon]) => (
                        <Item key={step} icon={icon} title={t(`talk.call.steps.${step}`)} />
                    ))}
            </Section>
        </Page>
    );
};

export default NoCamera;
