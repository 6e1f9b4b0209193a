// The app's strings with the back office's own, which the phone app does not carry.
import { STRINGS } from '../../src/i18n/strings.js';
import en from './en.js';
import zh from './zh.js';

const joined = (app, { refusals, ...office }) => ({
    ...app,
    office,
    refusals: { ...app.refusals, ...refusals },
});

export const OFFICE_STRINGS = { zh: joined(STRINGS.zh, zh), en: joined(STRINGS.en, en) };
