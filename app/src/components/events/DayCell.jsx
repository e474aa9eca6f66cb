import { getDayOfMonth } from '@amberlap/shared';
import { memo } from 'react';
import { createStyleHook, radii, sizes } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { Touchable } from '../controls/Touchable.jsx';
import { DayDots } from './DayDots.jsx';
import { useDaySummary } from './useDaySummary.js';

export const DayCell = memo(function DayCell({ day, isSelected, onSelect }) {
  const styles = useStyles();
  const { isToday, isAttended, label } = useDaySummary(day);

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(day.date)}
      style={[
        styles.cell,
        isToday && styles.today,
        isAttended && styles.attended,
        isSelected && styles.selected,
      ]}
    >
      <AppText variant="title" color={isAttended ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.6}>
        {getDayOfMonth(day.date)}
      </AppText>
      <DayDots day={day} isOnAccent={isAttended} />
    </Touchable>
  );
});

const useStyles = createStyleHook(colors => ({
  cell: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: colors.background,
  },
  today: { backgroundColor: colors.surface },
  attended: { backgroundColor: colors.accent },
  selected: { borderColor: colors.text },
}));
