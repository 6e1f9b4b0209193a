// A form's fields that are chosen, not typed.
import { toggled } from '../../utils/toggled.js';
import { Chips, ChoiceChip, DateBox, Dropdown, SwitchItem } from '../ui/index.js';
import Labelled from './Labelled.js';
import { useFormField } from './useFormField.js';

// `Control` takes { label, value, onChange, faulty }.
export const FormControl = ({ Control, name, label, optional, hint, ...control }) => {
    const { value, onChange, error } = useFormField(name);
    return (
        <Labelled label={label} optional={optional} hint={hint} error={error}>
            <Control label={label} value={value} onChange={onChange} faulty={Boolean(error)} {...control} />
        </Labelled>
    );
};

const ChipChoice = ({ label, options, many, value, onChange, disabled }) => {
    const chosen = many ? (value ?? []) : [value];
    return (
        <Chips role="group" aria-label={label}>
            {options.map((option) => (
                <ChoiceChip
                    key={option.value}
                    label={option.label}
                    disabled={disabled}
                    chosen={chosen.includes(option.value)}
                    onPress={() => onChange(many ? toggled(chosen, option.value) : option.value)}
                />
            ))}
        </Chips>
    );
};

export const FormDropdown = (field) => <FormControl Control={Dropdown} {...field} />;

export const FormDate = (field) => <FormControl Control={DateBox} {...field} />;

export const FormTime = (field) => <FormControl Control={DateBox} mode="time" {...field} />;

// All the options at a glance: one of them, or with `many` a list.
export const FormChips = (field) => <FormControl Control={ChipChoice} {...field} />;

export const FormSwitch = ({ name, ...row }) => {
    const { value, onChange } = useFormField(name);
    return <SwitchItem value={value} onChange={onChange} {...row} />;
};
