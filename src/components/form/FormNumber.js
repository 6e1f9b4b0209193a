// Fields that show what was typed while the form holds the number: fen, or a whole count.
import { parseYuan, plainYuan } from '@gongdao/functions/domain/money.js';
import { parseCount } from '@gongdao/functions/domain/numbers.js';
import { Refusal } from '@gongdao/functions/domain/refusal.js';
import { useState } from 'react';
import { useWords } from '../../hooks/useWords.js';
import TextBox from './TextBox.js';
import { useFormField } from './useFormField.js';

// Text that is no number is held as NaN, which no schema takes; the field itself knows the cause.
const attempt = (parse, text) => {
    try {
        return { text, value: text.trim() === '' ? undefined : parse(text) };
    } catch (error) {
        if (!(error instanceof Refusal)) {
            throw error;
        }
        return { text, value: NaN, refusal: error };
    }
};

const NumberField = ({ name, parse, write, ...box }) => {
    const { word } = useWords();
    const { value, error, onChange, onBlur } = useFormField(name);
    const [typed, setTyped] = useState({ text: '' });
    // Something else, such as a slider, may have set the value since.
    const shown = Object.is(typed.value, value)
        ? typed
        : { text: Number.isFinite(value) ? write(value) : '' };
    const type = (text) => {
        const next = attempt(parse, text);
        setTyped(next);
        onChange(next.value);
    };
    return (
        <TextBox
            value={shown.text}
            onChange={type}
            onBlur={onBlur}
            error={error && shown.refusal ? word(shown.refusal) : error}
            {...box}
        />
    );
};

const writeYuan = (fen) => plainYuan(fen).replace(/\.00$/, '');

export const FormAmount = (field) => (
    <NumberField
        parse={parseYuan}
        write={writeYuan}
        prefix="¥"
        placeholder="0.00"
        inputMode="decimal"
        {...field}
    />
);

export const FormCount = (field) => (
    <NumberField parse={parseCount} write={String} inputMode="numeric" {...field} />
);
