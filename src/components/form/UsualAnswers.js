// Chips that fill in a text field, for those who would rather not type.
import { Chips, ChoiceChip } from '../ui/index.js';
import { useFormField } from './useFormField.js';

const UsualAnswers = ({ name, answers }) => {
    const { value, onChange } = useFormField(name);
    return (
        <Chips>
            {answers.map((answer) => (
                <ChoiceChip
                    key={answer}
                    label={answer}
                    chosen={value === answer}
                    onPress={() => onChange(answer)}
                />
            ))}
        </Chips>
    );
};

export default UsualAnswers;
