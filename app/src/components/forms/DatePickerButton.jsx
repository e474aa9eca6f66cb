import { formatDate, getLocalDate, getLocalTime, toInstant } from '@amberlap/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../runtime/RuntimeContext.js';
import { PickerButton } from './PickerButton.jsx';

// Dates and times are wall-clock strings, so the picker can work in UTC, which has no DST gaps.
const PICKER_TIME_ZONE = 'UTC';

const toDate = (date, time) => new Date(toInstant(date, time, PICKER_TIME_ZONE));

const MODES = {
  date: {
    icon: 'calendar-blank-outline',
    formatValue: (date, language) => formatDate(date, 'shortYear', language),
    toPickerValue: date => toDate(date, '12:00'),
    fromPickerValue: getLocalDate,
  },
  time: {
    icon: 'clock-outline',
    formatValue: time => time,
    toPickerValue: time => toDate('2000-01-01', time),
    fromPickerValue: getLocalTime,
  },
};

/** Picks a date or time string. While `value` is empty, the picker opens on `initialValue`. */
export function DatePickerButton({
  mode,
  label,
  value,
  initialValue,
  maximumDate,
  onChange,
  style,
}) {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);

  const { icon, formatValue, toPickerValue, fromPickerValue } = MODES[mode];

  function handleConfirm(instant) {
    setIsOpen(false);
    onChange(fromPickerValue(instant, PICKER_TIME_ZONE));
  }

  return (
    <>
      <PickerButton
        label={label}
        valueText={value && formatValue(value, i18n.language)}
        icon={icon}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={toPickerValue(value || initialValue)}
          maximumDate={maximumDate && toDate(maximumDate, '23:59')}
          timeZone={PICKER_TIME_ZONE}
          language={i18n.language}
          labels={{ title: label, confirm: t('common.done'), cancel: t('common.cancel') }}
          onConfirm={handleConfirm}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
