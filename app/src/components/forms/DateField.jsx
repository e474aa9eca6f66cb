import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RoundButton } from '../controls/RoundButton.jsx';
import { WrapRow } from '../layout/WrapRow.jsx';
import { DatePickerButton } from './DatePickerButton.jsx';
import { FieldFrame } from './FieldFrame.jsx';
import { useField } from './useField.js';

export function DateField({ name, label, hint, isOptional, onValueChange, ...pickerProps }) {
  const { t } = useTranslation();
  const { value, setValue, errorCode } = useField(name);

  function handleChange(date) {
    setValue(date);
    onValueChange?.(date);
  }

  return (
    <FieldFrame name={name} label={label} hint={hint} errorCode={errorCode}>
      <WrapRow>
        <DatePickerButton
          mode="date"
          label={label}
          value={value}
          onChange={handleChange}
          style={styles.button}
          {...pickerProps}
        />
        {isOptional && value && (
          <RoundButton
            icon="close"
            label={`${t('common.remove')}: ${label}`}
            onPress={() => setValue(null)}
          />
        )}
      </WrapRow>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
