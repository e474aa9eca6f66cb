import { useController, useFormContext } from 'react-hook-form';

/**
 * Binds a top-level field of the enclosing FormScreen. The `error` of an object or array has the
 * shape of its value.
 */
export function useField(name) {
  const { formState, setError, trigger } = useFormContext();
  const { field } = useController({ name });

  const { errors } = formState;

  return {
    value: field.value,
    error: errors[name],
    errorCode: errors[name]?.message,
    setErrorCode: message => setError(name, { message }),
    setValue(value) {
      field.onChange(value);
      // One field can correct the error of another, as a country does for a phone number.
      trigger(Object.keys(errors));
    },
  };
}
