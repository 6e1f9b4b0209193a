// A screen that is one form (see ActionForm), with its button pinned below. It asks before typed
// text is left behind. `children` and `footer` may be functions of the form's state.
import { useRef } from 'react';
import { ActionTrouble, Button, Page } from '../ui/index.js';
import ActionForm from './ActionForm.js';
import { filledIn } from './filledIn.js';
import LeaveGuard from './LeaveGuard.js';

const FormPage = ({ label, footer, options, children, ...form }) => {
    const sent = useRef(false);
    const onDone = (...outcome) => {
        sent.current = true;
        options?.onDone?.(...outcome);
    };
    return (
        <ActionForm {...form} options={{ ...options, onDone }}>
            {(state) => (
                <Page
                    footer={
                        <>
                            <ActionTrouble action={state.action} error={state.error} />
                            {footer ? (
                                filledIn(footer, state)
                            ) : (
                                <Button label={label} {...state.submitButton} />
                            )}
                        </>
                    }
                >
                    {filledIn(children, state)}
                    <LeaveGuard dirty={state.dirty} sent={sent} />
                </Page>
            )}
        </ActionForm>
    );
};

export default FormPage;
