import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { QueryState } from './QueryState.jsx';
import { useScrollProps } from './useScrollProps.jsx';

/**
 * A virtualized list with pull to refresh. Each item has a unique `id`. Without items it shows
 * `emptyState`, or the state of `query` while that has no data.
 */
export function ScreenList({ query, items = [], renderItem, header, footer, emptyState }) {
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer}
      ListEmptyComponent={query.data === undefined ? <QueryState query={query} /> : emptyState}
      windowSize={5}
      {...useScrollProps(query)}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, marginBottom: spacing.sm } });
