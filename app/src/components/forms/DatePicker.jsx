import { getLocalDate, getLocalTime, toInstant } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../runtime/RuntimeContext.js';

// Dates and times are wall-clock strings, so the picker can work in UTC, which has no DST gaps.
const PICKER_TIME_ZONE = 'UTC';

const toDate = (date, time) => new Date(toInstant(date, time, PICKER_TIME_ZONE));

const MODES = {
  date: { toPickerValue: date => toDate(date, '12:00'), fromPickerValue: getLocalDate },
  time: { toPickerValue: time => toDate('2000-01-01', time), fromPickerValue: getLocalTime },
};

/** The platform's picker for a date or time string. It is open while mounted. */
export function DatePicker({ mode, label, value, maximumDate, onChange, onClose }) {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = usePlatform();

  const { toPickerValue, fromPickerValue } = MODES[mode];

  function handleConfirm(instant) {
    onClose();
    onChange(fromPickerValue(instant, PICKER_TIME_ZONE));
  }

  return (
    <DateTimePicker
      mode={mode}
      value={toPickerValue(value)}
      maximumDate={maximumDate && toDate(maximumDate, '23:59')}
      timeZone={PICKER_TIME_ZONE}
      language={i18n.language}
      labels={{ title: label, confirm: t('common.done'), cancel: t('common.cancel') }}
      onConfirm={handleConfirm}
      onDismiss={onClose}
    />
  );
}
