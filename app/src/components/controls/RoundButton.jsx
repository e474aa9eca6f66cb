import { StyleSheet } from 'react-native';
import { radii, sizes, useColors } from '../../theme/index.js';
import { Icon } from '../Icon.jsx';
import { BUTTON_VARIANTS } from './buttonVariants.js';
import { Touchable } from './Touchable.jsx';

export function RoundButton({ icon, label, variant = 'surface', style, ...props }) {
  const colors = useColors();
  const { foreground, background } = BUTTON_VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      <Icon name={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
