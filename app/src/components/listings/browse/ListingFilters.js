// What stands above the list of listings: count tiles, the search box and the status chips.
// A phone has no room for the tiles, so there the chips carry the counts.
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tag from 'lucide-react-native/icons/tag';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import Button from '../../controls/Button';
import ChipRow from '../../controls/ChipRow';
import SearchBox from '../../controls/SearchBox';
import CountTile from '../../display/CountTile';
import Row from '../../layout/Row';
import { STATUS_PILLS } from '../ListingStatus';

const TILES = [
  { status: 'draft', label: 'Drafts', icon: FilePenLine },
  { status: 'verified', label: 'To publish', icon: ShieldCheck },
  { status: 'open', label: 'Taking quotes', icon: Tag },
  { status: 'flagged', label: 'Flagged deals', icon: Flag },
];

const CHIPS = [
  { value: undefined, label: 'All' },
  { value: 'flagged', label: 'Flagged' },
  ...Object.entries(STATUS_PILLS).map(([value, { label }]) => ({ value, label })),
];

export default function ListingFilters({ filters, compact, newListing }) {
  const { counts, status, setStatus, search, setSearch } = filters;
  const chips = compact ? CHIPS.map((chip) => ({ ...chip, count: counts?.[chip.value] })) : CHIPS;

  return (
    <View style={styles.filters}>
      {!compact && (
        <Row minWidth={140} style={styles.tiles}>
          {TILES.map((tile) => (
            <CountTile
              key={tile.status}
              icon={tile.icon}
              label={tile.label}
              count={counts?.[tile.status] ?? '–'}
              tone={tile.status === status ? 'red' : 'slate'}
              onPress={() => setStatus(tile.status === status ? undefined : tile.status)}
            />
          ))}
        </Row>
      )}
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
  tiles: { marginBottom: SPACING.sm },
  searchRow: { flexDirection: 'row', gap: 12 },
  search: { flex: 1 },
});
