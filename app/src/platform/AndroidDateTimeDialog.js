import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

const MONDAY = 1;

export function AndroidDateTimeDialog({
  mode,
  value,
  timeZone,
  maximumDate,
  labels,
  onConfirm,
  onDismiss,
}) {
  const handleValueChange = useEffectEvent((_event, date) => onConfirm(date));
  const handleDismiss = useEffectEvent(() => onDismiss());

  // Opening the dialog again resets the user's selection, so only a new `mode` does it.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      timeZoneName: timeZone,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      positiveButton: { label: labels.confirm },
      negativeButton: { label: labels.cancel },
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
      onError: handleDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
