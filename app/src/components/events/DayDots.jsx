import { View } from 'react-native';
import { createStyleHook, spacing } from '../../theme/index.js';
import { TypeDot } from './TypeDot.jsx';

const DOT_SIZE = 6;

/** A dot for each type of event on `day`, or a ring if none of its events takes place. */
export function DayDots({ day: { events, types }, isOnAccent }) {
  const styles = useStyles();

  return (
    <View style={styles.dots}>
      {types.map(type => (
        <TypeDot key={type} type={type} size={DOT_SIZE} isOnAccent={isOnAccent} />
      ))}
      {types.length === 0 && events.length > 0 && <View style={styles.ring} />}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: spacing.xs },
  ring: {
    width: DOT_SIZE,
    borderRadius: DOT_SIZE,
    borderWidth: 1,
    borderColor: colors.textSecondary,
  },
}));
