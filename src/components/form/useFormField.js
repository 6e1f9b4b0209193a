// A field's value, and its fault in words once the person has left the field or tried to send the form.
import { useEffect } from 'react';
import { useField, useForm } from 'react-final-form';
import { useWords } from '../../hooks/useWords.js';

const asItIs = (value) => value;

export const useFormField = (name, config) => {
    const { word } = useWords();
    const form = useForm();
    // useField puts the initial value back into a field that it finds unregistered, which would wipe
    // what was entered whenever a field is shown again. So it is registered just before.
    useEffect(() => form.registerField(name, () => {}, {}), [form, name]);
    const { input, meta } = useField(name, { format: asItIs, allowNull: true, ...config });
    const fault = (meta.touched && meta.error) || (!meta.modifiedSinceLastSubmit && meta.submitError);
    // Faults inside a list or an object come nested, and are worded as one.
    const { reason, ...details } = typeof fault === 'string' ? JSON.parse(fault) : { reason: 'invalid' };
    return {
        value: input.value,
        onChange: input.onChange,
        // Leaving a field untouched shows no fault, so that the page does not jump under the next tap.
        onBlur: () => meta.dirty && input.onBlur(),
        error: fault ? word({ reason, details }) : null,
    };
};
