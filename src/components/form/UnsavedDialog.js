// Asks whether what was typed may be lost.
import { useWords } from '../../hooks/useWords.js';
import { AppText, BottomDialog, Button, ButtonBar } from '../ui/index.js';

const UnsavedDialog = ({ open, onStay, onLeave }) => {
    const { t } = useWords();
    const footer = (
        <ButtonBar>
            <Button kind="outlined" tone="bad" label={t('common.unsaved.leave')} onPress={onLeave} />
            <Button label={t('common.unsaved.stay')} onPress={onStay} />
        </ButtonBar>
    );
    return (
        <BottomDialog open={open} onClose={onStay} title={t('common.unsaved.title')} footer={footer}>
            <AppText tone="secondary">{t('common.unsaved.message')}</AppText>
        </BottomDialog>
    );
};

export default UnsavedDialog;
