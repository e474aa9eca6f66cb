import { View } from 'react-native';
import { createStyleHook, radii, sizes, spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { Touchable } from './Touchable.jsx';

/** `options` is a list of `{ value, label }`. */
export function SegmentedControl({ options, selection, onChange }) {
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.control}>
      {options.map(({ value, label }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selection}
          onPress={() => onChange(value)}
          style={[styles.segment, value === selection && styles.selectedSegment]}
        >
          <AppText variant="control" color={value === selection ? 'text' : 'textSecondary'}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    borderWidth: spacing.xs,
    borderColor: colors.surface,
  },
  selectedSegment: { backgroundColor: colors.background },
}));
