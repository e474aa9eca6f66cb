import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { RoundButton } from '../controls/RoundButton.jsx';

/** The title of a month or season. `onShift` receives -1 or 1. */
export function PeriodHeader({ title, previousLabel, nextLabel, onShift }) {
  return (
    <View style={styles.header}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      <RoundButton icon="chevron-left" label={previousLabel} onPress={() => onShift(-1)} />
      <RoundButton icon="chevron-right" label={nextLabel} onPress={() => onShift(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
