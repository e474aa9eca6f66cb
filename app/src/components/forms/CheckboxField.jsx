import { CheckRow } from '../controls/CheckRow.jsx';
import { FieldFrame } from './FieldFrame.jsx';
import { useField } from './useField.js';

export function CheckboxField({ name, label, hint }) {
  const { value, setValue } = useField(name);

  return (
    <FieldFrame name={name} hint={hint}>
      <CheckRow label={label} isChecked={value} onPress={() => setValue(!value)} />
    </FieldFrame>
  );
}
