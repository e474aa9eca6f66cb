import { addMonths, formatDate, getMonth } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { selectToday } from '../../data/slices/clock.js';
import { spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { RoundButton } from '../controls/RoundButton.jsx';
import { splitIntoWeeks } from './calendarDays.js';
import { DayCell } from './DayCell.jsx';

const SWIPE_DISTANCE = 24;

/** `days` is from listCalendarDays. `onSelect` receives a pressed date, or an adjacent month. */
export function MonthGrid({ days, selectedDate, onSelect }) {
  const { t, i18n } = useTranslation();
  const today = useSelector(selectToday);

  const month = getMonth(selectedDate);
  const weeks = splitIntoWeeks(days);
  // The second week of a month always has all seven days.
  const weekdayLabels = weeks[1].map(({ date }) => formatDate(date, 'weekday', i18n.language));

  const shiftMonth = monthCount => onSelect(addMonths(month, monthCount));

  const swipeGesture = Gesture.Pan()
    .withTestId('month-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => isCompleted && shiftMonth(translationX < 0 ? 1 : -1));

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {formatDate(month, 'monthYear', i18n.language)}
        </AppText>
        <RoundButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          onPress={() => shiftMonth(-1)}
        />
        <RoundButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          onPress={() => shiftMonth(1)}
        />
      </View>
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false} style={styles.grid}>
          <View aria-hidden style={styles.week}>
            {weekdayLabels.map((label, index) => (
              <AppText
                key={index}
                variant="label"
                color="textSecondary"
                maxFontSizeMultiplier={1.3}
                style={styles.weekday}
              >
                {label}
              </AppText>
            ))}
          </View>
          {weeks.map((week, weekIndex) => (
            <View key={weekIndex} style={styles.week}>
              {week.map((day, dayIndex) => (
                <View key={dayIndex} style={styles.day}>
                  {day && (
                    <DayCell
                      day={day}
                      isSelected={day.date === selectedDate}
                      isToday={day.date === today}
                      onSelect={onSelect}
                    />
                  )}
                </View>
              ))}
            </View>
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  // The negative margin keeps each day 44 points wide on a 320-point screen.
  grid: { marginHorizontal: -spacing.md },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: spacing.sm, textAlign: 'center' },
  day: { flex: 1 },
});
