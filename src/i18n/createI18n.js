// The translator, with both languages in it.
import { createInstance } from 'i18next';
import { FORMATS } from './formats.js';
import { STRINGS } from './strings.js';

export const createI18n = (language, reportError, strings = STRINGS) => {
    const i18n = createInstance();
    i18n.init({
        lng: language,
        fallbackLng: false,
        initAsync: false,
        resources: { zh: { translation: strings.zh }, en: { translation: strings.en } },
        // React shows values as text, so escaping them again would show the escapes.
        interpolation: { escapeValue: false },
        saveMissing: true,
        missingKeyHandler: (languages, namespace, key) => reportError(new Error(`No wording for ${key}`)),
    });
    for (const [name, format] of Object.entries(FORMATS)) {
        i18n.services.formatter.add(name, (value, lng) => format(value, i18n.getFixedT(lng), lng));
    }
    return i18n;
};
