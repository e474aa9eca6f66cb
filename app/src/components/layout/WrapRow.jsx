import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';

export function WrapRow({ style, ...props }) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
