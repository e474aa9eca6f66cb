import { addMonths, formatDate, getMonth } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { splitIntoWeeks } from '../../rules/calendarDays.js';
import { spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { PeriodHeader } from './PeriodHeader.jsx';

const SWIPE_DISTANCE = 24;

/** `days` is from listCalendarDays. `onMonthChange` receives an adjacent month. */
export function MonthGrid({ days, renderDay, onMonthChange }) {
  const { t, i18n } = useTranslation();

  const month = getMonth(days[0].date);
  const weeks = splitIntoWeeks(days);
  // The second week of a month always has all seven days.
  const weekdayLabels = weeks[1].map(({ date }) => formatDate(date, 'weekday', i18n.language));

  const shiftMonth = monthCount => onMonthChange(addMonths(month, monthCount));

  const swipeGesture = Gesture.Pan()
    .withTestId('month-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => isCompleted && shiftMonth(translationX < 0 ? 1 : -1));

  return (
    <View>
      <PeriodHeader
        title={formatDate(month, 'monthYear', i18n.language)}
        previousLabel={t('calendar.previousMonth')}
        nextLabel={t('calendar.nextMonth')}
        onShift={shiftMonth}
      />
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
                  {day && renderDay(day)}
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
  // The negative margin keeps each day 44 points wide on a 320-point screen.
  grid: { marginHorizontal: -spacing.md },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: spacing.sm, textAlign: 'center' },
  day: { flex: 1 },
});
