import { FieldFrame } from './FieldFrame.jsx';
import { OptionPicker } from './OptionPicker.jsx';
import { useField } from './useField.js';

export function SelectField({ name, label, hint, maxLength, ...pickerProps }) {
  const { value, setValue, errorCode } = useField(name);

  return (
    <FieldFrame name={name} label={label} hint={hint} errorCode={errorCode} maxLength={maxLength}>
      <OptionPicker label={label} selection={value} onChange={setValue} {...pickerProps} />
    </FieldFrame>
  );
}
