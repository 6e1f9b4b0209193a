// Keeps the app's language on the profile, where the server finds it for SMS.
import { useEffect, useRef } from 'react';
import { useBackend } from '../context/OutsideContext.js';
import { changeProfile } from '../services/account.service.js';
import { useWords } from './useWords.js';

export const useLanguageOnProfile = ({ value: profile, fresh, unreachable }) => {
    const backend = useBackend();
    const { language } = useWords();
    // Once for each choice, or two phones in different languages would take turns for ever.
    const kept = useRef(null);

    useEffect(() => {
        const choice = `${profile?.id} ${language}`;
        if (!profile || !fresh || unreachable || kept.current === choice) {
            return;
        }
        kept.current = choice;
        if (profile.language !== language) {
            changeProfile({ language }, { backend, uid: profile.id }).catch(() => (kept.current = null));
        }
    }, [backend, profile, fresh, unreachable, language]);
};
