import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';
import { Touchable } from './Touchable.jsx';

const CHECKED_ICONS = { radio: 'radiobox-marked', checkbox: 'checkbox-marked' };
const UNCHECKED_ICONS = { radio: 'radiobox-blank', checkbox: 'checkbox-blank-outline' };

export const getCheckIcon = (role, isChecked) =>
  (isChecked ? CHECKED_ICONS : UNCHECKED_ICONS)[role];

export function CheckRow({ role = 'checkbox', label, isChecked, color, style, ...props }) {
  return (
    <Touchable role={role} aria-checked={isChecked} style={[styles.row, style]} {...props}>
      <Icon name={getCheckIcon(role, isChecked)} color={color} />
      <AppText color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
});
