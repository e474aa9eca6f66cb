import { RefreshControl, StyleSheet } from 'react-native';
import { useRefresh } from '../../hooks/useRefresh.js';
import { spacing, useColors } from '../../theme/index.js';

/** The padding and pull to refresh of a screen's scrolling content. */
export function useScrollProps(query) {
  const colors = useColors();
  const { isRefreshing, refreshScreen } = useRefresh(query);

  return {
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshScreen}
        tintColor={colors.textSecondary}
      />
    ),
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: styles.content,
  };
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});
