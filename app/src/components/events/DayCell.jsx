import { formatDate, getDayOfMonth } from '@amberlap/shared';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook, radii, sizes, spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { Touchable } from '../controls/Touchable.jsx';
import { TypeDot } from './TypeDot.jsx';

const DOT_SIZE = 6;

export const DayCell = memo(function DayCell({
  day: { date, types },
  isSelected,
  isToday,
  onSelect,
}) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();

  const labelParts = [
    formatDate(date, 'long', i18n.language),
    isToday && t('common.today'),
    ...types.map(type => t(`eventType.${type}`)),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.cell, isToday && styles.today, isSelected && styles.selected]}
    >
      <AppText variant="title" maxFontSizeMultiplier={1.6}>
        {getDayOfMonth(date)}
      </AppText>
      <View style={styles.dots}>
        {types.map(type => (
          <TypeDot key={type} type={type} size={DOT_SIZE} />
        ))}
      </View>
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
  },
  today: { backgroundColor: colors.surface },
  selected: { borderWidth: 2, borderColor: colors.text, backgroundColor: colors.warningContainer },
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: spacing.xs },
}));
