import { View } from 'react-native';
import { createStyleHook, radii, spacing } from '../theme/index.js';
import { AppText } from './AppText.jsx';

export function SummaryCard({ label, children }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {label ? (
        <AppText variant="label" color="accent">
          {label}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

/** A row of large numbers inside a SummaryCard. `figures` is a list of `{ label, value }`. */
export function SummaryFigures({ figures }) {
  const styles = useStyles();
  return (
    <View style={styles.figures}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.figure}>
          <AppText variant="caption" color="onCardSecondary">
            {label}
          </AppText>
          <AppText variant="display" color="onCard">
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1 },
}));
