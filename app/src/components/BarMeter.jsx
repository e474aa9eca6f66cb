import { View } from 'react-native';
import { createStyleHook, radii, spacing, useColors } from '../theme/index.js';
import { AppText } from './AppText.jsx';

/** A labelled horizontal bar, filled to `fraction` of its width. */
export function BarMeter({ label, valueText, fraction, color = 'accent', role }) {
  const colors = useColors();
  const styles = useStyles();

  return (
    <View accessible role={role} aria-label={`${label}: ${valueText}`} style={styles.meter}>
      <View style={styles.labels}>
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="time">{valueText}</AppText>
      </View>
      <View style={[styles.bar, styles.emptyBar]}>
        <View
          style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  meter: { gap: spacing.xs, marginBottom: spacing.md },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  bar: { height: spacing.sm, borderRadius: radii.pill },
  emptyBar: { backgroundColor: colors.surface },
}));
