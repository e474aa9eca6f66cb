import { StyleSheet, View } from 'react-native';
import { spacing, useColors } from '../theme/index.js';
import { AppText } from './AppText.jsx';
import { TONES } from './tones.js';

export function Badge({ label, tone = 'warning' }) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="badge" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    borderRadius: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
