import { createStyleHook, radii, sizes, spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { Touchable } from './Touchable.jsx';

export function Chip({ label, leading, isSelected, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selectedChip]}
      {...props}
    >
      {leading}
      <AppText variant="control" color={isSelected ? 'background' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
}));
