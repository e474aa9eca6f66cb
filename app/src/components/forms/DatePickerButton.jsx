import { formatDate } from '@amberlap/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DatePicker } from './DatePicker.jsx';
import { PickerButton } from './PickerButton.jsx';

const ICONS = { date: 'calendar-blank-outline', time: 'clock-outline' };

/** Picks a date or time string. While `value` is empty, the picker opens on `initialValue`. */
export function DatePickerButton({ mode, label, value, initialValue, style, ...pickerProps }) {
  const { i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        label={label}
        valueText={value && mode === 'date' ? formatDate(value, 'shortYear', i18n.language) : value}
        icon={ICONS[mode]}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          label={label}
          value={value ?? initialValue}
          onClose={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
    </>
  );
}
