import { Chips } from '../controls/Chips.jsx';
import { WrapRow } from '../layout/WrapRow.jsx';
import { FieldFrame } from './FieldFrame.jsx';
import { useField } from './useField.js';

/** Chips for a few options. An array value allows several. */
export function ChoiceField({ name, label, hint, options }) {
  const { value, setValue, errorCode } = useField(name);

  return (
    <FieldFrame name={name} label={label} hint={hint} errorCode={errorCode}>
      <WrapRow>
        <Chips options={options} selection={value} onChange={setValue} />
      </WrapRow>
    </FieldFrame>
  );
}
