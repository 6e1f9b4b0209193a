// The app's languages, each under its own name, and the way to choose one.
import { LANGUAGES } from '@gongdao/functions/domain/schemas/fields.js';
import { useDispatch } from 'react-redux';
import { preferencesChanged } from '../store/preferences.js';
import { useWords } from './useWords.js';

export const useLanguageChoice = () => {
    const { t, language: current } = useWords();
    const dispatch = useDispatch();
    return LANGUAGES.map((language) => ({
        name: t(`account.languages.${language}`),
        chosen: language === current,
        choose: () => dispatch(preferencesChanged({ language })),
    }));
};
