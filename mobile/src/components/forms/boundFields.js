import { DateField } from '../inputs/DateField.js';
import { useValidInputGuard } from '../inputs/InputScope.js';
import { MoneyField, NumberField } from '../inputs/NumberField.js';
import { PickerField } from '../inputs/PickerField.js';
import { SelectField } from '../inputs/SelectField.js';
import { TextField } from '../inputs/TextField.js';
import { SwitchRow } from '../inputs/Toggle.js';
import { useFormField, useParentForm } from './Form.js';

/** Turns a control with `value`, `onChange` and `error` props into one that takes a form field's `name`. */
export function bindField(Control) {
  return function BoundField({ name, ...controlProps }) {
    const { value, onChange, error } = useFormField(name);
    return <Control value={value} onChange={onChange} error={error} {...controlProps} />;
  };
}

/** Like `bindField` for typed input, which also takes focus on an error and submits on Enter. */
function bindTextInput(Control) {
  return function BoundTextInput({ name, ...controlProps }) {
    const field = useFormField(name);
    const submit = useValidInputGuard(useParentForm().submit);
    const enterKeyProps = controlProps.multiline ? undefined : { enterKeyHint: 'go', onSubmitEditing: submit };
    return <Control {...field} {...enterKeyProps} {...controlProps} />;
  };
}

export const FormTextField = bindTextInput(TextField);
export const FormNumberField = bindTextInput(NumberField);
export const FormMoneyField = bindTextInput(MoneyField);
export const FormSelectField = bindField(SelectField);
export const FormPickerField = bindField(PickerField);
export const FormDateField = bindField(DateField);
export const FormSwitchRow = bindField(SwitchRow);
