// An ID number, typed on the whole keyboard, since a number pad has no X.
import { useWords } from '../../hooks/useWords.js';
import { FormText } from '../form/index.js';

const FormIdNumber = (field) => {
    const { t } = useWords();
    return (
        <FormText
            name="idNumber"
            label={t('account.verify.idNumber')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            {...field}
        />
    );
};

export default FormIdNumber;
