import { View } from 'react-native';
import { createStyleHook, radii, spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { PillButton } from '../controls/PillButton.jsx';
import { Icon } from '../Icon.jsx';

/** `action` is `{ label, onPress }`. Without `icon`, it is compact enough to follow other content. */
export function EmptyState({ icon, title, message, action }) {
  const styles = useStyles();

  return (
    <View style={[styles.container, icon && styles.fullHeight]}>
      {icon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={36} />
        </View>
      )}
      <AppText variant={icon ? 'heading' : 'title'} style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {action && <PillButton variant="solid" style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  fullHeight: { flexGrow: 1 },
  iconCircle: { padding: spacing.xl, borderRadius: radii.pill, backgroundColor: colors.surface },
  text: { textAlign: 'center' },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xxl },
}));
