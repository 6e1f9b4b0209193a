// A short form (see ActionForm) in a bottom dialog. It starts afresh each time it opens, locks while
// sending, stays open on a refusal and closes when done. It asks before typed text is lost.
import { useState } from 'react';
import { closingWhenDone } from '../ui/ConfirmDialog.js';
import { ActionTrouble, BottomDialog, Button } from '../ui/index.js';
import ActionForm from './ActionForm.js';
import { filledIn } from './filledIn.js';
import UnsavedDialog from './UnsavedDialog.js';

const useTimesOpened = (open) => {
    const [seen, setSeen] = useState({ open, times: Number(open) });
    if (seen.open !== open) {
        setSeen({ open, times: seen.times + Number(open) });
    }
    return seen.times;
};

const FormDialog = ({ open, onClose, title, label, tone, options, children, ...form }) => {
    const times = useTimesOpened(Boolean(open));
    const [leaving, setLeaving] = useState(false);
    const leave = () => {
        setLeaving(false);
        onClose();
    };
    return times === 0 ? null : (
        <ActionForm key={times} {...form} options={closingWhenDone(options, onClose)}>
            {(state) => (
                <BottomDialog
                    open={open}
                    onClose={() => (state.dirty ? setLeaving(true) : onClose())}
                    locked={state.action.busy}
                    sticky={state.dirty}
                    title={title}
                    footer={
                        <>
                            <ActionTrouble action={state.action} error={state.error} />
                            <Button label={label} tone={tone} {...state.submitButton} />
                        </>
                    }
                >
                    {open ? filledIn(children, state) : null}
                    <UnsavedDialog open={leaving} onStay={() => setLeaving(false)} onLeave={leave} />
                </BottomDialog>
            )}
        </ActionForm>
    );
};

export default FormDialog;
