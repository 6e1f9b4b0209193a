// Checks input against a schema, giving each faulty field a reason code that the app can word.
import { refuse } from '../refusal.js';

const faultOf = (issue) => {
    if (issue.params?.reason) {
        return issue.params;
    }
    if (issue.input == null || issue.input === '') {
        return { reason: 'required' };
    }
    if (issue.code === 'too_small') {
        return issue.origin === 'array'
            ? { reason: 'required' }
            : { reason: 'too-small', min: issue.minimum };
    }
    if (issue.code === 'too_big') {
        const reason = { array: 'too-many', string: 'too-long' }[issue.origin] ?? 'too-large';
        return { reason, max: issue.maximum };
    }
    return { reason: 'invalid' };
};

// Returns { value }, or { fields: { title: { reason: 'too-long', max: 40 } } }.
export const checkInput = (schema, input) => {
    const { success, data, error } = schema.safeParse(input, { reportInput: true });
    if (success) {
        return { value: data };
    }
    const fields = {};
    for (const issue of error.issues) {
        fields[issue.path.join('.') || 'input'] ??= faultOf(issue);
    }
    return { fields };
};

export const parseInput = (schema, input) => {
    const { value, fields } = checkInput(schema, input);
    return fields ? refuse('invalid', { fields }) : value;
};
