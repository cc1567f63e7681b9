// Listings for staff: those that need attention, or all of them as cards or, on a desk, a table.
import { MOST_COUNTED } from '@dealer-car-buying/rules/attention';
import Car from 'lucide-react-native/icons/car';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DealsExportSheet } from '../../components/admin/DealsExport';
import Button from '../../components/controls/Button';
import ChipRow from '../../components/controls/ChipRow';
import SearchBox from '../../components/controls/SearchBox';
import EmptyState from '../../components/feedback/EmptyState';
import OfflineBanner from '../../components/feedback/OfflineBanner';
import Screen from '../../components/layout/Screen';
import AttentionCard from '../../components/listings/browse/AttentionCard';
import ListingTable from '../../components/listings/browse/ListingTable';
import StaffListingCard from '../../components/listings/browse/StaffListingCard';
import ListingDialog from '../../components/listings/ListingDialog';
import { STATUS_PILLS } from '../../components/listings/ListingStatus';
import List from '../../components/lists/List';
import { SPACING } from '../../constants/theme';
import { useStaffListings } from '../../hooks/listings/useStaffListings';
import { useOffline } from '../../hooks/useConnection';
import { useLayout } from '../../hooks/useLayout';
import { errorToShow } from '../../utils/failures';

const TABLE_FROM = 960;

const CHIPS = [
  { value: 'attention', label: 'Needs attention' },
  { value: undefined, label: 'All' },
  ...Object.entries(STATUS_PILLS).map(([value, { label }]) => ({ value, label })),
];

/**
 * What stands above the list of listings: the search box, and chips for attention and each status.
 */
function ListingFilters({ filters, compact, newListing }) {
  const { counts, status, setStatus, search, setSearch } = filters;
  const shown =
    counts?.attention > MOST_COUNTED ? { ...counts, attention: `${MOST_COUNTED}+` } : counts;
  const chips = CHIPS.map((chip) => ({ ...chip, count: shown?.[chip.value] }));

  return (
    <View style={styles.filters}>
      <View style={styles.searchRow}>
        <SearchBox
          value={search}
          onChange={setSearch}
          placeholder="Rego, VIN, car, seller or phone"
          label="Search listings"
          style={styles.search}
        />
        {!compact && <Button compact {...newListing} />}
      </View>
      <ChipRow label="Status" options={chips} value={status} onChange={setStatus} />
    </View>
  );
}

function NoListings({ filters: { status, setStatus, setSearch }, isSearching, newListing }) {
  function showAll() {
    setStatus(undefined);
    setSearch('');
  }
  const action = { title: 'Show all listings', onPress: showAll };

  if (status === 'attention' && !isSearching) {
    return (
      <EmptyState
        icon={CircleCheck}
        title="Nothing needs attention"
        hint="A listing or deal that stalls appears here by itself."
        action={action}
      />
    );
  }
  if (status || isSearching) {
    const hint = 'Try another status or fewer words.';
    return <EmptyState icon={SearchX} title="No listings match" hint={hint} action={action} />;
  }
  return (
    <EmptyState
      icon={Car}
      title="No listings yet"
      hint="Make a draft from a seller’s thread in Intake, or start one here."
      action={{ ...newListing, title: 'Start a listing' }}
    />
  );
}

export default function StaffListingsScreen({ navigation }) {
  const { list, filters, isSearching } = useStaffListings();
  const { wide, contentWidth } = useLayout();
  const offline = useOffline();
  const [asking, setAsking] = useState(null);
  const [isExporting, setIsExporting] = useState(false);
  const isDesk = contentWidth >= TABLE_FROM;
  const isAttention = filters.status === 'attention';

  const open = ({ id }) => navigation.navigate('ListingEditor', { id });
  const newListing = { icon: Plus, onPress: () => navigation.navigate('ListingEditor') };
  const newButton = { ...newListing, title: 'New listing' };
  const header = <ListingFilters filters={filters} compact={!wide} newListing={newButton} />;
  const empty = <NoListings filters={filters} isSearching={isSearching} newListing={newListing} />;
  const rows = { ...list, empty, error: errorToShow(list, offline) };

  function applyRemedy(listing, { question, opens }) {
    if (question) setAsking({ id: listing.id, question });
    else if (opens === 'thread') navigation.navigate('Thread', { phone: listing.seller.phone });
    else open(listing);
  }

  const drawCard = (listing) =>
    isAttention ? (
      <AttentionCard
        listing={listing}
        isRoomy={isDesk}
        onOpen={() => open(listing)}
        onRemedy={(remedy) => applyRemedy(listing, remedy)}
      />
    ) : (
      <StaffListingCard listing={listing} onPress={() => open(listing)} />
    );

  return (
    <Screen
      scroll={false}
      width={isDesk ? 'full' : 'form'}
      banner={offline && <OfflineBanner />}
      actions={[
        { icon: RefreshCw, label: 'Refresh', busy: list.refreshing, onPress: list.onRefresh },
        { icon: Download, label: 'Export deals', onPress: () => setIsExporting(true) },
        !wide && { ...newListing, label: 'New listing' },
      ]}
    >
      {isDesk && <View style={styles.deskHeader}>{header}</View>}
      {isDesk && !isAttention ? (
        <View style={styles.table}>
          <ListingTable {...rows} onOpen={open} />
        </View>
      ) : (
        <List {...rows} header={!isDesk && header} renderItem={drawCard} />
      )}
      {asking && (
        <ListingDialog
          {...asking}
          onDone={(answered) =>
            answered?.status === 'draft' && answered.id !== asking.id && open(answered)
          }
          onClose={() => setAsking(null)}
        />
      )}
      {isExporting && <DealsExportSheet onClose={() => setIsExporting(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  deskHeader: { paddingTop: SPACING.md, paddingHorizontal: SPACING.md },
  table: { flex: 1, padding: SPACING.md, paddingTop: SPACING.sm },
  filters: { gap: SPACING.sm },
  searchRow: { flexDirection: 'row', gap: 12 },
  search: { flex: 1 },
});
