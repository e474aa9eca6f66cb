import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';

/** Holds content that usually fits, and scrolls it when large text makes it too tall. */
export function OverflowView({ children }) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
