// Rises when an account is suspended, and each time that it opens the app. Its records stay readable behind.
import { useState } from 'react';
import { useAccount } from '../../hooks/useAccount.js';
import { useWords } from '../../hooks/useWords.js';
import { AppText, BottomDialog, Button, Callout } from '../ui/index.js';
import SupportButton from './SupportButton.js';

const SuspensionDialog = () => {
    const { t } = useWords();
    const { profile, role } = useAccount();
    const [open, setOpen] = useState(true);
    const close = () => setOpen(false);
    return (
        <BottomDialog
            open={open}
            onClose={close}
            title={t('account.suspended.title')}
            footer={<Button label={t('account.suspended.records')} onPress={close} />}
        >
            <Callout tone="bad" message={profile.suspendReason} />
            <AppText tone="secondary">{t(`account.suspended.${role}`)}</AppText>
            <SupportButton />
        </BottomDialog>
    );
};

export default SuspensionDialog;
