import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { createStyleHook, radii, sizes, spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { Touchable } from '../controls/Touchable.jsx';
import { Icon } from '../Icon.jsx';

/** Looks like a text input, and opens a picker. */
export function PickerButton({ label, placeholder, valueText, icon, onPress, style }) {
  const { t } = useTranslation();
  const styles = useStyles();

  const text = valueText || placeholder || t('form.choose');

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={handlePress}
      style={[styles.button, style]}
    >
      <AppText color={valueText ? 'text' : 'textSecondary'} style={styles.text}>
        {text}
      </AppText>
      <Icon name={icon} size={20} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  text: { flexGrow: 1, flexShrink: 1 },
}));
