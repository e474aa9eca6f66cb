import { formatDate, getDayOfMonth } from '@amberlap/shared';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatTitleWithState } from '../../i18n/formatters.js';
import { createStyleHook, radii, sizes, spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { Touchable } from '../controls/Touchable.jsx';
import { WrapRow } from '../layout/WrapRow.jsx';
import { DayDots } from './DayDots.jsx';
import { useDaySummary } from './useDaySummary.js';

function formatDays({ date, events }) {
  const lastDate = events.length === 1 ? events[0].lastDate : date;
  return [...new Set([date, lastDate])].map(getDayOfMonth).join('–');
}

function DayPill({ day, onPress }) {
  const { i18n } = useTranslation();
  const styles = useStyles();
  const { isAttended, label } = useDaySummary(day);

  const titles = day.events.map(event => formatTitleWithState(event, i18n));

  return (
    <Touchable
      aria-label={[label, ...titles].join(', ')}
      onPress={() => onPress(day)}
      style={[styles.pill, isAttended && styles.attended]}
    >
      <DayDots day={day} isOnAccent={isAttended} />
      <AppText
        variant="control"
        color={isAttended ? 'onAccent' : 'text'}
        style={day.types.length === 0 && styles.cancelled}
      >
        {formatDays(day)}
      </AppText>
    </Touchable>
  );
}

/** One month of the season view: an item of listSeasonMonths, with a pill per date. */
export function SeasonMonthRow({ month, days, onDayPress }) {
  const { i18n } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <AppText variant="label" color="textSecondary" role="heading" style={styles.month}>
        {formatDate(month, 'monthShort', i18n.language)}
      </AppText>
      <WrapRow style={styles.pills}>
        {days.map(day => (
          <DayPill key={day.date} day={day} onPress={onDayPress} />
        ))}
      </WrapRow>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
  month: { minWidth: sizes.control },
  pills: { flex: 1, gap: spacing.xs },
  pill: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  attended: { backgroundColor: colors.accent },
  cancelled: { textDecorationLine: 'line-through' },
}));
