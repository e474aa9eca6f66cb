import { addDays, countDaysBetween, MAX_EVENT_DAYS } from '@amberlap/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectTracks } from '../../data/slices/catalog.js';
import { selectToday } from '../../data/slices/clock.js';
import { listNameOptions } from '../../i18n/listOptions.js';
import { DatePickerButton } from '../forms/DatePickerButton.jsx';
import { FieldFrame } from '../forms/FieldFrame.jsx';
import { SelectField } from '../forms/SelectField.jsx';
import { useField } from '../forms/useField.js';
import { WrapRow } from '../layout/WrapRow.jsx';

function DateTimeRow({ name, label, hint, initialDate, field: { value, errorCode }, onChange }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);

  return (
    <FieldFrame name={name} label={label} hint={hint} errorCode={errorCode}>
      <WrapRow>
        <DatePickerButton
          mode="date"
          label={`${label}, ${t('field.date')}`}
          value={value.date}
          initialValue={initialDate ?? today}
          onChange={date => onChange({ ...value, date })}
          style={styles.date}
        />
        <DatePickerButton
          mode="time"
          label={`${label}, ${t('field.time')}`}
          value={value.time}
          onChange={time => onChange({ ...value, time })}
          style={styles.time}
        />
      </WrapRow>
    </FieldFrame>
  );
}

/** Returns the end date for a new start date. It keeps a valid duration, else the typed end. */
function getEndDate({ start, end }, startDate, defaultDaySpan) {
  if (!end.date) return addDays(startDate, defaultDaySpan);
  const daySpan = start.date ? countDaysBetween(start.date, end.date) : -1;
  return daySpan >= 0 && daySpan <= MAX_EVENT_DAYS ? addDays(startDate, daySpan) : end.date;
}

/** The fields of toScheduleValues. `defaultDaySpan` gives an empty end its date. */
export function ScheduleFields({ defaultDaySpan = 0, initialDate }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const tracks = useSelector(selectTracks);
  const start = useField('start');
  const end = useField('end');

  function changeStart(value) {
    if (value.date !== start.value.date) {
      const schedule = { start: start.value, end: end.value };
      end.setValue({ ...end.value, date: getEndDate(schedule, value.date, defaultDaySpan) });
    }
    start.setValue(value);
  }

  return (
    <>
      <SelectField
        name="trackId"
        label={t('field.track')}
        options={listNameOptions(tracks, i18n.language)}
        onPropose={() => navigation.navigate('TrackEditor')}
      />
      <DateTimeRow
        name="start"
        label={t('field.start')}
        initialDate={initialDate}
        field={start}
        onChange={changeStart}
      />
      <DateTimeRow
        name="end"
        initialDate={initialDate}
        label={t('field.end')}
        hint={t('eventEditor.timeHint')}
        field={end}
        onChange={end.setValue}
      />
    </>
  );
}

const styles = StyleSheet.create({ date: { flexGrow: 1 }, time: { minWidth: 108 } });
