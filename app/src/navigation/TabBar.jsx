import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText.jsx';
import { Touchable } from '../components/controls/Touchable.jsx';
import { Icon } from '../components/Icon.jsx';
import { createStyleHook, sizes, spacing } from '../theme/index.js';

const TAB_ICONS = {
  Home: 'flag-checkered',
  Calendar: 'calendar-month-outline',
  MyEvents: 'check-circle-outline',
  Statistics: 'chart-bar',
  Settings: 'cog-outline',
};

function TabButton({ name, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();

  const color = isSelected ? 'accent' : 'onCardSecondary';

  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <Icon name={TAB_ICONS[name]} color={color} />
      <AppText variant="badge" color={color} allowFontScaling={false} style={styles.label}>
        {t(`tab.${name}`)}
      </AppText>
    </Touchable>
  );
}

// The library's bar gives every tab the same width, which truncates labels at 320 points.
export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name}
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
  label: { minWidth: sizes.control, fontSize: 11, textAlign: 'center' },
}));
