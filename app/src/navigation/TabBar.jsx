import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText.jsx';
import { Touchable } from '../components/controls/Touchable.jsx';
import { Icon } from '../components/Icon.jsx';
import { useReviewCount } from '../hooks/useReviewCount.js';
import { createStyleHook, radii, sizes, spacing } from '../theme/index.js';

const TAB_ICONS = {
  Home: 'flag-checkered',
  Calendar: 'calendar-month-outline',
  MyEvents: 'check-circle-outline',
  Statistics: 'chart-bar',
  Settings: 'cog-outline',
};

function TabButton({ name, reviewCount, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();

  const color = isSelected ? 'accent' : 'onCardSecondary';

  const label = t(`tab.${name}`);

  return (
    <Touchable
      role="tab"
      aria-label={
        reviewCount > 0 ? `${label}, ${t('review.waitingCount', { count: reviewCount })}` : label
      }
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={TAB_ICONS[name]} color={color} />
      <AppText variant="badge" color={color} allowFontScaling={false} style={styles.label}>
        {label}
      </AppText>
      {reviewCount > 0 && (
        <AppText variant="badge" color="onAccent" allowFontScaling={false} style={styles.badge}>
          {reviewCount}
        </AppText>
      )}
    </Touchable>
  );
}

// The library's bar gives every tab the same width, which truncates labels at 320 points.
export function TabBar({ state, navigation, insets }) {
  const reviewCount = useReviewCount();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name}
          reviewCount={name === 'Settings' ? reviewCount : 0}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: { flexDirection: 'row', backgroundColor: colors.card },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '56%',
    overflow: 'hidden',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  label: { minWidth: sizes.control, fontSize: 11, textAlign: 'center' },
}));
