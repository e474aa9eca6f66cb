import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';

/** A small uppercase heading above its `children`, if it has any. */
export function Section({ title, children }) {
  return (
    <View>
      <AppText variant="label" color="textSecondary" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ title: { paddingTop: spacing.md, paddingBottom: spacing.sm } });
