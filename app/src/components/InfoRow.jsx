import { View } from 'react-native';
import { createStyleHook, radii, sizes, spacing } from '../theme/index.js';
import { AppText } from './AppText.jsx';
import { Touchable } from './controls/Touchable.jsx';
import { Icon } from './Icon.jsx';

/**
 * A list row that starts with `icon` or a `leading` element. With `onPress` it is a button that
 * ends in `trailingIcon`. `action` is a separate control beside it; `children` follow the subtitle.
 */
export function InfoRow({
  icon,
  leading,
  title,
  subtitle,
  color,
  role = 'button',
  trailingIcon = 'chevron-right',
  action,
  onPress,
  children,
  ...touchableProps
}) {
  const styles = useStyles();

  const content = (
    <>
      {leading ?? (
        <View style={styles.iconCircle}>
          <Icon name={icon} color={color} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="title" color={color}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable role={role} onPress={onPress} style={styles.content} {...touchableProps}>
          {content}
          {action ? null : <Icon name={trailingIcon} color="textSecondary" />}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  iconCircle: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, gap: 2 },
}));
