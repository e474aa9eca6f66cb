import { addDays } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { DatePickerButton } from '../../components/forms/DatePickerButton.jsx';
import { FieldFrame } from '../../components/forms/FieldFrame.jsx';
import { useField } from '../../components/forms/useField.js';
import { WrapRow } from '../../components/layout/WrapRow.jsx';
import { selectToday } from '../../data/slices/clock.js';
import { getDaySpan } from './eventFormValues.js';

function DateTimeRow({ label, hint, field: { value, errorCode }, onChange }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);

  return (
    <FieldFrame label={label} hint={hint} errorCode={errorCode}>
      <WrapRow>
        <DatePickerButton
          mode="date"
          label={`${label}, ${t('field.date')}`}
          value={value.date}
          initialValue={today}
          onChange={date => onChange({ ...value, date })}
          style={styles.date}
        />
        <DatePickerButton
          mode="time"
          label={`${label}, ${t('field.time')}`}
          value={value.time}
          onChange={time => onChange({ ...value, time })}
        />
      </WrapRow>
    </FieldFrame>
  );
}

/** Moving the start date moves the end date with it, by `defaultDaySpan` while it is empty. */
export function ScheduleFields({ defaultDaySpan }) {
  const { t } = useTranslation();
  const start = useField('start');
  const end = useField('end');

  function changeStart(value) {
    const daySpan = end.value.date
      ? getDaySpan({ start: start.value, end: end.value })
      : defaultDaySpan;
    if (value.date !== start.value.date && daySpan !== undefined) {
      end.setValue({ ...end.value, date: addDays(value.date, daySpan) });
    }
    start.setValue(value);
  }

  return (
    <>
      <DateTimeRow label={t('field.start')} field={start} onChange={changeStart} />
      <DateTimeRow
        label={t('field.end')}
        hint={t('eventEditor.timeHint')}
        field={end}
        onChange={end.setValue}
      />
    </>
  );
}

const styles = StyleSheet.create({ date: { flexGrow: 1 } });
