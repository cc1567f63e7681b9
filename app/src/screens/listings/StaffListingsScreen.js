// Every listing, for staff: cards on a phone and a table on a desk.
import Car from 'lucide-react-native/icons/car';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet } from 'react-native';
import EmptyState from '../../components/feedback/EmptyState';
import OfflineBanner from '../../components/feedback/OfflineBanner';
import Screen from '../../components/layout/Screen';
import ListingFilters from '../../components/listings/browse/ListingFilters';
import ListingTable from '../../components/listings/browse/ListingTable';
import StaffListingCard from '../../components/listings/browse/StaffListingCard';
import List from '../../components/lists/List';
import { SPACING } from '../../constants/theme';
import { useStaffListings } from '../../hooks/listings/useStaffListings';
import { useLayout } from '../../hooks/useLayout';
import { useOffline } from '../../hooks/useOffline';
import { errorToShow } from '../../utils/failures';

const TABLE_FROM = 960;

export default function StaffListingsScreen({ navigation }) {
  const { list, filters, isFiltered } = useStaffListings();
  const { wide, contentWidth } = useLayout();
  const offline = useOffline();
  const isTable = contentWidth >= TABLE_FROM;

  const open = ({ id }) => navigation.navigate('ListingEditor', { id });
  const newListing = { icon: Plus, onPress: () => navigation.navigate('ListingEditor') };
  const newButton = { ...newListing, title: 'New listing' };
  const header = <ListingFilters filters={filters} compact={!wide} newListing={newButton} />;

  function showAll() {
    filters.setStatus(undefined);
    filters.setSearch('');
  }

  const empty = isFiltered ? (
    <EmptyState
      icon={SearchX}
      title="No listings match"
      hint="Try another status or fewer words."
      action={{ title: 'Show all listings', onPress: showAll }}
    />
  ) : (
    <EmptyState
      icon={Car}
      title="No listings yet"
      hint="Make a draft from a seller’s thread in Intake, or start one here."
      action={{ ...newListing, title: 'Start a listing' }}
    />
  );
  const rows = { ...list, empty, error: errorToShow(list, offline) };

  return (
    <Screen
      scroll={false}
      width={isTable ? 'full' : 'form'}
      banner={offline && <OfflineBanner />}
      contentStyle={isTable && styles.desk}
      actions={[
        { icon: RefreshCw, label: 'Refresh', busy: list.refreshing, onPress: list.onRefresh },
        !wide && { ...newListing, label: 'New listing' },
      ]}
    >
      {isTable && header}
      {isTable ? (
        <ListingTable {...rows} onOpen={open} />
      ) : (
        <List
          {...rows}
          header={header}
          renderItem={(item) => <StaffListingCard listing={item} onPress={() => open(item)} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ desk: { padding: SPACING.md, gap: SPACING.sm } });
