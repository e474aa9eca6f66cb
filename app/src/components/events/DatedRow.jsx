import { View } from 'react-native';
import { createStyleHook, radii, spacing, useColors } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { Badge } from '../Badge.jsx';
import { Touchable } from '../controls/Touchable.jsx';
import { WrapRow } from '../layout/WrapRow.jsx';

/**
 * A card beside `dateColumn`, with a bar in the colour of the event `type`. `badges` have the props
 * of Badge. `action` is a control beside the text, and `footer` one below it.
 */
export function DatedRow({
  dateColumn,
  type,
  title,
  lines,
  badges,
  accessibilityLabel,
  isStruckThrough,
  isDimmed,
  action,
  footer,
  onPress,
}) {
  const colors = useColors();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {dateColumn}
      <View style={styles.card}>
        <View style={styles.content}>
          <Touchable
            aria-label={accessibilityLabel}
            disabled={!onPress}
            onPress={onPress}
            style={styles.link}
          >
            <View
              style={[
                styles.typeBar,
                { backgroundColor: (!isDimmed && colors[type]) || colors.outline },
              ]}
            />
            <View style={styles.text}>
              <AppText
                variant="title"
                color={isDimmed ? 'textSecondary' : 'text'}
                style={isStruckThrough && styles.struckTitle}
              >
                {title}
              </AppText>
              {lines.map(line => (
                <AppText key={line} variant="caption" color="textSecondary">
                  {line}
                </AppText>
              ))}
              {badges.length > 0 && (
                <WrapRow style={styles.badges}>
                  {badges.map(badge => (
                    <Badge key={badge.label} {...badge} />
                  ))}
                </WrapRow>
              )}
            </View>
          </Touchable>
          {action}
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.sm },
  card: {
    flex: 1,
    paddingRight: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  content: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  link: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  typeBar: { width: spacing.xs, borderRadius: radii.pill },
  text: { flex: 1 },
  struckTitle: { textDecorationLine: 'line-through' },
  badges: { gap: spacing.xs, marginTop: spacing.xs },
  footer: { marginTop: -spacing.sm, paddingLeft: spacing.xl },
}));
