// A form's field for one photo, named by its slot. The photo uploads as soon as it is picked, so a
// bad signal costs one photo's retry and never the form.
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/OutsideContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useWords } from '../../hooks/useWords.js';
import { pickPhoto, uploadPhoto } from '../../services/verification.service.js';
import { corner, gap, wash } from '../../theme/look.js';
import { useFormField } from '../form/index.js';
import { ActionButton, AppText, Button, ButtonBar, Callout, Meter, StatusDot } from '../ui/index.js';
import PhotoSketch from './PhotoSketch.js';

const usePhotoUpload = (slot, setState) => {
    const [{ file, stopper }, setTransfer] = useState({});
    const [fraction, onProgress] = useState(0);
    // Tried even while the app seems offline, as it can just after the camera closes.
    const upload = useAction(uploadPhoto, { inline: true, offline: true });
    const send = async (picked) => {
        const next = new AbortController();
        setTransfer({ file: picked, stopper: next });
        onProgress(0);
        setState('sending');
        const { done } = await upload.run({ slot, file: picked, onProgress, signal: next.signal });
        setState(done ? 'sent' : 'failed');
    };
    return { file, fraction, send, error: upload.error, stop: () => stopper.abort() };
};

const FormPhoto = ({ name }) => {
    const { t } = useWords();
    const { permissions } = useDevice();
    const { value: state, onChange, error } = useFormField(name);
    const upload = usePhotoUpload(name, onChange);
    const pick = useAction(pickPhoto, { inline: true, offline: true, onDone: (file) => upload.send(file) });
    const label = t(`account.photo.slots.${name}`);
    const settings = { label: t('common.openSettings'), onPress: permissions.openSettings };
    const retry = { label: t('account.photo.retry'), onPress: () => upload.send(upload.file) };
    const progress = t('account.photo.sending', { percent: Math.round(upload.fraction * 100) });

    return (
        <View role="group" aria-label={label} style={styles.field}>
            <View style={styles.heading}>
                <AppText kind="label">{label}</AppText>
                {state === 'sending' ? <StatusDot tone="info" label={progress} /> : null}
                {state === 'sent' ? <StatusDot tone="good" label={t('account.photo.sent')} /> : null}
            </View>
            <View style={styles.frame}>
                {upload.file ? (
                    <Image
                        accessible
                        aria-label={label}
                        source={{ uri: upload.file.uri }}
                        resizeMode="contain"
                        style={styles.photo}
                    />
                ) : (
                    <PhotoSketch slot={name} />
                )}
            </View>
            {state === 'sent' && !upload.file ? (
                <AppText kind="detail">{t('account.photo.kept')}</AppText>
            ) : null}
            {state === 'failed' && !pick.error ? (
                <Callout tone="bad" title={t('account.photo.failed')} message={upload.error} link={retry} />
            ) : (
                <Callout
                    tone="bad"
                    message={pick.error ?? error}
                    link={pick.refusal?.reason === 'photo-camera-denied' ? settings : undefined}
                />
            )}
            {state === 'sending' ? (
                <>
                    <Meter fraction={upload.fraction} label={progress} />
                    <Button kind="text" label={t('common.cancel')} onPress={upload.stop} />
                </>
            ) : (
                <ButtonBar>
                    <ActionButton
                        kind="outlined"
                        icon="image"
                        label={t('account.photo.library')}
                        action={pick}
                        input="library"
                    />
                    <ActionButton
                        kind="outlined"
                        icon="camera"
                        label={t('account.photo.camera')}
                        action={pick}
                        input="camera"
                    />
                </ButtonBar>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    field: { gap: gap.sm },
    heading: { flexDirection: 'row', justifyContent: 'space-between', gap: gap.sm },
    frame: {
        minHeight: 148,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: corner.md,
        backgroundColor: wash.accent,
        overflow: 'hidden',
    },
    photo: { width: '100%', height: 200 },
});

export default FormPhoto;
