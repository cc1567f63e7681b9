// The frame of a dealer's list: refresh, the offline banner, and as many columns as fit.
import { formatMoment } from '@dealer-car-buying/rules/formats';
import { useScrollToTop } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { createElement, useCallback, useRef } from 'react';
import { LAYOUT } from '../../constants/theme';
import { useOpenListing } from '../../hooks/dealer/useOpenListing';
import { useLayout } from '../../hooks/useLayout';
import Banner from '../feedback/Banner';
import OfflineBanner from '../feedback/OfflineBanner';
import Screen from '../layout/Screen';
import List from '../lists/List';
import CarSkeletons from './CarSkeletons';

const NARROWEST_TILE = 330;
// On a weak signal the next page needs a long head start.
const SCREENS_LOADED_AHEAD = 3;

/** `view` is from useListingView. Each row is a `card` with `cardProps`, which must be memoised. */
export default function CarListScreen({
  view: { list, offline, updatedAt },
  card,
  cardProps,
  action,
  banner,
  children,
  ref,
  ...listProps
}) {
  const { contentWidth } = useLayout();
  const open = useOpenListing();
  const ownRef = useRef(null);
  const listRef = ref ?? ownRef;
  useScrollToTop(listRef);
  const columns = Math.floor(Math.min(contentWidth, LAYOUT.pageWidth) / NARROWEST_TILE) || 1;
  const tile = columns > 1;

  const renderItem = useCallback(
    (listing) => createElement(card, { listing, tile, offline, onOpen: open, ...cardProps }),
    [card, tile, offline, open, cardProps],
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

  return (
    <Screen
      width="page"
      scroll={false}
      actions={[action, refresh]}
      banner={offline ? offlineBanner : failureBanner || banner}
    >
      <List
        {...list}
        {...listProps}
        ref={listRef}
        error={hasRows ? undefined : list.error}
        columns={columns}
        renderItem={renderItem}
        skeleton={<CarSkeletons columns={columns} />}
        onEndReachedThreshold={SCREENS_LOADED_AHEAD}
        keyboardDismissMode="on-drag"
      />
      {children}
    </Screen>
  );
}
