// Checks input against a schema, giving each faulty field a reason code that the app can word.
import * as v from 'valibot';
import { Refusal, refuse } from '../refusal.js';

const faultOf = ({ type, input, requirement }) => {
    if (input instanceof Refusal) {
        return { reason: input.reason, ...input.details };
    }
    if (input == null || input === '' || type === 'min_length') {
        return { reason: 'required' };
    }
    if (type === 'min_value') {
        return { reason: 'too-small', min: requirement };
    }
    if (type === 'max_value') {
        return { reason: 'too-large', max: requirement };
    }
    if (type === 'max_length') {
        return { reason: Array.isArray(input) ? 'too-many' : 'too-long', max: requirement };
    }
    return { reason: 'invalid' };
};

// Returns { value }, or { fields: { title: { reason: 'too-long', max: 40 } } }.
export const checkInput = (schema, input) => {
    const { success, output, issues } = v.safeParse(schema, input);
    if (success) {
        return { value: output };
    }
    const fields = {};
    for (const issue of issues) {
        const { field, ...fault } = faultOf(issue);
        fields[[v.getDotPath(issue), field].filter(Boolean).join('.') || 'input'] ??= fault;
    }
    return { fields };
};

export const parseInput = (schema, input) => {
    const { value, fields } = checkInput(schema, input);
    return fields ? refuse('invalid', { fields }) : value;
};
