import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, spacing, useColors } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';
import { BUTTON_VARIANTS } from './buttonVariants.js';
import { Touchable } from './Touchable.jsx';

// Paper's Button truncates its label to one line, which clips long translations and large text.
export function PillButton({
  label,
  icon,
  variant = 'surface',
  isBusy,
  isDisabled,
  style,
  ...props
}) {
  const colors = useColors();
  const { foreground, background } = BUTTON_VARIANTS[variant];

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant="title" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1, textAlign: 'center' },
});
