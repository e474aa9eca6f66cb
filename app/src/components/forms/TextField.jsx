import { TextBox } from './TextBox.jsx';
import { useField } from './useField.js';

export function TextField({ name, onValueChange, ...boxProps }) {
  const { value, setValue, errorCode } = useField(name);

  function handleChange(text) {
    setValue(text);
    onValueChange?.(text);
  }

  return (
    <TextBox
      name={name}
      value={value}
      errorCode={errorCode}
      onChangeText={handleChange}
      {...boxProps}
    />
  );
}
