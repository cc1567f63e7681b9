// What stands above the list of listings: the search box, and chips for attention and each status.
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import Button from '../../controls/Button';
import ChipRow from '../../controls/ChipRow';
import SearchBox from '../../controls/SearchBox';
import { STATUS_PILLS } from '../ListingStatus';

const CHIPS = [
  { value: 'attention', label: 'Needs attention' },
  { value: undefined, label: 'All' },
  ...Object.entries(STATUS_PILLS).map(([value, { label }]) => ({ value, label })),
];

export default function ListingFilters({ filters, compact, newListing }) {
  const { counts, status, setStatus, search, setSearch } = filters;
  const chips = CHIPS.map((chip) => ({ ...chip, count: counts?.[chip.value] }));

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

const styles = StyleSheet.create({
  filters: { gap: SPACING.sm },
  searchRow: { flexDirection: 'row', gap: 12 },
  search: { flex: 1 },
});
