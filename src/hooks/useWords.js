// Wording in the reader's language: t(key), format.day(date) and word(refusal).
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FORMATS } from '../i18n/formats.js';

export const useWords = () => {
    const { t, i18n } = useTranslation();
    const { language } = i18n;
    return useMemo(
        () => ({
            t,
            language,
            format: Object.fromEntries(
                Object.entries(FORMATS).map(([name, format]) => [
                    name,
                    (value) => format(value, t, language),
                ]),
            ),
            word: ({ reason, details }) =>
                t([`refusals.${reason}`, 'refusals.unexpected'], {
                    replace: { ...details },
                    count: details?.count,
                }),
        }),
        [t, language],
    );
};
