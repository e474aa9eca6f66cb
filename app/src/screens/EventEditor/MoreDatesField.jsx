import {
  formatDate,
  formatNearDate,
  getDayOfMonth,
  getMonth,
  listDates,
  MAX_ADDITIONAL_DATE_COUNT,
  addDays,
} from '@amberlap/shared';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.jsx';
import { Chip } from '../../components/controls/Chip.jsx';
import { applySelection } from '../../components/controls/selection.js';
import { Touchable } from '../../components/controls/Touchable.jsx';
import { MonthGrid } from '../../components/events/MonthGrid.jsx';
import { DatePicker } from '../../components/forms/DatePicker.jsx';
import { FieldFrame } from '../../components/forms/FieldFrame.jsx';
import { useField } from '../../components/forms/useField.js';
import { WrapRow } from '../../components/layout/WrapRow.jsx';
import { useFormatOptions } from '../../hooks/useFormatOptions.js';
import { DAYS_PER_WEEK, listCalendarDays } from '../../rules/calendarDays.js';
import { createStyleHook, radii, sizes } from '../../theme/index.js';
import { listFirstDates } from './eventFormValues.js';

const listWeeklyDates = (startDate, untilDate) =>
  listDates(startDate, untilDate).filter((date, index) => index > 0 && index % DAYS_PER_WEEK === 0);

function DateToggle({ date, isSelected, ...props }) {
  const { i18n } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      role="checkbox"
      aria-label={formatDate(date, 'long', i18n.language)}
      aria-checked={isSelected}
      style={[styles.day, isSelected && styles.selectedDay]}
      {...props}
    >
      <AppText
        variant="title"
        color={isSelected ? 'background' : 'text'}
        maxFontSizeMultiplier={1.6}
      >
        {getDayOfMonth(date)}
      </AppText>
    </Touchable>
  );
}

export function MoreDatesField({ startDate }) {
  const options = useFormatOptions();
  const { value: additionalDates, setValue, error } = useField('additionalDates');
  const [untilDate, setUntilDate] = useState(null);
  const [selectedMonth, setSelectedMonth] = useState(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const followStartDate = useEffectEvent(() => {
    if (untilDate) setValue(listWeeklyDates(startDate, untilDate));
  });
  useEffect(() => followStartDate(), [startDate]);

  const { t } = options;
  const label = t('series.moreDates');
  const dates = listFirstDates(startDate, additionalDates);
  const isGridShown = selectedMonth !== null || additionalDates.length > 0;

  function repeatWeekly(date) {
    setUntilDate(date);
    setSelectedMonth(getMonth(startDate));
    setValue(listWeeklyDates(startDate, date));
  }

  function toggleDate(date) {
    setSelectedMonth(getMonth(date));
    setValue(applySelection(additionalDates, date).sort());
  }

  function clearDates() {
    setUntilDate(null);
    setSelectedMonth(null);
    setValue([]);
  }

  const renderDay = ({ date }) => (
    <DateToggle
      date={date}
      isSelected={dates.includes(date)}
      disabled={date === startDate}
      onPress={() => toggleDate(date)}
    />
  );

  if (!startDate) return <FieldFrame label={label} hint={t('series.startFirst')} />;

  return (
    <FieldFrame
      label={label}
      hint={isGridShown && t('series.hint')}
      errorCode={error && (error.message ?? 'outOfRange')}
      maxLength={MAX_ADDITIONAL_DATE_COUNT + 1}
    >
      <WrapRow>
        <Chip
          label={
            untilDate
              ? t('series.weeklyUntil', { date: formatNearDate(untilDate, 'short', options) })
              : t('series.weekly')
          }
          isSelected={untilDate !== null}
          aria-checked={undefined}
          onPress={() => setIsPickerOpen(true)}
        />
        {isGridShown ? (
          <Chip label={t('series.clear')} onPress={clearDates} />
        ) : (
          <Chip
            label={t('series.chooseDays')}
            onPress={() => setSelectedMonth(getMonth(startDate))}
          />
        )}
      </WrapRow>
      {isPickerOpen && (
        <DatePicker
          mode="date"
          label={t('series.weekly')}
          value={untilDate ?? dates.at(-1)}
          maximumDate={addDays(startDate, MAX_ADDITIONAL_DATE_COUNT * DAYS_PER_WEEK)}
          onChange={repeatWeekly}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {isGridShown && (
        <>
          <MonthGrid
            days={listCalendarDays(selectedMonth ?? getMonth(startDate), [])}
            renderDay={renderDay}
            onMonthChange={setSelectedMonth}
          />
          <AppText variant="title">
            {t('series.summary', {
              count: dates.length,
              date: formatNearDate(dates.at(-1), 'short', options),
            })}
          </AppText>
        </>
      )}
    </FieldFrame>
  );
}

const useStyles = createStyleHook(colors => ({
  day: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: colors.background,
  },
  selectedDay: { backgroundColor: colors.text },
}));
