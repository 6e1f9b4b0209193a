// A form's text field.
import TextBox from './TextBox.js';
import { useFormField } from './useFormField.js';

const FormText = ({ name, ...box }) => <TextBox {...useFormField(name)} {...box} />;

export default FormText;
