// A form whose values are checked by the call's own schema and then sent by `service`. Faults, the
// server's too, go beside their fields, and nothing typed is lost on a refusal.
//   toInput  values => what the schema checks, where the two differ
//   options  those of useAction
import { checkInput } from '@gongdao/functions/domain/schemas/check.js';
import { getIn, setIn } from 'final-form';
import { useState } from 'react';
import { Form } from 'react-final-form';
import { useAction } from '../../hooks/useAction.js';
import { useWords } from '../../hooks/useWords.js';

// A fault travels as text, because final-form takes a nested object for nested fields.
const asErrors = (fields = {}) =>
    Object.entries(fields).reduce((errors, [name, fault]) => setIn(errors, name, JSON.stringify(fault)), {});

const faultsOf = ({ reason, details: { field, fields, ...details } }) =>
    field ? { [field]: { reason, ...details } } : fields;

const ActionForm = ({ schema, service, options, initialValues, toInput = (values) => values, children }) => {
    const { t } = useWords();
    const action = useAction(service, { ...options, inline: true });
    // Taken once, so that a live update of the document does not wipe what is being typed.
    const [firstValues] = useState(initialValues);
    const check = (values) => checkInput(schema, toInput(values));

    const submit = async (values) => {
        const { refusal } = await action.run(check(values).value);
        return refusal && asErrors(faultsOf(refusal));
    };

    const errorOf = ({
        form,
        submitFailed,
        errors,
        submitErrors,
        modifiedSinceLastSubmit,
        hasValidationErrors,
    }) => {
        const marks = (faults = {}) => form.getRegisteredFields().some((name) => getIn(faults, name));
        if (submitFailed && hasValidationErrors) {
            return t(marks(errors) ? 'common.checkFields' : 'refusals.invalid');
        }
        if (marks(submitErrors)) {
            return modifiedSinceLastSubmit ? null : t('common.checkFields');
        }
        return action.error;
    };

    return (
        <Form
            initialValues={firstValues}
            validate={(values) => asErrors(check(values).fields)}
            onSubmit={submit}
        >
            {(state) =>
                children({
                    action,
                    form: state.form,
                    values: state.values,
                    dirty: state.dirty,
                    error: errorOf(state),
                    // Spread onto the <Button> that sends the form.
                    submitButton: {
                        onPress: state.handleSubmit,
                        busy: action.busy,
                        disabled: action.disabled,
                    },
                })
            }
        </Form>
    );
};

export default ActionForm;
