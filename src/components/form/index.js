// Forms and their fields.
export { default as ActionForm } from './ActionForm.js';
export { default as FieldPair } from './FieldPair.js';
export { default as FormDialog } from './FormDialog.js';
export { FormAmount, FormCount } from './FormNumber.js';
export { default as FormPage } from './FormPage.js';
export { FormChips, FormControl, FormDate, FormDropdown, FormSwitch, FormTime } from './FormPickers.js';
export { default as FormText } from './FormText.js';
export { default as Labelled } from './Labelled.js';
export { useFormField } from './useFormField.js';
export { default as UsualAnswers } from './UsualAnswers.js';
