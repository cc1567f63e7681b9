// The frame of a dealer's list: refresh, what is missing offline, and cards, tiles or a table.
import { formatCount, formatMoment } from '@dealer-car-buying/rules/formats';
import { PAGE_SIZE } from '@dealer-car-buying/rules/limits';
import { useScrollToTop } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { createElement, useCallback, useImperativeHandle, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { LAYOUT, SPACING, TEXT } from '../../constants/theme';
import { useOpenListing } from '../../hooks/dealer/useCarList';
import { useLayout } from '../../hooks/useLayout';
import Banner from '../feedback/Banner';
import EmptyState from '../feedback/EmptyState';
import OfflineBanner from '../feedback/OfflineBanner';
import Skeleton from '../feedback/Skeleton';
import Card from '../layout/Card';
import Screen from '../layout/Screen';
import List from '../lists/List';
import { scrollIndexOf } from '../lists/VirtualList';
import { TableHead, TableRow } from './CarTable';

const NARROWEST_TILE = 256;
const TILES_FROM = 680;
const TABLE_FROM = 1000;

const times = (count, draw) => Array.from({ length: count }, (_, position) => draw(position));

/** The shapes of car cards, while a list loads. */
function CarSkeletons({ columns }) {
  const tile = columns > 1;
  const gap = tile ? SPACING.md : SPACING.sm;
  const card = (key) => (
    <Card key={key} style={[styles.card, !tile && styles.row]}>
      <Skeleton width={tile ? '100%' : 96} height={tile ? 160 : 78} />
      <View style={styles.lines}>
        <Skeleton width="75%" height={18} />
        <Skeleton width="60%" height={12} />
        <Skeleton width="35%" height={20} />
      </View>
    </Card>
  );

  return (
    <View role="progressbar" aria-label="Loading" style={{ gap }}>
      {times(tile ? 2 : 6, (row) => (
        <View key={row} style={[styles.row, { gap }]}>
          {times(columns, card)}
        </View>
      ))}
    </View>
  );
}

/** Offline, the device has the top of each tab. Of any other list it may lack anything. */
const mayLackCars = ({ tab, sort, filter, ...narrowing }, items) =>
  Object.values(narrowing).some(Boolean) || items.length >= PAGE_SIZE;

function notOnDevice({ q, passed }) {
  if (q) return `No car saved on this device matches “${q}”`;
  return passed ? 'Passed cars are not available offline' : 'These cars are not available offline';
}

/**
 * `cars` is from useCarList. Each row is a `card` with `cardProps`, which must be memoised, or
 * given room a row of the `table` columns. `ref` gets `showRow(index)`.
 */
export default function CarListScreen({
  cars: { view, list, offline, updatedAt },
  card,
  cardProps,
  table,
  from,
  subtitle,
  actions = [],
  banner,
  header,
  empty,
  children,
  ref,
  ...listProps
}) {
  const { contentWidth, wide } = useLayout();
  const open = useOpenListing(from);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const isTable = Boolean(table) && contentWidth >= TABLE_FROM;
  const tile = !isTable && contentWidth >= TILES_FROM;
  const columns = tile ? Math.floor(Math.min(contentWidth, LAYOUT.pageWidth) / NARROWEST_TILE) : 1;
  const gap = isTable ? 0 : tile ? SPACING.md : SPACING.sm;

  useImperativeHandle(ref, () => ({
    showRow(index) {
      if (index < columns) listRef.current.scrollToOffset({ offset: 0, animated: false });
      else listRef.current.scrollToIndex({ index: scrollIndexOf(index, columns), animated: false });
    },
  }));

  const renderItem = useCallback(
    (listing) => {
      const props = { listing, offline, onOpen: open, ...cardProps };
      return isTable ? (
        <TableRow columns={table} {...props} />
      ) : (
        createElement(card, { tile, ...props })
      );
    },
    [card, table, isTable, tile, offline, open, cardProps],
  );

  const refresh = {
    icon: RefreshCw,
    label: 'Refresh',
    busy: list.refreshing,
    onPress: list.onRefresh,
  };
  const offlineBanner = updatedAt && (
    <OfflineBanner detail={`Updated ${formatMoment(updatedAt)}`} />
  );
  // With rows showing, a failure at the foot of the list would go unseen.
  const hasRows = list.items.length > 0;
  const failureBanner = hasRows && list.error && (
    <Banner
      tone="error"
      message={list.error.message}
      action={{ title: 'Retry', onPress: list.onRefresh }}
    />
  );

  const isPartial = offline && mayLackCars(view, list.items);
  const offlineEmpty = (
    <EmptyState
      icon={WifiOff}
      title={notOnDevice(view)}
      hint="The whole list is on the server. It will show once you are back online."
    />
  );
  const offlineFoot = isPartial && hasRows && (
    <Text style={styles.foot}>
      {`Offline: ${formatCount(list.items.length, 'car')} saved on this device. There may be more once you are back online.`}
    </Text>
  );
  const tableHeader = (
    <View style={styles.tableHeader}>
      {header}
      {hasRows && <TableHead columns={table} />}
    </View>
  );

  return (
    <Screen
      width="page"
      scroll={false}
      subtitle={subtitle}
      actions={[...actions, refresh]}
      banner={offline ? offlineBanner : failureBanner || banner}
    >
      <List
        {...list}
        {...listProps}
        {...(offlineFoot && { ListFooterComponent: offlineFoot })}
        ref={listRef}
        header={isTable ? tableHeader : header}
        empty={isPartial ? offlineEmpty : empty}
        error={hasRows ? undefined : list.error}
        columns={columns}
        gap={gap}
        contentContainerStyle={{ padding: (wide ? SPACING.md : SPACING.sm) - gap / 2 }}
        renderItem={renderItem}
        skeleton={<CarSkeletons columns={columns} />}
        keyboardDismissMode="on-drag"
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tableHeader: { gap: SPACING.md },
  foot: { ...TEXT.secondary, padding: SPACING.md, textAlign: 'center' },
  row: { flexDirection: 'row' },
  card: { flex: 1, padding: SPACING.sm, gap: 10 },
  lines: { flexGrow: 1, gap: 10 },
});
