import { getLocalDate, getLocalTime, toInstant } from '@amberlap/shared';
import { useState } from 'react';
import { TextInput } from 'react-native-paper';
import { AppDialog } from '../../app/src/components/AppDialog.jsx';
import { PillButton } from '../../app/src/components/controls/PillButton.jsx';

const FORMATS = {
  date: { label: 'YYYY-MM-DD', pattern: /^\d{4}-\d{2}-\d{2}$/ },
  time: { label: 'HH:mm', pattern: /^\d{2}:\d{2}$/ },
};

/** Takes the date or time as text. Like the system pickers, it confirms only a valid value. */
export function DateTimePicker({
  mode,
  value,
  timeZone,
  maximumDate,
  labels,
  onConfirm,
  onDismiss,
}) {
  const [parts, setParts] = useState({
    date: getLocalDate(value, timeZone),
    time: getLocalTime(value, timeZone),
  });

  const { label, pattern } = FORMATS[mode];
  const instant = pattern.test(parts[mode]) && toInstant(parts.date, parts.time, timeZone);
  const isValid = instant && !(maximumDate && new Date(instant) > maximumDate);

  return (
    <AppDialog
      title={labels.title}
      onDismiss={onDismiss}
      actions={
        <PillButton
          variant="accent"
          label={labels.confirm}
          isDisabled={!isValid}
          onPress={() => onConfirm(new Date(instant))}
        />
      }
    >
      <TextInput
        label={label}
        aria-label={label}
        value={parts[mode]}
        onChangeText={text => setParts({ ...parts, [mode]: text })}
      />
    </AppDialog>
  );
}
