// Asks before running `service` with `input`. It locks while sending, stays open on a refusal and
// closes when done. `options` are those of useAction.
import { useAction } from '../../hooks/useAction.js';
import { useWords } from '../../hooks/useWords.js';
import ActionButton from './ActionButton.js';
import ActionTrouble from './ActionTrouble.js';
import AppText from './AppText.js';
import BottomDialog from './BottomDialog.js';
import Button from './Button.js';
import ButtonBar from './ButtonBar.js';

export const closingWhenDone = (options, onClose) => ({
    ...options,
    inline: true,
    onDone: (...outcome) => {
        onClose();
        options?.onDone?.(...outcome);
    },
});

const ConfirmDialog = ({ open, onClose, title, message, label, tone, service, input, options, children }) => {
    const { t } = useWords();
    const action = useAction(service, closingWhenDone(options, onClose));
    const close = () => {
        action.clear();
        onClose();
    };
    const footer = (
        <>
            <ActionTrouble action={action} />
            <ButtonBar>
                <Button
                    kind="outlined"
                    tone="text"
                    label={t('common.cancel')}
                    disabled={action.busy}
                    onPress={close}
                />
                <ActionButton action={action} input={input} label={label} tone={tone} />
            </ButtonBar>
        </>
    );
    return (
        <BottomDialog open={open} onClose={close} locked={action.busy} title={title} footer={footer}>
            {message ? <AppText tone="secondary">{message}</AppText> : null}
            {children}
        </BottomDialog>
    );
};

export default ConfirmDialog;
