// Reads where the phone is, with consent the first time, and hands it to `onFound`.
import { useState } from 'react';
import { useDevice } from '../../context/OutsideContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useLocationConsent } from '../../hooks/useLocationConsent.js';
import { useWords } from '../../hooks/useWords.js';
import { askForPosition } from '../../services/position.service.js';
import { AppText, BottomDialog, Button } from '../ui/index.js';
import LocationPromises from './LocationPromises.js';

const MyPositionButton = ({ onFound, style }) => {
    const { t } = useWords();
    const { permissions } = useDevice();
    const consent = useLocationConsent();
    const [asking, setAsking] = useState(false);
    const locate = useAction(askForPosition, { offline: true, inline: true, onDone: onFound });

    const close = () => {
        setAsking(false);
        locate.clear();
    };
    const agree = async () => {
        consent.give();
        await locate.run();
        setAsking(false);
    };
    const openSettings = () => {
        close();
        permissions.openSettings();
    };
    const remedy =
        locate.refusal?.reason === 'location-denied'
            ? { label: t('common.openSettings'), onPress: openSettings }
            : { label: t('common.retry'), onPress: locate.run };

    return (
        <>
            <Button
                kind="outlined"
                label={t('sites.pin.useMine')}
                busy={locate.busy}
                onPress={consent.given ? locate.run : () => setAsking(true)}
                style={style}
            />
            <BottomDialog
                open={asking || locate.error}
                onClose={close}
                title={t(asking ? 'sites.consent.title' : 'sites.pin.notFound')}
                footer={
                    <Button
                        busy={locate.busy}
                        {...(asking ? { label: t('sites.consent.agree'), onPress: agree } : remedy)}
                    />
                }
            >
                {asking ? <LocationPromises /> : <AppText tone="secondary">{locate.error}</AppText>}
            </BottomDialog>
        </>
    );
};

export default MyPositionButton;
