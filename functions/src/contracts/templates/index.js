// The templates that ship with the server. Each is stored when it is first used, and again when
// its version rises.
import Mustache from 'mustache';
import { readDoc } from '../../core/documents.js';
import en from './en.js';
import zh from './zh.js';

// Raise this with any change to the wording.
const VERSION = 2;

export const WORDINGS = { zh, en };

const namesIn = (tokens) =>
    tokens.flatMap(([type, name, , , inner]) =>
        type === 'text' || type === '!' ? [] : [name, ...(Array.isArray(inner) ? namesIn(inner) : [])],
    );

export const varsOf = (bodyWithVars) => [...new Set(namesIn(Mustache.parse(bodyWithVars)))];

export const shippedTemplate = ({ kind, language }) => {
    const { kinds, bodyOf } = WORDINGS[language];
    const bodyWithVars = bodyOf(kinds[kind]);
    return { name: kinds[kind].name, bodyWithVars, vars: varsOf(bodyWithVars), version: VERSION };
};

export const readTemplate = async (values, { db }) => {
    const ref = db.doc(`contractTemplates/${values.kind}-${values.language}`);
    const stored = await readDoc(db, ref);
    if (stored?.version >= VERSION) {
        return stored;
    }
    const template = shippedTemplate(values);
    await ref.set(template);
    return { ...template, id: ref.id };
};
