import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactNode, useCallback, useState } from 'react';
import type { LongListProps } from './long-list.types.ts';

/** A scrolling list that draws only the rows near the screen. Rows are recycled: one that holds state needs a `key`. */
export function LongList<Row>({
  rows,
  keyOf,
  renderRow,
  header,
  empty,
  footer,
  onEndReached,
  onRefresh,
}: LongListProps<Row>): ReactNode {
  const [refreshing, setRefreshing] = useState(false);
  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<Row>) => <>{renderRow(item, rows[index - 1])}</>,
    [renderRow, rows],
  );
  return (
    <FlashList
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderItem}
      // New records belong in view at the top, not hidden above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={onEndReached}
      refreshing={refreshing}
      onRefresh={
        onRefresh &&
        (() => {
          setRefreshing(true);
          void onRefresh().finally(() => setRefreshing(false));
        })
      }
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
    />
  );
}
