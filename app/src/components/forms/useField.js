import { useController, useFormContext } from 'react-hook-form';

/** Binds a field of the enclosing FormScreen. Changing the value clears the field's error. */
export function useField(name) {
  const { clearErrors, setError } = useFormContext();
  const { field, fieldState } = useController({ name });

  return {
    value: field.value,
    errorCode: fieldState.error?.message,
    attachInput: field.ref,
    setErrorCode: message => setError(name, { message }),
    setValue(value) {
      field.onChange(value);
      clearErrors(name);
    },
  };
}
