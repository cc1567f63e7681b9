// A paged list of cards, with its loading, failed and empty states and pull to refresh.
import { memo, useCallback } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { RowPositionContext } from '../../context/RowPositionContext';
import ErrorState from '../feedback/ErrorState';
import FailureBanner from '../feedback/FailureBanner';
import { SkeletonCards } from '../feedback/Skeleton';
import VirtualList, { cellWidth } from './VirtualList';

const idOf = (item) => item.id;

const Cell = memo(function Cell({ item, renderItem, columns, inset }) {
  return <View style={{ ...cellWidth(columns), padding: inset }}>{renderItem(item)}</View>;
});

export default function List({
  items,
  renderItem,
  keyOf = idOf,
  columns = 1,
  gap = SPACING.md,
  header,
  empty,
  skeleton = <SkeletonCards />,
  loading = false,
  loadingMore = false,
  refreshing = false,
  error,
  onRefresh,
  onEndReached,
  ...rest
}) {
  const inset = gap / 2;
  const renderCell = useCallback(
    ({ item, index }) => (
      <RowPositionContext value={index}>
        <Cell item={item} renderItem={renderItem} columns={columns} inset={inset} />
      </RowPositionContext>
    ),
    [renderItem, columns, inset],
  );

  const padded = (content) => (content ? <View style={{ padding: inset }}>{content}</View> : null);
  const whenEmpty = () => {
    if (loading) return skeleton;
    return error ? <ErrorState error={error} onRetry={onRefresh} /> : empty;
  };
  const afterRows = () => {
    if (loadingMore) return <ActivityIndicator aria-label="Loading more" color={COLORS.brand} />;
    return error && items.length > 0 && <FailureBanner error={error} onRetry={onRefresh} />;
  };

  return (
    <View style={styles.fill}>
      <VirtualList
        data={items}
        renderItem={renderCell}
        keyExtractor={keyOf}
        numColumns={columns}
        contentContainerStyle={{ padding: inset }}
        ListHeaderComponent={padded(header)}
        ListEmptyComponent={padded(whenEmpty())}
        ListFooterComponent={padded(afterRows())}
        refreshing={refreshing}
        onRefresh={onRefresh}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        {...rest}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
